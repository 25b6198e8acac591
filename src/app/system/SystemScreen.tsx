import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Wordmark } from "@/components/art/Wordmark";
import { Screen } from "@/components/ui/Screen";

/** The layout of a screen outside the navigator, where no header clears the status bar. */
export function SystemScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Screen contentClassName="justify-center gap-6 p-4">
        <View className="items-center">
          <Wordmark size="large" />
        </View>
        {children}
      </Screen>
    </View>
  );
}
