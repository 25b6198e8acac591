import { View } from "react-native";

import type { Notice, NoticeCategory } from "@domain/notices/notice";

import { formatTimeOrDay } from "@/utils/timeLabels";

import type { IconName } from "../ui/Icon";
import { IconCircle } from "../ui/IconCircle";
import { Text } from "../ui/Text";
import type { Tone } from "../ui/tones";
import { Touchable } from "../ui/Touchable";

const CATEGORY_ICONS: Record<NoticeCategory, { icon: IconName; tone: Tone }> = {
  loans: { icon: "swap-horizontal", tone: "success" },
  reminders: { icon: "alarm-outline", tone: "warning" },
  messages: { icon: "chatbubble-ellipses-outline", tone: "info" },
  sos: { icon: "megaphone-outline", tone: "warning" },
  alerts: { icon: "bookmark-outline", tone: "info" },
  community: { icon: "people-outline", tone: "success" },
};

interface NoticeRowProps {
  notice: Notice;
  now: Date;
  onPress: () => void;
}

export function NoticeRow({ notice, now, onPress }: NoticeRowProps) {
  const { category, title, body, isRead, createdAt } = notice;
  const time = formatTimeOrDay(createdAt, now);
  return (
    <Touchable
      aria-label={`${isRead ? "" : "Unread: "}${title}, ${body}, ${time}`}
      onPress={onPress}
      className="flex-row gap-3 py-2.5"
    >
      <IconCircle {...CATEGORY_ICONS[category]} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {body !== "" && (
          <Text variant="small" color={isRead ? "muted" : "foreground"} numberOfLines={3}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {time}
        </Text>
      </View>
      <View className={`mt-1.5 size-2.5 rounded-full ${isRead ? "" : "bg-primary-strong"}`} />
    </Touchable>
  );
}
