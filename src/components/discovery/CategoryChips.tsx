import { useRef } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";

import type { ToolCategory } from "@domain/tools/tool";

import { CATEGORY_OPTIONS } from "../tools/categoryOptions";
import { Chip } from "../ui/Chip";

const OPTIONS = [{ value: undefined, label: "All" }, ...CATEGORY_OPTIONS];
/** Leaves the chip before the selected one in view. */
const SCROLL_MARGIN = 96;

interface CategoryChipsProps {
  category: ToolCategory | undefined;
  onChange: (category: ToolCategory | undefined) => void;
}

export function CategoryChips({ category, onChange }: CategoryChipsProps) {
  const scrollRef = useRef<ScrollView>(null);

  // The row mounts again when the view changes between list and map.
  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - SCROLL_MARGIN, 0) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      <View role="radiogroup" aria-label="Category" className="flex-row gap-2 px-4">
        {OPTIONS.map(({ value, ...option }) => (
          <View key={option.label} onLayout={(event) => value === category && scrollToChip(event)}>
            <Chip {...option} isSelected={value === category} onPress={() => onChange(value)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
