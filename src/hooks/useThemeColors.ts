import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { THEME_COLORS, type ThemeColors } from "@/constants/theme";

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getThemeColors(): ThemeColors {
  return Appearance.getColorScheme() === "dark" ? THEME_COLORS.dark : THEME_COLORS.light;
}

export function useThemeColors(): ThemeColors {
  return useSyncExternalStore(subscribeToAppearance, getThemeColors);
}
