import { View } from "react-native";

import type { ToolCategory } from "@domain/tools/tool";

import type { Origin } from "@/hooks/discovery/useOrigin";

import { Icon } from "../ui/Icon";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { CategoryChips } from "./CategoryChips";
import { ORIGIN_LABELS } from "./originLabels";
import { SearchButton } from "./SearchBar";

const VIEW_OPTIONS = [
  { value: "list", label: "List", icon: "grid-outline" },
  { value: "map", label: "Map", icon: "map-outline" },
] as const;

export type BrowseView = (typeof VIEW_OPTIONS)[number]["value"];

interface BrowseControlsProps {
  view: BrowseView;
  category: ToolCategory | undefined;
  radiusLabel: string;
  originKind: Origin["kind"];
  onChangeView: (view: BrowseView) => void;
  onChangeCategory: (category: ToolCategory | undefined) => void;
  onPressSearch: () => void;
  onPressDistance: () => void;
}

export function BrowseControls(props: BrowseControlsProps) {
  const { view, category, radiusLabel, originKind, onChangeCategory } = props;
  return (
    <View className="gap-2.5">
      <SearchButton onPress={props.onPressSearch} />
      <CategoryChips category={category} onChange={onChangeCategory} />
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Touchable
          aria-label={`Within ${radiusLabel} of ${ORIGIN_LABELS[originKind]}. Change distance`}
          onPress={() => props.onPressDistance()}
          className="justify-center"
        >
          <View className="flex-row items-center gap-1">
            <Text variant="bodyStrong">Within {radiusLabel}</Text>
            <Icon name="chevron-down" size={16} color="primary-strong" />
          </View>
          <Text variant="caption" color="muted">
            of {ORIGIN_LABELS[originKind]}
          </Text>
        </Touchable>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={props.onChangeView} />
      </View>
    </View>
  );
}
