import { collection, orderBy, query, where } from "firebase/firestore";
import type { z } from "zod";

import { getMessagesPath, type ConversationRef } from "@domain/chat/conversation";
import { messageSchema } from "@domain/chat/message";
import { getThreadPath, threadSchema } from "@domain/chat/thread";
import { loanSchema } from "@domain/loans/loan";

import { createCollectionQuery, createDocumentQuery } from "../core/dataQuery";

/** Ordering by the last message also omits the conversations that have none. */
function defineChatListQuery<T>(name: ConversationRef["collection"], schema: z.ZodType<T>) {
  return (field: "participantIds" | "unreadBy", uid: string, maxCount: number) =>
    createCollectionQuery({
      key: `chats/${name}/${field}`,
      schema,
      maxCount,
      buildQuery: (db) =>
        query(
          collection(db, name),
          where(field, "array-contains", uid),
          orderBy("lastMessage.sentAt", "desc"),
        ),
    });
}

export const createLoanChatsQuery = defineChatListQuery("loans", loanSchema);
export const createThreadsQuery = defineChatListQuery("threads", threadSchema);

export function createThreadQuery(threadId: string) {
  return createDocumentQuery(getThreadPath(threadId), threadSchema);
}

export function createMessagesQuery(conversationRef: ConversationRef, maxCount: number) {
  const path = getMessagesPath(conversationRef);
  return createCollectionQuery({
    key: path,
    schema: messageSchema,
    maxCount,
    buildQuery: (db) => query(collection(db, path), orderBy("sentAt", "desc")),
  });
}
