import type { Firestore } from "firebase-admin/firestore";

import { getMediaUrl } from "@domain/photos/urls";
import type { ServerAdapters } from "@functions/adapters";
import { createFirestoreFileStore } from "@functions/media/fileStore";
import { createPhotoClassifier } from "@functions/suggestions/photoClassifier";

/** `npm run dev` prints new documents of this collection, and tests read them. */
export const MAILBOX_COLLECTION = "devMailbox";
export const PUSH_OUTBOX_COLLECTION = "devPushOutbox";

export function createDevServerAdapters(db: Firestore): ServerAdapters {
  const mediaUrl = getMediaUrl(process.env.FUNCTIONS_URL ?? "");
  return {
    fileStore: createFirestoreFileStore(db),
    mediaUrl,
    isExternalPhotoAllowed: (url) =>
      process.env.MEDIA_STORE === "local" && !url.startsWith(mediaUrl),
    photoClassifier: createPhotoClassifier(process.env.PHOTO_MODEL ?? ""),
    mailSender: {
      async send(mail) {
        await db.collection(MAILBOX_COLLECTION).add({ ...mail, sentAt: new Date() });
      },
    },
    pushSender: {
      async send(push) {
        await db.collection(PUSH_OUTBOX_COLLECTION).add({ ...push, sentAt: new Date() });
        return "sent";
      },
    },
  };
}
