import {
  mergeSummaries,
  summarizeLoan,
  summarizeThread,
  type ConversationSummary,
} from "@domain/chat/summary";

import { useSession } from "@/context/SessionContext";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { createLoanChatsQuery, createThreadsQuery } from "@/services/chat/chatQueries";
import type { PagedQueryResult } from "@/types/data";

/** The member's loan chats and threads as one list, newest message first. */
export function useConversations(): PagedQueryResult<ConversationSummary> {
  const { uid } = useSession();
  const loans = usePagedQuery((maxCount) => createLoanChatsQuery("participantIds", uid, maxCount));
  const threads = usePagedQuery((maxCount) => createThreadsQuery("participantIds", uid, maxCount));

  return {
    data:
      loans.data &&
      threads.data &&
      mergeSummaries([
        { summaries: loans.data.map((loan) => summarizeLoan(loan, uid)), hasMore: loans.hasMore },
        {
          summaries: threads.data.map((thread) => summarizeThread(thread, uid)),
          hasMore: threads.hasMore,
        },
      ]),
    status: loans.status === "ready" ? threads.status : loans.status,
    isSynced: loans.isSynced && threads.isSynced,
    hasMore: loans.hasMore || threads.hasMore,
    isLoadingMore: loans.isLoadingMore || threads.isLoadingMore,
    loadMore() {
      loans.loadMore();
      threads.loadMore();
    },
    refresh() {
      loans.refresh();
      threads.refresh();
    },
  };
}
