import type { ComponentProps } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Tool } from "@domain/tools/tool";

import { QueryList } from "../ui/QueryList";
import { ToolCard } from "./ToolCard";

/** Below this window width, divided by the font scale, two columns break the words of a name. */
const TWO_COLUMN_MIN_WIDTH = 250;

export function useToolColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < TWO_COLUMN_MIN_WIDTH ? 1 : 2;
}

interface ToolGridProps<Item> extends Omit<ComponentProps<typeof QueryList<Item>>, "renderItem"> {
  getDistanceLabel?: (tool: Item) => string;
  isOwnerHidden?: boolean;
  onPressTool: (tool: Item) => void;
}

/** A full-screen `QueryList` of tool cards: two columns, or one with a very large font. */
export function ToolGrid<Item extends Tool>({
  getDistanceLabel,
  isOwnerHidden,
  onPressTool,
  ...listProps
}: ToolGridProps<Item>) {
  const columnClasses = useToolColumnCount() === 1 ? [""] : ["pr-1.5", "pl-1.5"];
  return (
    <QueryList
      skeleton="grid"
      numColumns={columnClasses.length}
      keyExtractor={(tool) => tool.id}
      renderItem={({ item: tool, index }) => (
        <View className={`grow pb-3 ${columnClasses[index % columnClasses.length]}`}>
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
