import { mapValues, sortBy } from "es-toolkit";

import { messageSchema } from "@domain/chat/message";
import { threadSchema } from "@domain/chat/thread";
import { loanSchema } from "@domain/loans/loan";
import { reviewSchema } from "@domain/loans/review";
import { applyDeadline } from "@domain/loans/stateMachine";
import { accountSchema } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";
import { noticeSchema } from "@domain/notices/notice";
import { sosSchema } from "@domain/sos/sos";
import { toolSchema } from "@domain/tools/tool";
import { parseDocument } from "@functions/core/documents";

import { readDocumentVersions } from "../../support/documentVersions";

const COLLECTION_GROUPS = {
  members: { collectionId: "users", schema: memberSchema },
  accounts: { collectionId: "private", schema: accountSchema },
  tools: { collectionId: "tools", schema: toolSchema },
  storedLoans: { collectionId: "loans", schema: loanSchema },
  reviews: { collectionId: "reviews", schema: reviewSchema },
  threads: { collectionId: "threads", schema: threadSchema },
  messages: { collectionId: "messages", schema: messageSchema },
  notices: { collectionId: "notices", schema: noticeSchema },
  sosRequests: { collectionId: "sosRequests", schema: sosSchema },
};

function findCollectionGroup(path) {
  if (path.endsWith("/private/preferences")) return undefined;
  const collectionId = path.split("/").at(-2);
  return Object.values(COLLECTION_GROUPS).find((group) => group.collectionId === collectionId);
}

/** Downloads only the documents whose version differs from that in `previousState`. */
async function readDocuments({ db }, versions, previousState) {
  const paths = Object.keys(versions).filter(findCollectionGroup);
  const documents = new Map(paths.map((path) => [path, previousState?.documents.get(path)]));
  const changedPaths = paths.filter((path) => versions[path] !== previousState?.versions[path]);
  if (changedPaths.length === 0) return documents;

  for (const snapshot of await db.getAll(...changedPaths.map((path) => db.doc(path)))) {
    const { path, parent } = snapshot.ref;
    const document = parseDocument(snapshot, findCollectionGroup(path).schema);
    documents.set(path, {
      ...document,
      path,
      collectionId: parent.id,
      parentId: parent.parent?.id,
    });
  }
  return documents;
}

/** `loans` are the `storedLoans` after their deadlines, which hold before the schedule runs. */
export async function readState(server, previousState) {
  const now = server.getNow();
  const versions = await readDocumentVersions(server);
  const documents = await readDocuments(server, versions, previousState);
  // In the order of the server's random ids, one seed would draw other documents in each run.
  const groups = mapValues(COLLECTION_GROUPS, ({ collectionId }) =>
    sortBy(
      [...documents.values()].filter((document) => document.collectionId === collectionId),
      ["createdAt"],
    ),
  );
  return {
    ...groups,
    now,
    versions,
    documents,
    loans: groups.storedLoans.map((loan) => applyDeadline(loan, now)),
    activeMembers: groups.members.filter(({ status }) => status === "active"),
  };
}
