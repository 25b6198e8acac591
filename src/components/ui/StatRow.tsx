import { View } from "react-native";

import { Text } from "./Text";

/** Figures or facts side by side. Each is as wide as its text, so a large font breaks no word. */
export function StatRow({ stats }: { stats: { value: string | number; label: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-2 rounded-2xl bg-subtle px-1 py-3">
      {stats.map(({ value, label }) => (
        <View key={label} accessible className="min-w-20 shrink grow">
          <Text variant={typeof value === "number" ? "bar" : "bodyStrong"} className="text-center">
            {value}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
