import { getMemberPath, getNoticesPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";
import type { NoticeContent } from "@domain/notices/notice";

import type { TransactionContext } from "../core/transaction";

export function buildNoticeDocument(content: NoticeContent, now: Date) {
  return { ...content, isRead: false, createdAt: now };
}

/**
 * Adds a notice to the inbox of `recipientId`, unless that member is suspended or deleted, and
 * resolves to whether it did. A trigger then sends the notice as a push.
 */
export async function createNotice(
  { db, transaction, now }: TransactionContext,
  recipientId: string,
  content: NoticeContent,
): Promise<boolean> {
  const recipient = await transaction.get(getMemberPath(recipientId), memberSchema);
  if (recipient?.status !== "active") return false;
  const { path } = db.collection(getNoticesPath(recipientId)).doc();
  transaction.create(path, buildNoticeDocument(content, now));
  return true;
}
