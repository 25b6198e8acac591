import { View } from "react-native";

import { isToolOverdue } from "@domain/loans/availability";
import { describeNextReservation } from "@domain/tools/availabilityLabels";
import type { Tool } from "@domain/tools/tool";

import { Icon, type IconName } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { COMPACT_MAX_FONT_SCALE, Text, type TextColor } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ToolStatusPill } from "./ToolStatusPill";
import { ToolSummary } from "./ToolSummary";

export interface RowAction {
  icon: IconName;
  label: string;
  color?: TextColor;
  isLoading?: boolean;
  onPress: () => void;
}

interface OwnToolRowProps {
  tool: Tool;
  now: Date;
  actions: RowAction[];
  onPress: () => void;
}

export function OwnToolRow({ tool, now, actions, onPress }: OwnToolRowProps) {
  const reservationLabel = describeNextReservation(tool, now);

  return (
    <View className="mb-3 rounded-2xl border border-border bg-surface">
      <View className="p-3">
        <ToolSummary name={tool.name} photoUrl={tool.photoUrls[0]} onPress={onPress}>
          <ToolStatusPill status={tool.status} />
          {reservationLabel !== undefined && (
            <Text variant="caption" color={isToolOverdue(tool, now) ? "danger" : "muted"}>
              {reservationLabel}
            </Text>
          )}
        </ToolSummary>
      </View>
      <View className="flex-row flex-wrap border-t border-border">
        {actions.map(({ icon, label, color, isLoading, onPress: onPressAction }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${tool.name}`}
            disabled={isLoading}
            onPress={() => onPressAction()}
            className="grow items-center gap-0.5 px-1 py-2"
          >
            <View className="h-5 justify-center">
              {isLoading ? <Spinner /> : <Icon name={icon} size={18} color={color} />}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
