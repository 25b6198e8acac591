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
      className="grow overflow-hidden rounded-2xl border border-border bg-surface"
    >
      <Photo url={tool.photoUrls[0]} className="h-40" />
      <View className="absolute inset-x-1.5 top-1.5 flex-row-reverse flex-wrap justify-between gap-1">
        <ToolStatusPill status={tool.status} />
        {distanceLabel !== undefined && <Pill label={distanceLabel} tone="overlay" />}
      </View>
      <View className="gap-0.5 px-3 py-2.5">
        <Text variant="label" numberOfLines={2}>
          {tool.name}
        </Text>
        {!isOwnerHidden && (
          <>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {tool.ownerName}
            </Text>
            <RatingLabel average={tool.ownerRatingAvg} count={tool.ownerRatingCount} />
          </>
        )}
      </View>
    </Touchable>
  );
}
