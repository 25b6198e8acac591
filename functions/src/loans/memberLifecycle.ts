import { loanSchema, type Loan } from "@domain/loans/loan";
import { getNeighborsPath, neighborSchema } from "@domain/loans/neighbor";

import { deleteOrphanedConversations } from "../chat/orphanedConversations";
import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { releasePhotos } from "../media/photoReferences";
import { copyNameByPage, syncNameField } from "../members/nameCopies";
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

export async function syncLoanMemberCopies(server: Server, uid: string): Promise<void> {
  for (const { collection, idField, nameField } of NAME_COPIES) {
    const query = server.db.collection(collection).where(idField, "==", uid);
    await syncNameField(server, uid, query, nameField);
  }

  const neighbors = server.db.collection(getNeighborsPath(uid));
  await copyNameByPage(server, uid, neighbors, async ({ transaction }, { id }, displayName) => {
    const path = `${getNeighborsPath(id)}/${uid}`;
    const entry = await transaction.get(path, neighborSchema);
    if (entry && entry.displayName !== displayName) transaction.update(path, { displayName });
  });
}

async function deleteLoan(context: TransactionContext, path: string): Promise<void> {
  const loan = await context.transaction.get(path, loanSchema);
  if (!loan) return;
  const statements = [loan.pickupRecord, loan.returnRecord].flatMap((record) => [
    record?.objection,
    record?.replacedRecord,
  ]);
  await releasePhotos(context, "loanReferenceCount", [
    loan.toolPhotoUrl,
    ...loan.pickupPhotos,
    ...loan.returnPhotos,
    ...statements.flatMap((statement) => statement?.photoUrls ?? []),
  ]);
  context.transaction.delete(path);
}

/** A loan is also the other party's history, so it is deleted only when both have left. */
export async function removeLoanMemberData(server: Server, uid: string): Promise<void> {
  const { db } = server;
  await cancelMemberLoans(server, uid);
  await deleteOrphanedConversations(server, "loans", uid, ({ ref }) =>
    runTransaction(server, (context) => deleteLoan(context, ref.path)),
  );
  for await (const page of iteratePages(db.collection(getNeighborsPath(uid)))) {
    const batch = db.batch();
    for (const { id, ref } of page)
      batch.delete(ref).delete(db.doc(`${getNeighborsPath(id)}/${uid}`));
    await batch.commit();
  }
}
