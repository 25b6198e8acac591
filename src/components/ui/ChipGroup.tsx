import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "./Chip";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";

interface ChipGroupProps<Value> {
  label: string;
  labelAccessory?: ReactNode;
  options: readonly { value: Value; label: string; renderIcon?: (color: string) => ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** A labelled single choice among wrapping chips. */
export function ChipGroup<Value>({
  label,
  labelAccessory,
  options,
  value,
  onChange,
  error,
}: ChipGroupProps<Value>) {
  return (
    <View className="gap-1.5">
      <FieldLabel label={label}>{labelAccessory}</FieldLabel>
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
