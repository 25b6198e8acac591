import { useColorScheme } from "react-native";

import { THEME_COLORS, type ThemeColors } from "@/constants/theme";

export function useThemeColors(): ThemeColors {
  return useColorScheme() === "dark" ? THEME_COLORS.dark : THEME_COLORS.light;
}
