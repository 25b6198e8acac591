import { compact } from "es-toolkit";
import { memo, type ComponentType } from "react";
import { View } from "react-native";

import { formatDistance, type DistanceUnit } from "@domain/common/geo";
import type { NearbyTool } from "@domain/search/nearestFirst";
import { STATUS_LABELS } from "@domain/tools/labels";
import { getPickupPoint } from "@domain/tools/tool";

import type { MapViewProps } from "@/types/adapters";
import { formatRatingSummary } from "@/utils/rating";

import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Photo } from "../ui/Photo";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ToolBadges } from "./ToolBadges";

const MINI_MAP_RADIUS_KM = 0.6;

interface SearchResultRowProps {
  MapView: ComponentType<MapViewProps>;
  tool: NearbyTool;
  distanceUnit: DistanceUnit;
  onPress: () => void;
}

/** Memoized, since each keystroke in the search field renders the rows again. */
const MiniMap = memo(function MiniMap({
  MapView,
  tool,
  distanceUnit,
}: Omit<SearchResultRowProps, "onPress">) {
  const { id, name, category } = tool;
  const point = getPickupPoint(tool);
  return (
    <MapView
      isStatic
      accessibilityLabel={`Pickup map for ${name}`}
      camera={{ center: point, radiusKm: MINI_MAP_RADIUS_KM }}
      distanceUnit={distanceUnit}
      pins={[{ id, kind: "tool", category, point, accessibilityLabel: `Pickup point of ${name}` }]}
    />
  );
});

export function SearchResultRow({ MapView, tool, distanceUnit, onPress }: SearchResultRowProps) {
  const distance = formatDistance(tool.distanceKm, distanceUnit);
  const labels = [
    tool.name,
    distance,
    `zip ${tool.zip}`,
    STATUS_LABELS[tool.status],
    tool.ownerRatingCount > 0 && formatRatingSummary(tool.ownerRatingAvg, tool.ownerRatingCount),
  ];
  return (
    <Touchable
      aria-label={compact(labels).join(", ")}
      onPress={() => onPress()}
      className="mb-3 min-h-28 flex-row overflow-hidden rounded-2xl border border-border bg-surface"
    >
      <Photo url={tool.photoUrls[0]} className="w-[27%]" />
      <View className="flex-1 justify-center gap-1 px-2.5 py-2">
        <Text variant="label" numberOfLines={2}>
          {tool.name}
        </Text>
        <Text variant="caption" color="muted">
          {distance} · Zip&nbsp;{tool.zip}
        </Text>
        <ToolBadges tool={tool} />
      </View>
      <View className="w-[24%] overflow-hidden border-l border-border bg-subtle">
        <AfterFirstFrame>
          <MiniMap MapView={MapView} tool={tool} distanceUnit={distanceUnit} />
        </AfterFirstFrame>
      </View>
    </Touchable>
  );
}
