import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

import { getMemberPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";

/** Reading the name in each page's transaction keeps a slower job from restoring an old one. */
export async function copyNameByPage(
  server: Server,
  uid: string,
  query: Query,
  copyName: (context: TransactionContext, snapshot: QueryDocumentSnapshot, name: string) => unknown,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    await runTransaction(server, async (context) => {
      const member = await context.transaction.get(getMemberPath(uid), memberSchema);
      if (!member) return;
      await Promise.all(page.map((snapshot) => copyName(context, snapshot, member.displayName)));
    });
  }
}

/** Writes the current name of `uid` to `fieldPath` of each document that `query` matches. */
export function syncNameField(
  server: Server,
  uid: string,
  query: Query,
  fieldPath: string,
): Promise<void> {
  return copyNameByPage(server, uid, query.select(fieldPath), ({ transaction }, snapshot, name) => {
    if (snapshot.get(fieldPath) === name) return;
    transaction.update(snapshot.ref.path, { [fieldPath]: name });
  });
}
