import { z } from "zod";

import { getNoticesPath } from "@domain/common/paths";
import { noticeSchema } from "@domain/notices/notice";

import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { sendPush } from "./sendPush";

const storedNoticeSchema = noticeSchema.extend({ isPushHandled: z.boolean().default(false) });

/** Handles the creation of a notice. `isPushHandled` keeps a repeated trigger from pushing twice. */
export async function pushNotice(
  server: Server,
  { uid, noticeId }: { uid: string; noticeId: string },
): Promise<void> {
  const path = `${getNoticesPath(uid)}/${noticeId}`;
  const claimedNotice = await runTransaction(server, async ({ transaction }) => {
    const notice = await transaction.get(path, storedNoticeSchema);
    if (!notice || notice.isPushHandled) return null;
    transaction.update(path, { isPushHandled: true });
    return notice;
  });
  if (claimedNotice) await sendPush(server, uid, claimedNotice);
}
