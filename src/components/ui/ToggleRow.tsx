import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ToggleRowProps {
  role: "switch" | "checkbox";
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A switch or checkbox whose whole row is the target. */
export function ToggleRow({ role, label, description, isChecked, onChange }: ToggleRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3 py-2"
    >
      {role === "checkbox" && (
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? "primary-strong" : "outline"}
        />
      )}
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </View>
      {role === "switch" && (
        <View
          className={`h-8 w-[52px] justify-center rounded-full ${isChecked ? "items-end bg-primary-strong px-1" : "border-2 border-outline bg-subtle px-1.5"}`}
        >
          {isChecked ? (
            <View className="size-6 items-center justify-center rounded-full bg-background">
              <Icon name="checkmark" size={16} color="primary-strong" />
            </View>
          ) : (
            <View className="size-4 rounded-full bg-outline" />
          )}
        </View>
      )}
    </Touchable>
  );
}
