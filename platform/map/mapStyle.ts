import type { MapStyleElement } from "react-native-maps";

import type { ThemeColors } from "@/constants/theme";

/** A Google map style in the theme's `colors`, without the icons that compete with tool pins. */
export function createMapStyle(colors: ThemeColors): MapStyleElement[] {
  const hidden = [{ visibility: "off" }];
  const colorFeature = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: "geometry",
    stylers: [{ color }],
  });
  return [
    colorFeature("all", colors.subtle),
    colorFeature("road", colors.border),
    colorFeature("poi.park", colors["primary-soft"]),
    colorFeature("water", colors["info-soft"]),
    { elementType: "labels.text.fill", stylers: [{ color: colors.muted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.subtle }] },
    { elementType: "labels.icon", stylers: hidden },
    { featureType: "poi.business", stylers: hidden },
  ];
}
