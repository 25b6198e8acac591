import { View } from "react-native";

import { FieldError } from "../ui/FieldError";
import { FieldLabel } from "../ui/FieldLabel";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const LABEL = "What's wrong?";

interface ReasonPickerProps {
  reasons: string[];
  value: string;
  onChange: (reason: string) => void;
  error?: string;
}

export function ReasonPicker({ reasons, value, onChange, error }: ReasonPickerProps) {
  return (
    <View className="gap-1.5">
      <FieldLabel label={LABEL} />
      <View role="radiogroup" aria-label={LABEL} className="gap-2">
        {reasons.map((reason) => {
          const isSelected = reason === value;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              aria-label={reason}
              onPress={() => onChange(reason)}
              className={`flex-row items-center gap-3 rounded-xl border p-3 ${isSelected ? "border-primary-strong bg-primary-soft" : "border-border bg-surface"}`}
            >
              <Icon
                isInline
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                color={isSelected ? "primary-strong" : "muted"}
              />
              <Text className="flex-1">{reason}</Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
