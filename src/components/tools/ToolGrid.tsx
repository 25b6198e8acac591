import type { ComponentProps } from "react";
import { View } from "react-native";

import type { Tool } from "@domain/tools/tool";

import { QueryList } from "../ui/QueryList";
import { ToolCard } from "./ToolCard";

const COLUMN_COUNT = 2;

interface ToolGridProps<Item> extends Omit<ComponentProps<typeof QueryList<Item>>, "renderItem"> {
  getDistanceLabel?: (tool: Item) => string;
  isOwnerHidden?: boolean;
  onPressTool: (tool: Item) => void;
}

/** A full-screen, two-column `QueryList` of tool cards. */
export function ToolGrid<Item extends Tool>({
  getDistanceLabel,
  isOwnerHidden,
  onPressTool,
  ...listProps
}: ToolGridProps<Item>) {
  return (
    <QueryList
      skeleton="grid"
      numColumns={COLUMN_COUNT}
      keyExtractor={(tool) => tool.id}
      renderItem={({ item: tool, index }) => (
        <View className={`grow pb-3 ${index % COLUMN_COUNT === 0 ? "pr-1.5" : "pl-1.5"}`}>
          <ToolCard
            tool={tool}
            distanceLabel={getDistanceLabel?.(tool)}
            isOwnerHidden={isOwnerHidden}
            onPress={() => onPressTool(tool)}
          />
        </View>
      )}
      {...listProps}
    />
  );
}
