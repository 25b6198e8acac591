import { createContext, use, useEffect, useMemo, type PropsWithChildren } from "react";

import type { Account } from "@domain/members/account";
import type { Member } from "@domain/members/member";

import { createAccountQuery, createOwnMemberQuery } from "@/services/core/currentMember";
import { signOutIfRevoked } from "@/services/core/session";
import type { QueryResult } from "@/types/data";

import { useServices } from "./ServicesContext";
import { SessionContext } from "./SessionContext";
import { useLiveQuery } from "./useLiveQuery";

export type AuthState =
  | { status: "loading"; query: Pick<QueryResult<unknown>, "status" | "refresh"> }
  | { status: "signedOut" }
  /** Signed in, but the sign-up was interrupted before the profile was created. */
  | { status: "needsProfile" }
  /** Suspended or deleted. */
  | { status: "inactive"; member: Member }
  | { status: "active"; member: Member; account: Account };

export const MemberContext = createContext<AuthState>({ status: "signedOut" });

export function MemberProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const session = use(SessionContext);
  const memberQuery = useLiveQuery(session ? createOwnMemberQuery(session.uid) : null);
  const accountQuery = useLiveQuery(session ? createAccountQuery(session.uid) : null);
  const { data: member } = memberQuery;
  const { data: account } = accountQuery;
  const { status, refresh } = member ? accountQuery : memberQuery;

  const signInsValidFrom = member?.signInsValidFrom;
  useEffect(() => {
    if (signInsValidFrom) signOutIfRevoked(services, signInsValidFrom).catch(services.reportError);
  }, [services, signInsValidFrom]);

  const authState = useMemo((): AuthState => {
    if (session === null) return { status: "signedOut" };
    if (member === null) return { status: "needsProfile" };
    if (member && member.status !== "active") return { status: "inactive", member };
    if (member && account) return { status: "active", member, account };
    return { status: "loading", query: { status: session ? status : "loading", refresh } };
  }, [session, member, account, status, refresh]);

  return <MemberContext value={authState}>{children}</MemberContext>;
}
