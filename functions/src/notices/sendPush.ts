import { addHours } from "date-fns/addHours";

import { getPreferencesPath } from "@domain/common/paths";
import { truncateText } from "@domain/common/text";
import { LIMITS } from "@domain/limits";
import { preferencesSchema } from "@domain/members/preferences";
import type { Notice } from "@domain/notices/notice";

import type { Server } from "../core/server";
import { schedulePushRetry } from "./pushRetries";
import { queryPushTokens } from "./pushTokens";
import { sendToDevice } from "./sendToDevice";

/** In code points of up to 4 bytes each. FCM and APNs both reject a payload over 4,096 bytes. */
const TITLE_MAX_LENGTH = 140;
const BODY_MAX_LENGTH = 400;
/** By default, the services would deliver a push to an offline device weeks later. */
const PUSH_TTL_HOURS = 24;

/** Sends to each device of `recipientId` unless the category is muted. */
export async function sendPush(
  server: Server,
  recipientId: string,
  notice: Pick<Notice, "id" | "category" | "title" | "body" | "link" | "sos">,
): Promise<void> {
  const { db } = server;
  const [preferences, pushTokens] = await Promise.all([
    db.doc(getPreferencesPath(recipientId)).get(),
    queryPushTokens(db, recipientId).limit(LIMITS.pushTokenMaxCount).get(),
  ]);
  const { mutedCategories } = preferencesSchema.parse(preferences.data() ?? {});
  if (mutedCategories.includes(notice.category)) return;

  const content = {
    title: truncateText(notice.title, TITLE_MAX_LENGTH),
    body: truncateText(notice.body, BODY_MAX_LENGTH),
    data: { link: notice.link, noticeId: notice.id, recipientId },
    expiresAt: notice.sos?.expiresAt ?? addHours(server.getNow(), PUSH_TTL_HOURS),
  };
  await Promise.all(
    pushTokens.docs.map(async (snapshot) => {
      const result = await sendToDevice(server, snapshot, content);
      if (result === "unavailable") {
        await schedulePushRetry(server, { tokenPath: snapshot.ref.path, content });
      }
    }),
  );
}
