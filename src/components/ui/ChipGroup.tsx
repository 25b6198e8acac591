import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "./Chip";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; renderIcon?: (color: string) => ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** A labelled single choice among wrapping chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChipGroupProps<Value>) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            renderIcon={option.renderIcon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
