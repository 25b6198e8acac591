/** Design tokens. Tailwind reads them as CSS variables; code reads them with `useThemeColors`. */
const lightColors = {
  background: "#FFFFFF",
  surface: "#FFFFFF",
  subtle: "#F1F6F3",
  raised: "#FFFFFF",
  border: "#CFE0D9",
  outline: "#6C9082",
  foreground: "#10291B",
  muted: "#56705F",
  primary: "#4BD07F",
  "on-primary": "#10291B",
  "primary-strong": "#157A43",
  "primary-soft": "#E3F8EB",
  accent: "#F5922F",
  warning: "#7A5200",
  "warning-soft": "#FFF4CF",
  danger: "#B42323",
  "on-danger": "#FFFFFF",
  "danger-soft": "#FDEBEA",
  info: "#1B5A9E",
  "info-soft": "#E6F0FC",
  scrim: "#08140D",
  "on-scrim": "#FFFFFF",
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  background: "#0D1712",
  surface: "#15221B",
  subtle: "#1D2E25",
  raised: "#365042",
  border: "#2E4438",
  outline: "#6C9082",
  foreground: "#EAF4EE",
  muted: "#A7BEB4",
  primary: "#4BD07F",
  "on-primary": "#10291B",
  "primary-strong": "#6FE09C",
  "primary-soft": "#173A26",
  accent: "#F9A84F",
  warning: "#F7D277",
  "warning-soft": "#3A2F10",
  danger: "#FF9A93",
  "on-danger": "#3B0A08",
  "danger-soft": "#40191A",
  info: "#9CC7FA",
  "info-soft": "#162D47",
  scrim: "#030805",
  "on-scrim": "#FFFFFF",
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };

export const FONT_FAMILIES = {
  body: "Poppins_400Regular",
  label: "Poppins_500Medium",
  heading: "Poppins_600SemiBold",
  display: "Poppins_700Bold",
};

/** The space between content and the edge of the screen: Tailwind's `p-4`. */
export const GUTTER = 16;
export const HEADER_HEIGHT = 56;
