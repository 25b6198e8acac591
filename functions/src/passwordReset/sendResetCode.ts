import { randomInt } from "node:crypto";

import { z } from "zod";

import { LIMITS } from "@domain/limits";

import type { Mail } from "../adapters/mailSender";
import type { Job } from "../core/jobs";
import { runTransaction } from "../core/transaction";
import { getResetRecordPath, hashResetCode, resetRecordSchema } from "./resetRecord";

function generateResetCode(): string {
  return String(randomInt(10 ** LIMITS.resetCodeLength)).padStart(LIMITS.resetCodeLength, "0");
}

function buildResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: "Your Overfence password reset code",
    text: [
      `Your code is ${code}.`,
      `Enter it in the Overfence app within ${LIMITS.resetCodeExpiryMinutes} minutes to choose a new password. Don't share it with anyone.`,
      "If you didn't ask for a code, ignore this email. Your password stays the same.",
    ].join("\n\n"),
  };
}

/** Generates and mails the code for `requestId`, unless that request is no longer current. */
export const sendResetCodeJob: Job<{ email: string; requestId: string }> = {
  type: "sendResetCode",
  payloadSchema: z.object({ email: z.string(), requestId: z.string() }),
  async run(server, { email, requestId }) {
    const { users } = await server.auth.getUsers([{ email }]);
    if (users.length === 0) return;

    const code = generateResetCode();
    const codeHash = await hashResetCode(code, requestId);
    const path = getResetRecordPath(email);
    const isStored = await runTransaction(server, async ({ transaction, now }) => {
      const record = await transaction.get(path, resetRecordSchema);
      if (record?.requestId !== requestId || record.expiresAt <= now) return false;
      transaction.update(path, { codeHash });
      return true;
    });
    if (isStored) await server.adapters.mailSender.send(buildResetMail(email, code));
  },
};
