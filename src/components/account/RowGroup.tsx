import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** A panel around `ListRow`s or `ToggleRow`s, which bring their own vertical padding. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View className="rounded-2xl border border-border bg-surface px-3 py-1.5">{children}</View>
  );
}
