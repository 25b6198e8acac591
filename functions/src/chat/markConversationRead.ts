import {
  adjustUnreadCount,
  conversationSchema,
  getConversationPath,
  getMessagesPath,
  getOtherParticipantId,
} from "@domain/chat/conversation";
import { messageSchema } from "@domain/chat/message";
import { DomainError } from "@domain/common/errors";

import type { CommandHandler } from "../core/handlers";

export const MARK_READ_BATCH_SIZE = 200;

/** Marks one batch of messages. The app repeats the command while its unread count is above zero. */
export const markConversationRead: CommandHandler<"markConversationRead"> = async (
  { db, transaction, member },
  ref,
) => {
  const conversation = await transaction.get(getConversationPath(ref), conversationSchema);
  if (!conversation?.participantIds.includes(member.id)) {
    throw new DomainError("not-found", "This conversation isn't available.");
  }

  const senderId = getOtherParticipantId(conversation, member.id);
  // A message without `readBy` is not in the count yet, so it is left for a later call.
  const unreadMessages = await transaction.list(
    db.collection(getMessagesPath(ref)).where("readBy", "==", [senderId]),
    messageSchema,
    MARK_READ_BATCH_SIZE,
  );
  for (const { id } of unreadMessages) {
    transaction.update(`${getMessagesPath(ref)}/${id}`, { readBy: [senderId, member.id] });
  }
  transaction.update(
    getConversationPath(ref),
    adjustUnreadCount(conversation, member.id, -unreadMessages.length),
  );
  return {};
};
