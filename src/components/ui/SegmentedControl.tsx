import { View } from "react-native";

import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { COMPACT_MAX_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-2xl bg-subtle p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "foreground" : "muted";
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`shrink grow flex-row items-center justify-center gap-1.5 rounded-xl border px-2 ${isSelected ? "border-border bg-raised" : "border-transparent"}`}
          >
            {option.icon && <Icon isInline name={option.icon} size={18} color={color} />}
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              className="shrink text-center"
            >
              {option.label}
            </Text>
            <Badge count={option.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}
