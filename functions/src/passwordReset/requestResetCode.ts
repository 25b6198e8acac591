import { randomUUID } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";
import { addSeconds } from "date-fns/addSeconds";

import { parseInput } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";
import { resetRequestSchema } from "@domain/members/credentials";

import type { Caller } from "../core/caller";
import { enqueueJob } from "../core/jobs";
import { consumeRateLimit } from "../core/rateLimit";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { getResetRecordPath, hashEmail, resetRecordSchema, type ResetRecord } from "./resetRecord";
import { sendResetCodeJob } from "./sendResetCode";

/**
 * Starts a password reset. The account lookup and the mail run in a job, so neither the reply nor
 * its latency reveals whether the email has an account.
 */
export async function requestResetCode(server: Server, _caller: Caller | null, data: unknown) {
  const { email } = parseInput(resetRequestSchema, data);
  const path = getResetRecordPath(email);

  await runTransaction(server, async (context) => {
    const { transaction, now } = context;
    const previous = await transaction.get(path, resetRecordSchema);
    if (previous && now < addSeconds(previous.requestedAt, LIMITS.resetCodeResendSeconds)) return;

    await consumeRateLimit(context, "resetCode", hashEmail(email));
    const requestId = randomUUID();
    transaction.set(path, {
      requestId,
      codeHash: null,
      attemptCount: 0,
      requestedAt: now,
      expiresAt: addMinutes(now, LIMITS.resetCodeExpiryMinutes),
    } satisfies ResetRecord);
    enqueueJob(context, sendResetCodeJob, { email, requestId });
  });
  return {};
}
