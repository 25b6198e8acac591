import { View } from "react-native";

import type { ConversationSummary } from "@domain/chat/summary";

import { formatTimeOrDay } from "@/utils/timeLabels";

import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const SUBJECT_ICONS = {
  loan: { name: "hammer-outline", color: "primary-strong" },
  sos: { name: "megaphone-outline", color: "warning" },
} as const;

interface ConversationRowProps {
  summary: ConversationSummary;
  now: Date;
  onPress: () => void;
}

export function ConversationRow({ summary, now, onPress }: ConversationRowProps) {
  const { otherId, otherName, subject, lastMessage, unreadCount } = summary;
  const isUnread = unreadCount > 0;
  const time = lastMessage && formatTimeOrDay(lastMessage.sentAt, now);
  const preview =
    lastMessage && `${lastMessage.senderId === otherId ? "" : "You: "}${lastMessage.text}`;

  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-2.5">
      <Avatar name={otherName} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {otherName}
          </Text>
          <Text variant="caption" color="muted">
            {time}
          </Text>
        </View>
        {subject && (
          <View className="flex-row items-center gap-1">
            <Icon {...SUBJECT_ICONS[subject.type]} size={13} />
            <Text
              variant="captionStrong"
              color={SUBJECT_ICONS[subject.type].color}
              numberOfLines={1}
              className="flex-1"
            >
              {subject.title}
            </Text>
          </View>
        )}
        <View className="flex-row items-center gap-2">
          <Text
            variant={isUnread ? "label" : "small"}
            color={isUnread ? "foreground" : "muted"}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
