import type { ReactNode } from "react";

import { useThemeColors } from "@/hooks/useThemeColors";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a choice. Omit it for a chip that acts as a button. */
  isSelected?: boolean;
  renderIcon?: (color: string) => ReactNode;
}

export function Chip({ label, onPress, isSelected, renderIcon }: ChipProps) {
  const colors = useThemeColors();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1.5 ${isSelected ? "border-primary-strong bg-primary" : "border-border bg-surface"}`}
    >
      {renderIcon?.(isSelected ? colors["on-primary"] : colors["primary-strong"])}
      <Text
        variant={isSelected ? "label" : "small"}
        color={isSelected ? "on-primary" : "foreground"}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
