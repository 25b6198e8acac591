import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** The row above a field. `children` go at its end. */
export function FieldLabel({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
      <Text variant="label" className="shrink grow">
        {label}
      </Text>
      {children}
    </View>
  );
}
