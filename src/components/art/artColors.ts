import { THEME_COLORS } from "@/constants/theme";

const { light } = THEME_COLORS;

/** Fills of drawn objects. They are the same in both themes; only the backdrop changes. */
export const ART_COLORS = {
  white: light.surface,
  sageLight: light.border,
  sage: "#A7BEB4",
  sageDark: light.muted,
  ink: light.foreground,
  green: light.primary,
  greenMedium: "#2FAE63",
  greenDark: light["primary-strong"],
  orangeLight: "#FFC27A",
  orange: light.accent,
  orangeDark: "#D9701A",
  skinLight: "#F3C09B",
  skinDark: "#B4774D",
  hair: "#61402C",
};
