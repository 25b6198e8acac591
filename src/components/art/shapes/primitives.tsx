import type { PropsWithChildren } from "react";
import { G, Path } from "react-native-svg";

export interface TransformProps {
  x: number;
  y: number;
  scale?: number;
  angle?: number;
  isMirrored?: boolean;
}

/** Moves the origin of `children` to (`x`, `y`), then rotates and scales them around it. */
export function Transform({
  x,
  y,
  scale = 1,
  angle = 0,
  isMirrored = false,
  children,
}: PropsWithChildren<TransformProps>) {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}>{children}</G>
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  isDotted?: boolean;
}

export function Stroke({ d, color, width, isDotted = false }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? `1 ${width * 2.2}` : undefined}
    />
  );
}
