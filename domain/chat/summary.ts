import { orderBy } from "es-toolkit";

import { getOtherParty, type Loan } from "../loans/loan";
import {
  getOtherParticipantId,
  getUnreadCount,
  type Conversation,
  type ConversationRef,
} from "./conversation";
import type { Thread } from "./thread";

/** A loan or thread as one participant sees it in a list, a banner or the chat's header. */
export interface ConversationSummary {
  ref: ConversationRef;
  otherId: string;
  otherName: string;
  /** What the conversation is about, or null for a direct thread. */
  subject:
    { type: "loan"; title: string; loan: Loan } | { type: "sos"; title: string; id: string } | null;
  lastMessage: Conversation["lastMessage"];
  unreadCount: number;
}

export function summarizeLoan(loan: Loan, viewerId: string): ConversationSummary {
  const other = getOtherParty(loan, viewerId);
  return {
    ref: { collection: "loans", conversationId: loan.id },
    otherId: other.id,
    otherName: other.name,
    subject: { type: "loan", title: loan.toolName, loan },
    lastMessage: loan.lastMessage,
    unreadCount: getUnreadCount(loan, viewerId),
  };
}

export function summarizeThread(thread: Thread, viewerId: string): ConversationSummary {
  const otherId = getOtherParticipantId(thread, viewerId);
  return {
    ref: { collection: "threads", conversationId: thread.id },
    otherId,
    otherName: thread.participantNames[otherId] ?? "",
    subject: thread.sos && { type: "sos", ...thread.sos },
    lastMessage: thread.lastMessage,
    unreadCount: getUnreadCount(thread, viewerId),
  };
}

function getLastMessageTime(summary: ConversationSummary | undefined): number {
  return summary?.lastMessage?.sentAt.getTime() ?? 0;
}

/**
 * Merges newest-first lists. The result ends where the first list with `hasMore` ends, because
 * that list's next page could hold rows that belong before any older row.
 */
export function mergeSummaries(
  lists: { summaries: ConversationSummary[]; hasMore: boolean }[],
): ConversationSummary[] {
  const cutoffTime = Math.max(
    ...lists.map(({ summaries, hasMore }) => (hasMore ? getLastMessageTime(summaries.at(-1)) : 0)),
  );
  const summaries = lists
    .flatMap((list) => list.summaries)
    .filter((summary) => getLastMessageTime(summary) >= cutoffTime);
  return orderBy(summaries, [getLastMessageTime], ["desc"]);
}
