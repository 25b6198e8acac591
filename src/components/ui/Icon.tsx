import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

import { COMPACT_MAX_FONT_SCALE } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Scales the icon with the text beside it. */
  isInline?: boolean;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 22, color = "foreground", isInline = false }: IconProps) {
  const colors = useThemeColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    />
  );
}
