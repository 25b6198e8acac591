import { getMessagesPath } from "@domain/chat/conversation";
import { deliverMessage } from "@functions/chat/deliverMessage";

/** Resolves to the thread's `{ collection, conversationId }`. */
export async function createDirectThread(server, member, other) {
  const { threadId } = await server.runCommand(member, "openDirectThread", { memberId: other.uid });
  return { collection: "threads", conversationId: threadId };
}

/** Writes a message as the app does, and resolves to the parameters of its trigger. */
export async function writeMessage(server, ref, sender, text, sentAt = server.getNow()) {
  const { id } = await server.db
    .collection(getMessagesPath(ref))
    .add({ senderId: sender.uid, text, sentAt });
  return { ...ref, messageId: id };
}

/** Writes a message and runs its trigger, for a server on which triggers do not fire. */
export async function sendMessage(server, ref, sender, text) {
  await deliverMessage(server, await writeMessage(server, ref, sender, text));
}
