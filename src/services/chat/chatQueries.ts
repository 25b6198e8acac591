import { compact, maxBy } from "es-toolkit";
import { collection, orderBy, query, where } from "firebase/firestore";
import { z } from "zod";

import { getMessagesPath, type ConversationRef } from "@domain/chat/conversation";
import { messageSchema } from "@domain/chat/message";
import { summarizeLoan, summarizeThread, type ConversationSummary } from "@domain/chat/summary";
import { getThreadPath, threadSchema } from "@domain/chat/thread";
import { loanSchema } from "@domain/loans/loan";

import { createCollectionQuery, createDocumentQuery } from "../core/dataQuery";
import type { OfflineCache } from "../core/offlineCache";
import { findCachedLoan } from "../loans/loanQueries";

const LIST_KEY_PREFIX = "chatLists/";

/** Ordering by the last message also omits the conversations that have none. */
function defineChatListQuery<T>(name: ConversationRef["collection"], schema: z.ZodType<T>) {
  return (field: "participantIds" | "unreadBy", uid: string, maxCount: number) =>
    createCollectionQuery({
      key: `${LIST_KEY_PREFIX}${name}/${field}`,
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

/** Finds a conversation in the cached lists, so that a chat opened from one works offline. */
export function findCachedConversation(
  offlineCache: OfflineCache,
  { collection: name, conversationId }: ConversationRef,
  viewerId: string,
): ConversationSummary | undefined {
  const listKeyPrefix = LIST_KEY_PREFIX + name;
  if (name === "threads") {
    const threads = offlineCache.readAll(listKeyPrefix, z.array(threadSchema)).flat();
    const thread = threads.find(({ id }) => id === conversationId);
    return thread && summarizeThread(thread, viewerId);
  }

  const loans = offlineCache.readAll(listKeyPrefix, z.array(loanSchema)).flat();
  const listedLoans = loans.filter(({ id }) => id === conversationId);
  const copies = compact([...listedLoans, findCachedLoan(offlineCache, conversationId)]);
  const loan = maxBy(copies, ({ updatedAt }) => updatedAt.getTime());
  return loan && summarizeLoan(loan, viewerId);
}
