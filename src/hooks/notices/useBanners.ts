import { NavigationContainerRefContext, useLinkTo } from "@react-navigation/native";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isEqual } from "es-toolkit";
import { use, useEffect, useEffectEvent, useRef } from "react";

import { createChatLink, type Conversation } from "@domain/chat/conversation";
import { summarizeLoan, summarizeThread, type ConversationSummary } from "@domain/chat/summary";

import { useSession } from "@/context/SessionContext";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import type { QueryResult } from "@/types/data";
import { showToast } from "@/utils/toast";

import { useOpenNotice } from "./useNotices";
import { useUnreadQueries } from "./useUnread";

/** Older items are a backlog from time offline or in the background, which the badges show. */
const BANNER_MAX_AGE_MINUTES = 5;

/**
 * Calls `onNewItem` when a newest-first `query` gains an item that is newer than any before it.
 * The first server snapshot only sets the baseline.
 */
function useNewItemEffect<Item extends object>(
  { data, isSynced }: QueryResult<Item[]>,
  getTime: (item: Item) => Date | undefined,
  onNewItem: (item: Item) => void,
): void {
  const isAppActive = useIsAppActive();
  const latestTime = useRef<number>(undefined);

  const handleSnapshot = useEffectEvent(([item]: Item[]) => {
    const time = (item && getTime(item)?.getTime()) ?? 0;
    const previousTime = latestTime.current ?? time;
    latestTime.current = Math.max(previousTime, time);
    const isRecent = differenceInMinutes(new Date(), time) < BANNER_MAX_AGE_MINUTES;
    if (item && time > previousTime && isRecent && isAppActive) onNewItem(item);
  });

  useEffect(() => {
    if (data && isSynced) handleSnapshot(data);
  }, [data, isSynced]);
}

function getLastMessageTime({ lastMessage }: Conversation): Date | undefined {
  return lastMessage?.sentAt;
}

/** Shows a tappable banner for each notice and message that arrives while the app is open. */
export function useBanners(): void {
  const { uid } = useSession();
  const navigationContainer = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const openNotice = useOpenNotice();
  const { notices, loans, threads } = useUnreadQueries();

  function showMessageBanner({ ref, otherName, subject, lastMessage }: ConversationSummary) {
    const isChatOpen = isEqual({ ...navigationContainer?.getCurrentRoute()?.params }, ref);
    if (isChatOpen || lastMessage?.senderId === uid) return;
    showToast(subject ? `${otherName} · ${subject.title}` : otherName, {
      body: lastMessage?.text,
      tone: "info",
      onPress: () => linkTo(createChatLink(ref)),
    });
  }

  useNewItemEffect(
    notices,
    (notice) => notice.createdAt,
    (notice) =>
      showToast(notice.title, {
        body: notice.body,
        tone: "info",
        onPress: () => openNotice(notice),
      }),
  );
  useNewItemEffect(loans, getLastMessageTime, (loan) =>
    showMessageBanner(summarizeLoan(loan, uid)),
  );
  useNewItemEffect(threads, getLastMessageTime, (thread) =>
    showMessageBanner(summarizeThread(thread, uid)),
  );
}
