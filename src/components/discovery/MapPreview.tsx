import { FlatList, View } from "react-native";

import { formatDistance, type DistanceUnit } from "@domain/common/geo";
import { formatCount } from "@domain/common/text";
import type { NearbyTool } from "@domain/search/nearestFirst";

import { ToolSummary } from "../tools/ToolSummary";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { ToolBadges } from "./ToolBadges";

interface MapPreviewProps {
  tools: NearbyTool[];
  distanceUnit: DistanceUnit;
  onPressTool: (tool: NearbyTool) => void;
  onClose: () => void;
}

/** The tools at the selected pin. */
export function MapPreview({ tools, distanceUnit, onPressTool, onClose }: MapPreviewProps) {
  return (
    <View className="shrink overflow-hidden rounded-2xl border border-border bg-surface">
      <View className="flex-row items-center justify-between pl-3">
        <Text role="heading" variant="label" color="muted" className="shrink">
          {formatCount(tools.length, "tool")} here
        </Text>
        <IconButton icon="close" label="Close preview" color="muted" onPress={onClose} />
      </View>
      <FlatList
        key={tools[0]?.id}
        data={tools}
        contentContainerClassName="gap-3 px-3 pb-3"
        renderItem={({ item: tool }) => (
          <ToolSummary
            name={tool.name}
            photoUrl={tool.photoUrls[0]}
            onPress={() => onPressTool(tool)}
          >
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatDistance(tool.distanceKm, distanceUnit)} · {tool.ownerName}
            </Text>
            <ToolBadges tool={tool} />
          </ToolSummary>
        )}
      />
    </View>
  );
}
