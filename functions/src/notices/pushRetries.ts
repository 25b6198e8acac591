import { addMinutes } from "date-fns/addMinutes";
import { z } from "zod";

import { pushContentSchema } from "../adapters/pushSender";
import { iteratePages, parseDocument } from "../core/documents";
import type { ScheduledTask } from "../core/handlers";
import type { Server } from "../core/server";
import { sendToDevice } from "./sendToDevice";

const RETRY_COLLECTION = "pushRetries";
/** APNs asks for this delay after a 5xx status. */
const RETRY_DELAY_MINUTES = 15;

/** `pushRetries/{id}` */
const pushRetrySchema = z.object({ tokenPath: z.string(), content: pushContentSchema });
type PushRetry = z.infer<typeof pushRetrySchema>;

export async function schedulePushRetry({ db, getNow }: Server, retry: PushRetry): Promise<void> {
  const dueAt = addMinutes(getNow(), RETRY_DELAY_MINUTES);
  await db.collection(RETRY_COLLECTION).add({ ...retry, dueAt });
}

async function retryPush(server: Server, { tokenPath, content }: PushRetry): Promise<void> {
  if (content.expiresAt <= server.getNow()) return;
  const tokenSnapshot = await server.db.doc(tokenPath).get();
  if (tokenSnapshot.get("ownerId") !== content.data.recipientId) return;
  await sendToDevice(server, tokenSnapshot, content);
}

/** Retries each due push once, unless it has expired or its token has left the recipient. */
export const retryDuePushes: ScheduledTask = async (server) => {
  const query = server.db.collection(RETRY_COLLECTION).where("dueAt", "<=", server.getNow());
  for await (const page of iteratePages(query)) {
    await Promise.all(
      page.map(async (snapshot) => {
        await retryPush(server, parseDocument(snapshot, pushRetrySchema));
        await snapshot.ref.delete();
      }),
    );
  }
};
