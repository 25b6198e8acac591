import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { FONT_FAMILIES, THEME_COLORS, type ThemeColors } from "./src/constants/theme";

function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--color-${token}`, getRgbChannels(color)]),
  );
}

export default {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}", "./platform/**/*.tsx"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require("nativewind/preset") as Config],
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((token) => [
          token,
          `rgb(var(--color-${token}) / <alpha-value>)`,
        ]),
      ),
    },
    fontFamily: FONT_FAMILIES,
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ":root": createColorVariables(THEME_COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(THEME_COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
