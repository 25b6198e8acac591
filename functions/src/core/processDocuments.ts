import { forEachAsync, groupBy } from "es-toolkit";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { z } from "zod";

import { iteratePages } from "./documents";
import type { Server } from "./server";
import { runTransaction, type TransactionContext } from "./transaction";

export const MAX_TRANSACTION_CONCURRENCY = 20;

/**
 * Runs `callback` in a transaction of its own for each document that `query` matches. Documents
 * with the same partition key run in order, and others concurrently. One document's failure stops
 * no other; the errors are thrown together at the end.
 */
export async function processDocuments<T>(
  server: Server,
  query: Query,
  schema: z.ZodType<T>,
  callback: (context: TransactionContext, document: T) => void | Promise<void>,
  getPartitionKey: (snapshot: QueryDocumentSnapshot) => string = () => "",
): Promise<void> {
  const errors: Error[] = [];

  async function processPartition(snapshots: QueryDocumentSnapshot[]): Promise<void> {
    for (const { ref } of snapshots) {
      await runTransaction(server, async (context) => {
        const document = await context.transaction.get(ref.path, schema);
        if (document) await callback(context, document);
      }).catch((cause) =>
        errors.push(new Error(`Processing ${ref.path} failed: ${cause}`, { cause })),
      );
    }
  }

  for await (const page of iteratePages(query)) {
    const partitions = Object.values(groupBy(page, getPartitionKey));
    await forEachAsync(partitions, processPartition, { concurrency: MAX_TRANSACTION_CONCURRENCY });
  }
  if (errors.length > 0) throw new AggregateError(errors, errors.join("\n"));
}
