import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from "firebase/firestore";

import { getNoticesPath } from "@domain/common/paths";
import { noticeSchema } from "@domain/notices/notice";

import { createCollectionQuery } from "../core/dataQuery";

const MARK_READ_BATCH_SIZE = 100;

function queryNotices(db: Firestore, uid: string) {
  return query(collection(db, getNoticesPath(uid)), orderBy("createdAt", "desc"));
}

function queryUnreadNotices(db: Firestore, uid: string) {
  return query(queryNotices(db, uid), where("isRead", "==", false));
}

export function createNoticesQuery(uid: string, maxCount: number) {
  return createCollectionQuery({
    key: "notices",
    schema: noticeSchema,
    maxCount,
    buildQuery: (db) => queryNotices(db, uid),
  });
}

export function createUnreadNoticesQuery(uid: string, maxCount: number) {
  return createCollectionQuery({
    key: "notices/unread",
    schema: noticeSchema,
    maxCount,
    buildQuery: (db) => queryUnreadNotices(db, uid),
  });
}

export function markNoticeRead(db: Firestore, uid: string, noticeId: string): Promise<void> {
  return updateDoc(doc(db, getNoticesPath(uid), noticeId), { isRead: true });
}

export async function markAllNoticesRead(db: Firestore, uid: string): Promise<void> {
  const batchQuery = query(queryUnreadNotices(db, uid), limit(MARK_READ_BATCH_SIZE));
  while (true) {
    const { docs } = await getDocsFromServer(batchQuery);
    const batch = writeBatch(db);
    for (const { ref } of docs) batch.update(ref, { isRead: true });
    await batch.commit();
    if (docs.length < MARK_READ_BATCH_SIZE) return;
  }
}
