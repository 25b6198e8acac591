import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { ToolCategory } from "@domain/tools/tool";

import { CATEGORY_ICON_PATHS } from "./categoryIconPaths";

interface CategoryIconProps {
  category: ToolCategory;
  size: number;
  color: string;
}

export function CategoryIcon({ category, size, color }: CategoryIconProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={CATEGORY_ICON_PATHS[category]}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
