import { compact } from "es-toolkit";
import { View } from "react-native";

import { STATUS_LABELS } from "@domain/tools/labels";
import type { Tool } from "@domain/tools/tool";

import { formatRatingSummary } from "@/utils/rating";

import { Photo } from "../ui/Photo";
import { Pill } from "../ui/Pill";
import { RatingLabel } from "../ui/RatingLabel";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ToolStatusPill } from "./ToolStatusPill";

interface ToolCardProps {
  tool: Tool;
  distanceLabel?: string;
  isOwnerHidden?: boolean;
  onPress: () => void;
}

export function ToolCard({ tool, distanceLabel, isOwnerHidden = false, onPress }: ToolCardProps) {
  const ownerLabel = `${tool.ownerName}, ${formatRatingSummary(tool.ownerRatingAvg, tool.ownerRatingCount)}`;
  const labels = [
    tool.name,
    STATUS_LABELS[tool.status],
    distanceLabel,
    !isOwnerHidden && ownerLabel,
  ];

  return (
    <Touchable
      aria-label={compact(labels).join(", ")}
      onPress={() => onPress()}
      className="grow gap-0.5 overflow-hidden rounded-2xl border border-border bg-surface pb-2.5"
    >
      <Photo url={tool.photoUrls[0]} className="aspect-square w-full" />
      <Text variant="label" numberOfLines={2} className="mx-3 mt-2">
        {tool.name}
      </Text>
      <View className="absolute aspect-square w-full justify-between p-1.5">
        <View className="self-end">
          <ToolStatusPill status={tool.status} />
        </View>
        {distanceLabel !== undefined && <Pill label={distanceLabel} tone="overlay" />}
      </View>
      {!isOwnerHidden && (
        <View className="gap-0.5 px-3">
          <Text variant="caption" color="muted" numberOfLines={1}>
            {tool.ownerName}
          </Text>
          <RatingLabel average={tool.ownerRatingAvg} count={tool.ownerRatingCount} />
        </View>
      )}
    </Touchable>
  );
}
