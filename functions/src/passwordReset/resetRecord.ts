import { createHash, scrypt } from "node:crypto";
import { promisify } from "node:util";

import { z } from "zod";

import { timestampSchema } from "@domain/common/schemas";

const CODE_HASH_BYTES = 32;

/** `passwordResets/{sha256 of the email}`. It is stored whether or not the email has an account. */
export const resetRecordSchema = z.object({
  /** Identifies the latest request, and salts `codeHash`. */
  requestId: z.string(),
  /** Null until `sendResetCodeJob` has generated the code. */
  codeHash: z.instanceof(Buffer).nullable(),
  attemptCount: z.number(),
  requestedAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ResetRecord = z.infer<typeof resetRecordSchema>;

export function hashEmail(email: string): string {
  return createHash("sha256").update(email).digest("hex");
}

export function getResetRecordPath(email: string): string {
  return `passwordResets/${hashEmail(email)}`;
}

/** Uses a slow hash, since there are only a million codes. */
export function hashResetCode(code: string, requestId: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, requestId, CODE_HASH_BYTES);
}
