import { timingSafeEqual } from "node:crypto";

import { startOfSecond } from "date-fns/startOfSecond";

import { DomainError, parseInput } from "@domain/common/errors";
import { getMemberPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { resetConfirmationSchema } from "@domain/members/credentials";
import { memberSchema } from "@domain/members/member";

import type { Caller } from "../core/caller";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { deletePushTokens } from "../notices/pushTokens";
import {
  getResetRecordPath,
  hashResetCode,
  resetRecordSchema,
  type ResetRecord,
} from "./resetRecord";

/**
 * Resolves to the deleted record if `code` is valid, and to null otherwise. It must not throw, or
 * the attempt would be rolled back.
 */
function consumeResetCode(
  server: Server,
  email: string,
  code: string,
): Promise<ResetRecord | null> {
  const path = getResetRecordPath(email);
  return runTransaction(server, async ({ transaction, now }) => {
    const record = await transaction.get(path, resetRecordSchema);
    if (!record || record.expiresAt <= now) return null;
    if (record.attemptCount >= LIMITS.resetCodeMaxAttempts) return null;

    // Hashed even when no code was sent, so that an email without an account takes as long.
    const codeHash = await hashResetCode(code, record.requestId);
    if (record.codeHash && timingSafeEqual(codeHash, record.codeHash)) {
      transaction.delete(path);
      return record;
    }
    transaction.update(path, { attemptCount: record.attemptCount + 1 });
    return null;
  });
}

/** Revoking refresh tokens leaves issued ID tokens valid for up to an hour. */
function revokeIdTokens(server: Server, uid: string): Promise<void> {
  return runTransaction(server, async ({ transaction, now }) => {
    const member = await transaction.get(getMemberPath(uid), memberSchema);
    // A token's `auth_time` is in whole seconds.
    const signInsValidFrom = startOfSecond(now);
    if (member) transaction.update(getMemberPath(uid), { signInsValidFrom });
  });
}

async function replacePassword(server: Server, email: string, password: string): Promise<void> {
  const { uid } = await server.auth.getUserByEmail(email);
  await server.auth.updateUser(uid, { password });
  await server.auth.revokeRefreshTokens(uid);
  await revokeIdTokens(server, uid);
  await deletePushTokens(server, uid);
}

/** Sets a new password and revokes every sign-in. All failed checks share one error. */
export async function confirmReset(server: Server, _caller: Caller | null, data: unknown) {
  const { email, code, newPassword } = parseInput(resetConfirmationSchema, data);
  const record = await consumeResetCode(server, email, code);
  if (!record) {
    throw new DomainError(
      "invalid-argument",
      "That code is wrong or no longer works. Check it, or send a new one.",
      "code",
    );
  }

  try {
    await replacePassword(server, email, newPassword);
  } catch (error) {
    // The app offers a retry with the same code.
    await server.db.doc(getResetRecordPath(email)).set(record);
    throw error;
  }
  return {};
}
