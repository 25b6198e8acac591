import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { ToolGrid } from "@/components/tools/ToolGrid";
import { QueryList } from "@/components/ui/QueryList";

test.each([
  { width: 320, fontScale: 1, columnCount: 2 },
  { width: 390, fontScale: 2, columnCount: 1 },
])(
  "the column count is $columnCount at width $width and font scale $fontScale",
  ({ width, fontScale, columnCount }) => {
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

    render(<ToolGrid query={{ status: "ready", data: [] }} />);

    expect(screen.UNSAFE_getByType(QueryList).props.numColumns).toBe(columnCount);
  },
);
