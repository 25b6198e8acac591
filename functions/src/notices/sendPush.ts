import * as logger from "firebase-functions/logger";

import { getPreferencesPath } from "@domain/common/paths";
import { truncateText } from "@domain/common/text";
import { LIMITS } from "@domain/limits";
import { preferencesSchema } from "@domain/members/preferences";
import type { Notice } from "@domain/notices/notice";
import { pushTokenSchema } from "@domain/notices/pushToken";

import { parseDocument } from "../core/documents";
import type { Server } from "../core/server";
import { queryPushTokens } from "./pushTokens";

/** In code points of up to 4 bytes each. FCM and APNs both reject a payload over 4,096 bytes. */
const TITLE_MAX_LENGTH = 140;
const BODY_MAX_LENGTH = 400;

/** Sends to each device of `recipientId` unless the category is muted. Failures are only logged. */
export async function sendPush(
  { db, adapters }: Server,
  recipientId: string,
  notice: Pick<Notice, "id" | "category" | "title" | "body" | "link">,
): Promise<void> {
  const [preferences, pushTokens] = await Promise.all([
    db.doc(getPreferencesPath(recipientId)).get(),
    queryPushTokens(db, recipientId).limit(LIMITS.pushTokenMaxCount).get(),
  ]);
  const { mutedCategories } = preferencesSchema.parse(preferences.data() ?? {});
  if (mutedCategories.includes(notice.category)) return;

  await Promise.all(
    pushTokens.docs.map(async (snapshot) => {
      try {
        const result = await adapters.pushSender.send({
          ...parseDocument(snapshot, pushTokenSchema),
          title: truncateText(notice.title, TITLE_MAX_LENGTH),
          body: truncateText(notice.body, BODY_MAX_LENGTH),
          data: { link: notice.link, noticeId: notice.id, recipientId },
        });
        if (result === "invalidToken") {
          // The precondition keeps a token that was registered again during the send.
          await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
        }
      } catch (error) {
        logger.error(`Push ${notice.id} to ${snapshot.ref.path} failed.`, error);
      }
    }),
  );
}
