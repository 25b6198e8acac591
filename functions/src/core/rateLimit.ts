import { addMinutes } from "date-fns/addMinutes";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { z } from "zod";

import { DomainError } from "@domain/common/errors";
import { timestampSchema } from "@domain/common/schemas";
import { RATE_LIMITS, type RateLimitName } from "@domain/limits";

import type { TransactionContext } from "./transaction";

/** `quotas/{name}_{key}`: the time at which each counted use leaves the window, oldest first. */
const quotaSchema = z.object({ useExpiries: z.array(timestampSchema) });

export function createRateLimitError(name: RateLimitName, retryAt: Date, now: Date): DomainError {
  const { maxCount, subject } = RATE_LIMITS[name];
  const delay = formatDistanceStrict(retryAt, now, { roundingMethod: "ceil" });
  return new DomainError(
    "resource-exhausted",
    `You've reached the limit of ${maxCount} ${subject}. Try again in ${delay}.`,
  );
}

/** Counts one use of the limit `name` by `key`, or throws when the window is full. */
export async function consumeRateLimit(
  { transaction, now }: TransactionContext,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const { maxCount, windowMinutes } = RATE_LIMITS[name];
  const path = `quotas/${name}_${key}`;
  const quota = await transaction.get(path, quotaSchema);
  const useExpiries = quota?.useExpiries.filter((expiry) => expiry > now) ?? [];

  const [oldestExpiry] = useExpiries;
  if (oldestExpiry && useExpiries.length >= maxCount) {
    throw createRateLimitError(name, oldestExpiry, now);
  }

  const expiresAt = addMinutes(now, windowMinutes);
  transaction.set(path, { useExpiries: [...useExpiries, expiresAt], expiresAt });
}
