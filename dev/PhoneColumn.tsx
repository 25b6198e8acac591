import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** Limits the app to a phone's width in a wide browser window. */
export function PhoneColumn({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 items-center bg-border">
      <View className="w-full max-w-[430px] flex-1 overflow-hidden bg-background">{children}</View>
    </View>
  );
}
