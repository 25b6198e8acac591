import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { TimelineEntry } from "@domain/chat/timeline";

import { GUTTER } from "@/constants/theme";
import { formatDay } from "@/utils/timeLabels";

import { Pill } from "../ui/Pill";
import { DRAW_DISTANCE } from "../ui/QueryList";
import { LoanEventCard } from "./LoanEventCard";
import { MessageBubble } from "./MessageBubble";

/** Starts at the newest row, and follows new rows while within 20% of a screen from the end. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  // A new message drops the oldest of a full page, and that offset correction stops an animation.
  animateAutoScrollToBottom: false,
};

interface TimelineProps {
  entries: TimelineEntry[];
  otherName: string;
  now: Date;
  header: ReactElement;
  footer: ReactElement | null;
  onStartReached: () => void;
  renderRejection: (messageId: string) => ReactNode;
}

export function Timeline({
  entries,
  otherName,
  now,
  header,
  footer,
  onStartReached,
  renderRejection,
}: TimelineProps) {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const lastEntry = entries.at(-1);
  const isUnsent =
    lastEntry?.type === "message" && ["sending", "waiting"].includes(lastEntry.status);
  const unsentMessageId = isUnsent ? lastEntry.id : undefined;

  useEffect(() => {
    if (unsentMessageId) listRef.current?.scrollToEnd({ animated: false });
  }, [unsentMessageId]);

  function renderEntry({ item: entry }: { item: TimelineEntry }) {
    switch (entry.type) {
      case "day":
        return (
          <View className="flex-row justify-center pb-3 pt-2">
            <Pill label={formatDay(entry.time, now)} />
          </View>
        );
      case "event":
        return <LoanEventCard entry={entry} />;
      case "message":
        return (
          <>
            <MessageBubble message={entry} otherName={otherName} />
            {entry.status === "rejected" && (
              <View className="pb-3">{renderRejection(entry.id)}</View>
            )}
          </>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      role="log"
      aria-label={`Chat with ${otherName}`}
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={onStartReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
