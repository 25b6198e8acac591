import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HEADER_HEIGHT } from "@/constants/theme";
import { useAuthState } from "@/hooks/useCurrentMember";

import { ConnectionBanner } from "./ConnectionBanner";

/** The bar below the status bar that every header fills, and the connection banner beneath it. */
export function HeaderFrame({ className, children }: PropsWithChildren<{ className: string }>) {
  const insets = useSafeAreaInsets();
  const { status } = useAuthState();
  return (
    <View className="bg-background" style={{ paddingTop: insets.top }}>
      <View className={`flex-row items-center ${className}`} style={{ minHeight: HEADER_HEIGHT }}>
        {children}
      </View>
      {status === "active" && <ConnectionBanner />}
    </View>
  );
}
