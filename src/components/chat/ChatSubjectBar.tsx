import { View } from "react-native";

import type { ConversationSummary } from "@domain/chat/summary";
import { formatDateRange } from "@domain/common/dates";
import { applyDeadline } from "@domain/loans/stateMachine";
import { getLoanStatus } from "@domain/loans/status";

import { LoanStatusPill } from "../loans/LoanStatusPill";
import { Icon } from "../ui/Icon";
import { IconCircle } from "../ui/IconCircle";
import { Photo } from "../ui/Photo";
import { COMPACT_MAX_FONT_SCALE, Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ChatSubjectBarProps {
  subject: NonNullable<ConversationSummary["subject"]>;
  now: Date;
  onPress: () => void;
}

export function ChatSubjectBar({ subject, now, onPress }: ChatSubjectBarProps) {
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
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {subject.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {isLoan && (
            <LoanStatusPill status={getLoanStatus(applyDeadline(subject.loan, now), now)} />
          )}
          <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {isLoan ? formatDateRange(subject.loan) : "Neighbor SOS"}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
