import { View } from "react-native";

import { formatCount } from "@domain/common/text";

import { FieldError } from "../ui/FieldError";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const STAR_LABELS = ["Poor", "Fair", "Good", "Very good", "Excellent"];

interface StarPickerProps {
  /** Zero until a choice is made. */
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarPicker({ value, onChange, error }: StarPickerProps) {
  return (
    <View className="gap-1">
      <View role="radiogroup" aria-label="Rating" className="flex-row justify-center">
        {STAR_LABELS.map((label, index) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={formatCount(index + 1, "star")}
            aria-checked={index + 1 === value}
            onPress={() => onChange(index + 1)}
            className="p-1"
          >
            <Icon
              name={index < value ? "star" : "star-outline"}
              size={44}
              color={index < value ? "accent" : "outline"}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="label" color="muted" className="text-center">
        {STAR_LABELS[value - 1] ?? "Tap a star"}
      </Text>
      <FieldError message={error} />
    </View>
  );
}
