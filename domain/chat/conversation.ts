import { z } from "zod";

import { createLink } from "../common/links";
import { idSchema, timestampSchema } from "../common/schemas";
import { LIMITS } from "../limits";

/** Identifies a conversation. */
export const conversationRefSchema = z.object({
  collection: z.enum(["loans", "threads"], "That link or id isn't valid."),
  conversationId: idSchema,
});
export type ConversationRef = z.infer<typeof conversationRefSchema>;

/** The chat fields of a document that has a `messages` subcollection: a loan or a thread. */
export const conversationSchema = z.object({
  participantIds: z.tuple([z.string(), z.string()]),
  unreadCounts: z.record(z.string(), z.number()),
  /** The participants whose unread count is above zero, which a query can filter on. */
  unreadBy: z.array(z.string()),
  lastMessage: z
    .object({ senderId: z.string(), text: z.string(), sentAt: timestampSchema })
    .nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export function createConversation(participantIds: [string, string]): Conversation {
  return {
    participantIds,
    unreadCounts: Object.fromEntries(participantIds.map((uid) => [uid, 0])),
    unreadBy: [],
    lastMessage: null,
  };
}

export function getConversationPath({ collection, conversationId }: ConversationRef): string {
  return `${collection}/${conversationId}`;
}

export function getMessagesPath(ref: ConversationRef): string {
  return `${getConversationPath(ref)}/messages`;
}

export function createChatLink({ collection, conversationId }: ConversationRef): string {
  return createLink("chat", collection, conversationId);
}

export function getOtherParticipantId({ participantIds }: Conversation, uid: string): string {
  return participantIds[0] === uid ? participantIds[1] : participantIds[0];
}

export function getUnreadCount({ unreadCounts }: Conversation, uid: string): number {
  return unreadCounts[uid] ?? 0;
}

/** Returns the unread fields of `conversation` after adding `delta` to the count of `uid`. */
export function adjustUnreadCount(
  conversation: Conversation,
  uid: string,
  delta: number,
): Pick<Conversation, "unreadCounts" | "unreadBy"> {
  const unreadCounts = {
    ...conversation.unreadCounts,
    [uid]: getUnreadCount(conversation, uid) + delta,
  };
  return { unreadCounts, unreadBy: conversation.participantIds.filter((id) => unreadCounts[id]) };
}

/** The user-facing reason why the rules denied a message. It does not reveal a block. */
export function getMessageRejection(
  conversation: Conversation | undefined,
  senderId: string,
): string {
  const maxCount = LIMITS.unreadMessageMaxCount;
  const unreadCount = conversation
    ? getUnreadCount(conversation, getOtherParticipantId(conversation, senderId))
    : 0;
  return unreadCount >= maxCount
    ? `This neighbor hasn't read your last ${maxCount} messages. You can write again once they do.`
    : "This neighbor can't receive your messages.";
}
