import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 22, color = "foreground" }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
