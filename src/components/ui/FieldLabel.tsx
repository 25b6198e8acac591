import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** The row above a field. `children` go at its end. */
export function FieldLabel({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="min-h-6 flex-row items-center justify-between gap-2">
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      {children}
    </View>
  );
}
