import { View } from "react-native";

import { Text } from "./Text";

/** One figure or fact. Tiles in a `flex-row` share its width. */
export function StatTile({ value, label }: { value: string | number; label: string }) {
  return (
    <View accessible className="flex-1 items-center rounded-2xl bg-subtle px-1 py-3">
      <Text variant={typeof value === "number" ? "bar" : "bodyStrong"} className="text-center">
        {value}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
