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
import { getResetRecordPath, hashResetCode, resetRecordSchema } from "./resetRecord";

/** Resolves to whether `code` is valid. It must not throw, or the attempt would be rolled back. */
function consumeResetCode(server: Server, email: string, code: string): Promise<boolean> {
  const path = getResetRecordPath(email);
  return runTransaction(server, async ({ transaction, now }) => {
    const record = await transaction.get(path, resetRecordSchema);
    if (!record || record.expiresAt <= now) return false;
    if (record.attemptCount >= LIMITS.resetCodeMaxAttempts) return false;

    // Hashed even when no code was sent, so that an email without an account takes as long.
    const codeHash = await hashResetCode(code, record.requestId);
    if (record.codeHash && timingSafeEqual(codeHash, record.codeHash)) {
      transaction.delete(path);
      return true;
    }
    transaction.update(path, { attemptCount: record.attemptCount + 1 });
    return false;
  });
}

/** Revoking refresh tokens leaves issued ID tokens valid for up to an hour. */
function revokeIdTokens(server: Server, uid: string): Promise<void> {
  return runTransaction(server, async ({ transaction, now }) => {
    const member = await transaction.get(getMemberPath(uid), memberSchema);
    // A token's `auth_time` is in whole seconds.
    if (member) transaction.update(getMemberPath(uid), { signInsValidFrom: startOfSecond(now) });
  });
}

/** Sets a new password and revokes every sign-in. All failed checks share one error. */
export async function confirmReset(server: Server, _caller: Caller | null, data: unknown) {
  const { email, code, newPassword } = parseInput(resetConfirmationSchema, data);
  if (!(await consumeResetCode(server, email, code))) {
    throw new DomainError(
      "invalid-argument",
      "That code is wrong or no longer works. Check it, or send a new one.",
      "code",
    );
  }

  const { uid } = await server.auth.getUserByEmail(email);
  await server.auth.updateUser(uid, { password: newPassword });
  await server.auth.revokeRefreshTokens(uid);
  await revokeIdTokens(server, uid);
  await deletePushTokens(server, uid);
  return {};
}
