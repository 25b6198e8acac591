import { View } from "react-native";

import type { ConversationSummary } from "@domain/chat/summary";
import { formatDateRange } from "@domain/common/dates";

import { Icon } from "../ui/Icon";
import { IconCircle } from "../ui/IconCircle";
import { Photo } from "../ui/Photo";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ChatSubjectBarProps {
  subject: NonNullable<ConversationSummary["subject"]>;
  onPress: () => void;
}

export function ChatSubjectBar({ subject, onPress }: ChatSubjectBarProps) {
  const isLoan = subject.type === "loan";
  return (
    <Touchable
      accessibilityHint={isLoan ? "Opens the request" : "Opens the SOS"}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-border px-4 py-2"
    >
      {isLoan ? (
        <Photo url={subject.loan.toolPhotoUrl} className="size-10 rounded-xl" />
      ) : (
        <IconCircle icon="megaphone-outline" tone="warning" />
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {subject.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {isLoan ? formatDateRange(subject.loan) : "Neighbor SOS"}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
