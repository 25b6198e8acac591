import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";

import { ART_COLORS } from "../art/artColors";

/** The light margin that scanners need, in the dark theme too. */
const QUIET_ZONE_MODULES = 4;

export function QrCode({ content, size }: { content: string; size: number }) {
  const modules = [...toQR(content)];
  const columnCount = Math.sqrt(modules.length);
  const viewBoxSize = columnCount + 2 * QUIET_ZONE_MODULES;
  const squares = modules.map((isDark, index) => {
    const x = QUIET_ZONE_MODULES + (index % columnCount);
    const y = QUIET_ZONE_MODULES + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : "";
  });

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Rect width={viewBoxSize} height={viewBoxSize} fill={ART_COLORS.white} />
      <Path d={squares.join("")} fill={ART_COLORS.ink} />
    </Svg>
  );
}
