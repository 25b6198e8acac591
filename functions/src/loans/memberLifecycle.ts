import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

import { getMemberPath } from "@domain/common/paths";
import { loanSchema, type Loan } from "@domain/loans/loan";
import { getNeighborsPath, neighborSchema } from "@domain/loans/neighbor";
import { memberSchema } from "@domain/members/member";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { cancelMemberLoans } from "./cancelMemberLoans";
import { createMemberLoansQuery } from "./queries";

const NAME_COPIES = [
  { collection: "loans", idField: "lenderId", nameField: "lenderName" },
  { collection: "loans", idField: "borrowerId", nameField: "borrowerName" },
  { collection: "reviews", idField: "authorId", nameField: "authorName" },
];

/** A loan in progress, which keeps `uid` from deleting their account. */
export async function findDeletionHold(
  context: TransactionContext,
  uid: string,
): Promise<Loan | null> {
  const query = createMemberLoansQuery(context, uid).where("isInProgress", "==", true);
  const [loan] = await context.transaction.list(query, loanSchema, 1);
  return loan ?? null;
}

/** Reading the name in each page's transaction keeps a slower job from restoring an old one. */
async function copyNameByPage(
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

export async function syncLoanMemberCopies(server: Server, uid: string): Promise<void> {
  for (const { collection, idField, nameField } of NAME_COPIES) {
    const query = server.db.collection(collection).where(idField, "==", uid).select(nameField);
    await copyNameByPage(server, uid, query, ({ transaction }, snapshot, name) => {
      if (snapshot.get(nameField) === name) return;
      transaction.update(snapshot.ref.path, { [nameField]: name });
    });
  }

  const neighbors = server.db.collection(getNeighborsPath(uid));
  await copyNameByPage(server, uid, neighbors, async ({ transaction }, { id }, displayName) => {
    const path = `${getNeighborsPath(id)}/${uid}`;
    const entry = await transaction.get(path, neighborSchema);
    if (entry && entry.displayName !== displayName) transaction.update(path, { displayName });
  });
}

/** Loans and reviews stay, since they are also the other party's history. */
export async function removeLoanMemberData(server: Server, uid: string): Promise<void> {
  const { db } = server;
  await cancelMemberLoans(server, uid);
  for await (const page of iteratePages(db.collection(getNeighborsPath(uid)))) {
    const batch = db.batch();
    for (const { id, ref } of page)
      batch.delete(ref).delete(db.doc(`${getNeighborsPath(id)}/${uid}`));
    await batch.commit();
  }
}
