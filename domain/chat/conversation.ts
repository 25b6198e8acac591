import { z } from "zod";

import { timestampSchema } from "../common/schemas";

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
