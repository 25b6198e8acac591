import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { THEME_COLORS } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === THEME_COLORS.dark,
      colors: {
        primary: colors["primary-strong"],
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors],
  );
}
