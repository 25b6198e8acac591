import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { FieldValue } from "firebase-admin/firestore";

import { RATE_LIMITS, type RateLimitName } from "@domain/limits";

import { createRateLimitError } from "./rateLimit";
import type { Server } from "./server";

/**
 * Like `consumeRateLimit`, for requests that one member sends in parallel: it increments a counter
 * per fixed window without a transaction, so they never contend for a lock.
 */
export async function consumeFixedWindowRateLimit(
  { db, getNow }: Server,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const { maxCount, windowMinutes } = RATE_LIMITS[name];
  const now = getNow();
  const windowMs = minutesToMilliseconds(windowMinutes);
  const windowIndex = Math.floor(now.getTime() / windowMs);
  const expiresAt = new Date((windowIndex + 1) * windowMs);

  const counter = db.doc(`quotas/${name}_${key}_${windowIndex}`);
  await counter.set({ useCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const useCount = (await counter.get()).get("useCount") as number;
  if (useCount > maxCount) throw createRateLimitError(name, expiresAt, now);
}
