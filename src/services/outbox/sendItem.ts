import { cloneDeep } from "es-toolkit";
import set from "es-toolkit/compat/set";
import { doc, getDoc, runTransaction, serverTimestamp } from "firebase/firestore";

import { conversationSchema, getMessageRejection } from "@domain/chat/conversation";
import { DomainError } from "@domain/common/errors";

import type { CommandItem, MessageItem, OutboxItem } from "@/types/outbox";
import { hasErrorCode } from "@/utils/errors";

import type { Services } from "../core/services";
import { uploadPhoto } from "../core/uploadPhoto";
import type { OutboxStore } from "./outboxStore";

interface SendContext {
  services: Services;
  store: OutboxStore;
  uid: string;
  signal: AbortSignal;
}

/** Runs before each request, so that a discarded item or another member's is never sent. */
async function assertSendable({ services, store, uid, signal }: SendContext, item: OutboxItem) {
  const { auth } = services.firebase;
  await auth.authStateReady();
  if (signal.aborted || auth.currentUser?.uid !== uid || !store.findItem(item.id)) {
    throw new Error(`Outbox item ${item.id} was discarded or its session has ended.`);
  }
}

/** A transaction, unlike `setDoc`, fails when offline and leaves nothing in the SDK's own queue. */
async function sendMessage(context: SendContext, item: MessageItem): Promise<void> {
  const { db } = context.services.firebase;
  const reference = doc(db, item.conversationPath, "messages", item.id);
  const message = { senderId: context.uid, text: item.text, sentAt: serverTimestamp() };
  await assertSendable(context, item);
  try {
    await runTransaction(
      db,
      async (transaction) => {
        const snapshot = await transaction.get(reference);
        if (!snapshot.exists()) transaction.set(reference, message);
      },
      { maxAttempts: 1 },
    );
  } catch (error) {
    if (!hasErrorCode(error, "permission-denied")) throw error;
    const snapshot = await getDoc(doc(db, item.conversationPath)).catch(() => undefined);
    const { data: conversation } = conversationSchema.safeParse(snapshot?.data());
    throw new DomainError("permission-denied", getMessageRejection(conversation, context.uid));
  }
}

/** Uploads the photos that have no URL yet, and stores each URL so that a restart skips it. */
async function uploadItemPhotos(context: SendContext, item: CommandItem): Promise<string[]> {
  const { services, store, signal } = context;
  const photos = item.photos.map((photo) => ({ ...photo }));
  const photoUrls: string[] = [];
  for (const [index, photo] of photos.entries()) {
    if (photo.url === null) {
      await assertSendable(context, item);
      const uri = await services.adapters.fileStorage.getFileUri(photo.fileKey);
      photo.url = await uploadPhoto(services, uri, photo.path, {
        signal,
        onProgress: (share) => store.setUploadProgress(item.id, (index + share) / photos.length),
      });
      await store.updateItem({ ...item, photos });
    }
    photoUrls.push(photo.url);
  }
  return photoUrls;
}

async function sendCommand(context: SendContext, item: CommandItem): Promise<unknown> {
  const photoUrls = await uploadItemPhotos(context, item);
  const input = cloneDeep(item.input);
  if (photoUrls.length > 0) set(input, item.photosField, photoUrls);
  await assertSendable(context, item);
  return context.services.api.callFunction("api", { command: item.command, id: item.id, input });
}

/** Makes one attempt. A `DomainError` is final; after any other error the outcome is unknown. */
export function sendItem(context: SendContext, item: OutboxItem): Promise<unknown> {
  return item.kind === "message" ? sendMessage(context, item) : sendCommand(context, item);
}
