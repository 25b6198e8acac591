import {
  GrpcStatus,
  type DocumentData,
  type Firestore,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";
import { z } from "zod";

import { createBatchedReader } from "./batchedReader";
import { parseDocument } from "./documents";
import type { Server } from "./server";

const MAX_ATTEMPTS = 10;

const closedTransactionErrorSchema = z.object({
  code: z.literal(GrpcStatus.INVALID_ARGUMENT),
  message: z.string().regex(/transaction.*(closed|expired)/i),
});

/**
 * A read in a transaction that has lost a lock conflict fails with INVALID_ARGUMENT. The SDK
 * retries that code for one wording only, and ABORTED always.
 */
function rethrowConflictAsAborted(error: Error): never {
  const isConflict = closedTransactionErrorSchema.safeParse(error).success;
  throw isConflict ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * A Firestore transaction that defers its writes. Firestore rejects a read after a write, which
 * would keep functions that do both from being composed. Reads never see the deferred writes.
 */
class BufferedTransaction {
  private readonly writes: (() => void)[] = [];
  private isClosed = false;

  private readonly readSnapshot = createBatchedReader((paths) =>
    this.getOpenTransaction().getAll(...paths.map((path) => this.db.doc(path))),
  );

  constructor(
    private readonly db: Firestore,
    private readonly transaction: Transaction,
  ) {}

  /** After a rollback, the SDK begins a new transaction for a read, and never releases its locks. */
  private getOpenTransaction(): Transaction {
    if (this.isClosed) throw new Error("Cannot read after the transaction's callback has settled.");
    return this.transaction;
  }

  /** Resolves to null when no document exists at `path`. */
  async get<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
    const snapshot = await this.readSnapshot(path);
    return snapshot?.exists ? parseDocument(snapshot, schema) : null;
  }

  getAll<T>(paths: string[], schema: z.ZodType<T>): Promise<(T | null)[]> {
    return Promise.all(paths.map((path) => this.get(path, schema)));
  }

  async list<T>(query: Query, schema: z.ZodType<T>, maxCount: number): Promise<T[]> {
    const snapshot = await this.getOpenTransaction().get(query.limit(maxCount));
    return snapshot.docs.map((document) => parseDocument(document, schema));
  }

  create(path: string, data: DocumentData): void {
    this.writes.push(() => this.transaction.create(this.db.doc(path), data));
  }

  set(path: string, data: DocumentData, options: { merge?: boolean } = {}): void {
    this.writes.push(() => this.transaction.set(this.db.doc(path), data, options));
  }

  update(path: string, data: DocumentData): void {
    this.writes.push(() => this.transaction.update(this.db.doc(path), data));
  }

  delete(path: string): void {
    this.writes.push(() => this.transaction.delete(this.db.doc(path)));
  }

  close(): void {
    this.isClosed = true;
  }

  flushWrites(): void {
    for (const write of this.writes) write();
  }
}

export interface TransactionContext extends Server {
  transaction: BufferedTransaction;
  /** One instant for the whole transaction. */
  now: Date;
}

/** Runs `callback` atomically. It may run more than once, so it must have no other side effect. */
export function runTransaction<T>(
  server: Server,
  callback: (context: TransactionContext) => Promise<T>,
): Promise<T> {
  return server.db.runTransaction(
    async (firestoreTransaction) => {
      const transaction = new BufferedTransaction(server.db, firestoreTransaction);
      const context = { ...server, transaction, now: server.getNow() };
      const result = await callback(context)
        .catch(rethrowConflictAsAborted)
        .finally(() => transaction.close());
      transaction.flushWrites();
      return result;
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
}
