import { getNoticesPath } from "@domain/common/paths";
import type { NoticeContent } from "@domain/notices/notice";

import type { TransactionContext } from "../core/transaction";

export function buildNoticeDocument(content: NoticeContent, now: Date) {
  return { ...content, isRead: false, createdAt: now };
}

/** Adds a notice to the inbox of `recipientId`. A trigger then sends it as a push. */
export function createNotice(
  { db, transaction, now }: TransactionContext,
  recipientId: string,
  content: NoticeContent,
): void {
  const { path } = db.collection(getNoticesPath(recipientId)).doc();
  transaction.create(path, buildNoticeDocument(content, now));
}
