import type { z } from "zod";

import type { Server } from "./server";
import type { TransactionContext } from "./transaction";

/** Work too wide for one transaction. It runs at least once, so `run` must be idempotent. */
export interface Job<Payload> {
  type: string;
  payloadSchema: z.ZodType<Payload>;
  run(server: Server, payload: Payload): Promise<void>;
}

/** Stores the job in the transaction, so it runs if and only if the transaction commits. */
export function enqueueJob<Payload>(
  { db, transaction, now }: TransactionContext,
  job: Job<Payload>,
  payload: Payload,
): void {
  transaction.create(db.collection("jobs").doc().path, { type: job.type, payload, createdAt: now });
}
