import type { ConversationRef } from "@domain/chat/conversation";
import { summarizeLoan, summarizeThread, type ConversationSummary } from "@domain/chat/summary";
import { getLoanPath, getMemberPath } from "@domain/common/paths";
import { loanSchema } from "@domain/loans/loan";
import { memberSchema } from "@domain/members/member";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { createThreadQuery } from "@/services/chat/chatQueries";
import { createDocumentQuery } from "@/services/core/dataQuery";
import type { QueryResult } from "@/types/data";

/** `data` is null when the conversation does not exist or the member is not part of it. */
export function useConversation({
  collection,
  conversationId,
}: ConversationRef): QueryResult<ConversationSummary | null> {
  const { uid } = useSession();
  const isLoan = collection === "loans";
  const loan = useLiveQuery(
    isLoan ? createDocumentQuery(getLoanPath(conversationId), loanSchema) : null,
  );
  const thread = useLiveQuery(isLoan ? null : createThreadQuery(conversationId));
  return isLoan
    ? { ...loan, data: loan.data && summarizeLoan(loan.data, uid) }
    : { ...thread, data: thread.data && summarizeThread(thread.data, uid) };
}

/** A block by the other member is private to them, so it shows only as a rejected message. */
export function useContactStatus(otherId: string): "available" | "blocked" | "inactive" {
  const { account } = useCurrentMember();
  const { data: other } = useLiveQuery(createDocumentQuery(getMemberPath(otherId), memberSchema));
  if (other && other.status !== "active") return "inactive";
  return account.blockedIds.includes(otherId) ? "blocked" : "available";
}
