import { useIsFocused } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useEffect } from "react";

import type { ConversationSummary } from "@domain/chat/summary";

import { useServices } from "@/context/ServicesContext";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useIsOnline } from "@/hooks/useIsOnline";

const RETRY_INTERVAL_MS = 5000;

/** Marks messages as read for as long as the member is looking at them and any is unread. */
export function useMarkConversationRead(
  { ref, unreadCount }: ConversationSummary,
  areMessagesLoaded: boolean,
): void {
  const { api, createId } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isReading = areMessagesLoaded && isFocused && isAppActive && isOnline;
  const { collection, conversationId } = ref;

  useEffect(() => {
    if (!isReading || unreadCount === 0) return;
    function markRead() {
      api
        .runCommand("markConversationRead", { collection, conversationId }, createId())
        .catch(noop);
    }
    markRead();
    const timer = setInterval(markRead, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isReading, unreadCount, collection, conversationId, api, createId]);
}
