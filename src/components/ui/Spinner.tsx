import { ActivityIndicator } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

export function Spinner({ color = "primary-strong" }: { color?: ColorToken }) {
  return <ActivityIndicator aria-label="Loading" color={useThemeColors()[color]} />;
}
