import type { DecodedIdToken } from "firebase-admin/auth";

import { DomainError } from "@domain/common/errors";
import { getMemberPath } from "@domain/common/paths";
import { memberSchema, type Member } from "@domain/members/member";

import { parseDocument } from "./documents";
import type { Server } from "./server";

/** The verified identity behind a request. */
export interface Caller {
  uid: string;
  email: string;
  signedInAt: Date;
}

export function createCaller(token: DecodedIdToken): Caller {
  return { uid: token.uid, email: token.email ?? "", signedInAt: new Date(token.auth_time * 1000) };
}

export function requireCaller(caller: Caller | null): Caller {
  if (!caller) throw new DomainError("unauthenticated", "Sign in to continue.");
  return caller;
}

/** An ID token outlives a password reset by up to an hour. */
export function requireValidSignIn(caller: Caller, member: Member | null): void {
  if (member?.signInsValidFrom && caller.signedInAt < member.signInsValidFrom) {
    throw new DomainError("unauthenticated", "Your password was changed. Sign in again.");
  }
}

/** An ID token outlives suspension and deletion, so every request checks the member's status. */
export function requireActiveMember(member: Member | null): Member {
  if (!member) throw new DomainError("permission-denied", "Finish signing up to continue.");
  if (member.status !== "active") {
    throw new DomainError("permission-denied", `This account has been ${member.status}.`);
  }
  return member;
}

/** For functions other than `api`, which reads the member inside its transaction. */
export async function readActiveMember(
  server: Server,
  optionalCaller: Caller | null,
): Promise<Member> {
  const caller = requireCaller(optionalCaller);
  const snapshot = await server.db.doc(getMemberPath(caller.uid)).get();
  const member = snapshot.exists ? parseDocument(snapshot, memberSchema) : null;
  requireValidSignIn(caller, member);
  return requireActiveMember(member);
}
