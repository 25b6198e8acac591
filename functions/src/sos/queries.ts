import type { Query } from "firebase-admin/firestore";

import { SOS_COLLECTION, sosSchema, type Sos } from "@domain/sos/sos";

import type { Server } from "../core/server";
import type { TransactionContext } from "../core/transaction";

export function createAuthorSosQuery({ db }: Server, authorId: string): Query {
  return db.collection(SOS_COLLECTION).where("authorId", "==", authorId);
}

/** The author's one request whose stored status is "open". It may be past `expiresAt`. */
export async function findOpenSos(
  context: TransactionContext,
  authorId: string,
): Promise<Sos | null> {
  const query = createAuthorSosQuery(context, authorId).where("status", "==", "open");
  const [sos] = await context.transaction.list(query, sosSchema, 1);
  return sos ?? null;
}
