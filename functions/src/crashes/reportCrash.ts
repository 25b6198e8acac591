import * as logger from "firebase-functions/logger";
import { z } from "zod";

import { parseInput } from "@domain/common/errors";
import { redactPersonalData } from "@domain/common/redaction";
import { LIMITS } from "@domain/limits";

import type { Caller } from "../core/caller";
import { consumeRateLimit } from "../core/rateLimit";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";

const crashTextSchema = z.string().max(LIMITS.crashTextMaxLength).transform(redactPersonalData);

const crashReportSchema = z.object({
  message: crashTextSchema,
  stack: crashTextSchema.nullish(),
  isFatal: z.boolean(),
  platform: z.string().max(20),
  appVersion: z.string().max(20).nullish(),
});

/** Logs an app crash without the caller's identity. Signed-out callers share one rate limit. */
export async function reportCrash(server: Server, caller: Caller | null, data: unknown) {
  const crash = parseInput(crashReportSchema, data);
  await runTransaction(server, (context) =>
    consumeRateLimit(context, "crashReport", caller?.uid ?? "visitor"),
  );
  logger.write({ severity: "ERROR", message: "App crash", crash });
  return {};
}
