import { Appearance } from "react-native";
import { create } from "zustand";

import { THEME_COLORS, type ThemeColors } from "@/constants/theme";

/** One listener serves every icon, so that they all change theme in the same render. */
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useThemeColors(): ThemeColors {
  return useAppearance().colorScheme === "dark" ? THEME_COLORS.dark : THEME_COLORS.light;
}
