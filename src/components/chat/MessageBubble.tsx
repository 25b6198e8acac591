import { memo } from "react";
import { View } from "react-native";

import type { MessageEntry } from "@domain/chat/timeline";

import { formatClockTime } from "@/utils/timeLabels";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const DELIVERY_MARKS = {
  sending: { label: "Sending", icon: "time-outline", color: "muted" },
  waiting: { label: "waiting for connection", icon: "cloud-offline-outline", color: "warning" },
  sent: { label: "Sent", icon: "checkmark", color: "muted" },
  read: { label: "Read", icon: "checkmark-done", color: "primary-strong" },
  rejected: null,
  received: null,
} as const;

const OWN_STYLE = { classes: "rounded-br-md bg-primary", color: "on-primary" } as const;
const UNSENT_STYLE = { classes: "rounded-br-md bg-primary-soft", color: "foreground" } as const;

const BUBBLE_STYLES = {
  sending: OWN_STYLE,
  sent: OWN_STYLE,
  read: OWN_STYLE,
  waiting: UNSENT_STYLE,
  rejected: UNSENT_STYLE,
  received: { classes: "rounded-bl-md bg-subtle", color: "foreground" },
} as const;

interface MessageBubbleProps {
  message: MessageEntry;
  otherName: string;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  otherName,
}: MessageBubbleProps) {
  const { text, time, status, isLastInGroup } = message;
  const { classes, color } = BUBBLE_STYLES[status];
  const mark = DELIVERY_MARKS[status];
  const isOwn = status !== "received";

  return (
    <View className={`gap-1 pb-1 ${isOwn ? "items-end" : "items-start"}`}>
      <View
        accessible
        role="group"
        aria-label={`${isOwn ? "You" : otherName}: ${text}`}
        className={`max-w-[82%] rounded-[20px] px-3.5 py-2 ${classes}`}
      >
        <Text selectable color={color}>
          {text}
        </Text>
      </View>
      {isLastInGroup && (
        <View className="flex-row flex-wrap items-center justify-end gap-1 px-1 pb-1.5">
          <Text variant="caption" color="muted">
            {formatClockTime(time)}
          </Text>
          {mark && (
            <>
              <Icon name={mark.icon} size={15} color={mark.color} />
              <Text variant="caption" color={mark.color}>
                {mark.label}
              </Text>
            </>
          )}
        </View>
      )}
    </View>
  );
});
