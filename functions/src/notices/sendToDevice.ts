import type { DocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { pushTokenSchema } from "@domain/notices/pushToken";

import type { PushContent, PushResult } from "../adapters/pushSender";
import { parseDocument } from "../core/documents";
import type { Server } from "../core/server";

/** Sends to the token in `tokenSnapshot`, and deletes it if it is invalid. Never rejects. */
export async function sendToDevice(
  { adapters }: Server,
  tokenSnapshot: DocumentSnapshot,
  content: PushContent,
): Promise<PushResult | "failed"> {
  try {
    const pushToken = parseDocument(tokenSnapshot, pushTokenSchema);
    const result = await adapters.pushSender.send({ ...pushToken, ...content });
    if (result === "invalidToken") {
      // The precondition keeps a token that was registered again during the send.
      await tokenSnapshot.ref.delete({ lastUpdateTime: tokenSnapshot.updateTime });
    }
    return result;
  } catch (error) {
    logger.error(`Push ${content.data.noticeId} to ${tokenSnapshot.ref.path} failed.`, error);
    return "failed";
  }
}
