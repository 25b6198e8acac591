import type { Firestore } from "firebase-admin/firestore";

import type { ServerAdapters } from "@functions/adapters";

/** `npm run dev` prints new documents of this collection, and tests read them. */
export const MAILBOX_COLLECTION = "devMailbox";
export const PUSH_OUTBOX_COLLECTION = "devPushOutbox";

export function createDevServerAdapters(db: Firestore): ServerAdapters {
  return {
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
