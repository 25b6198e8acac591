import { sumBy } from "es-toolkit";

import { getUnreadCount } from "@domain/chat/conversation";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { createLoanChatsQuery, createThreadsQuery } from "@/services/chat/chatQueries";
import { createUnreadNoticesQuery } from "@/services/notices/notices";

/** A badge shows "9+" from here on. */
export const UNREAD_MAX_COUNT = 10;

/** The newest unread notices and conversations. Badges and banners share these subscriptions. */
export function useUnreadQueries() {
  const { uid } = useSession();
  return {
    notices: useLiveQuery(createUnreadNoticesQuery(uid, UNREAD_MAX_COUNT)),
    loans: useLiveQuery(createLoanChatsQuery("unreadBy", uid, UNREAD_MAX_COUNT)),
    threads: useLiveQuery(createThreadsQuery("unreadBy", uid, UNREAD_MAX_COUNT)),
  };
}

export function useUnreadCounts() {
  const { uid } = useSession();
  const { notices, loans, threads } = useUnreadQueries();
  const conversations = [...(loans.data ?? []), ...(threads.data ?? [])];
  return {
    noticeCount: notices.data?.length ?? 0,
    messageCount: sumBy(conversations, (conversation) => getUnreadCount(conversation, uid)),
  };
}
