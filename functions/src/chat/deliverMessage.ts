import {
  adjustUnreadCount,
  conversationRefSchema,
  conversationSchema,
  createChatLink,
  getConversationPath,
  getMessagesPath,
  getOtherParticipantId,
  type ConversationRef,
} from "@domain/chat/conversation";
import { messageSchema } from "@domain/chat/message";
import { threadSchema } from "@domain/chat/thread";
import { getMemberPath } from "@domain/common/paths";
import { normalizeSingleLineText, truncateText } from "@domain/common/text";
import { memberSchema } from "@domain/members/member";

import { parseDocument } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { sendPush } from "../notices/sendPush";
import { countSosReply } from "../sos/countSosReply";

const PREVIEW_MAX_LENGTH = 140;

const loanOrThreadSchema = conversationSchema.extend({ sos: threadSchema.shape.sos.optional() });

/** Adds a message to its conversation's count and preview. Resolves to null if it already was. */
async function countMessage(context: TransactionContext, ref: ConversationRef, messageId: string) {
  const { transaction } = context;
  const messagePath = `${getMessagesPath(ref)}/${messageId}`;
  const [conversation, message] = await Promise.all([
    transaction.get(getConversationPath(ref), loanOrThreadSchema),
    transaction.get(messagePath, messageSchema),
  ]);
  if (!conversation || !message || message.readBy.length > 0) return null;

  const { senderId, sentAt } = message;
  const { lastMessage, sos } = conversation;
  const recipientId = getOtherParticipantId(conversation, senderId);
  const text = truncateText(normalizeSingleLineText(message.text), PREVIEW_MAX_LENGTH);
  const isLatest = !lastMessage || lastMessage.sentAt <= sentAt;

  transaction.update(messagePath, { readBy: [senderId] });
  transaction.update(getConversationPath(ref), {
    ...adjustUnreadCount(conversation, recipientId, 1),
    ...(isLatest && { lastMessage: { senderId, text, sentAt } }),
  });
  if (sos && !lastMessage) await countSosReply(context, sos.id);
  return { senderId, recipientId, text };
}

/**
 * Handles the creation of a message. Triggers may repeat and arrive in any order.
 * A message is pushed without a notice, so that a chat does not fill the inbox.
 */
export async function deliverMessage(
  server: Server,
  params: { collection: string; conversationId: string; messageId: string },
): Promise<void> {
  const ref = conversationRefSchema.parse(params);
  const message = await runTransaction(server, (context) =>
    countMessage(context, ref, params.messageId),
  );
  if (!message) return;

  const senderSnapshot = await server.db.doc(getMemberPath(message.senderId)).get();
  await sendPush(server, message.recipientId, {
    id: params.messageId,
    category: "messages",
    title: parseDocument(senderSnapshot, memberSchema).displayName,
    body: message.text,
    link: createChatLink(ref),
  });
}
