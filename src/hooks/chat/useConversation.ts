import { useMemo } from "react";

import type { ConversationRef } from "@domain/chat/conversation";
import { summarizeLoan, summarizeThread, type ConversationSummary } from "@domain/chat/summary";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { useMember } from "@/hooks/account/useMember";
import { useIsBlocked } from "@/hooks/neighbors/useIsBlocked";
import { createThreadQuery, findCachedConversation } from "@/services/chat/chatQueries";
import { createLoanQuery } from "@/services/loans/loanQueries";
import type { QueryResult } from "@/types/data";

/** `data` is null when the conversation does not exist or the member is not part of it. */
export function useConversation(
  conversationRef: ConversationRef,
): QueryResult<ConversationSummary | null> {
  const { uid, offlineCache } = useSession();
  const { collection, conversationId } = conversationRef;
  const isLoan = collection === "loans";
  const loan = useLiveQuery(isLoan ? createLoanQuery(conversationId) : null);
  const thread = useLiveQuery(isLoan ? null : createThreadQuery(conversationId));
  const result = isLoan
    ? { ...loan, data: loan.data && summarizeLoan(loan.data, uid) }
    : { ...thread, data: thread.data && summarizeThread(thread.data, uid) };

  const isReady = result.status === "ready";
  const cachedCopy = useMemo(
    () => (isReady ? undefined : findCachedConversation(offlineCache, conversationRef, uid)),
    [isReady, offlineCache, conversationRef, uid],
  );
  return cachedCopy ? { ...result, status: "ready", data: cachedCopy } : result;
}

/** A block by the other member is private to them, so it shows only as a rejected message. */
export function useContactStatus(otherId: string): "available" | "blocked" | "inactive" {
  const isBlocked = useIsBlocked(otherId);
  const { data: other } = useMember(otherId);
  if (other && other.status !== "active") return "inactive";
  return isBlocked ? "blocked" : "available";
}
