import { Circle, Path } from "react-native-svg";

import type { ToolCategory } from "@domain/tools/tool";

import { ART_COLORS } from "../artColors";
import { CATEGORY_ICON_PATHS } from "../categoryIconPaths";
import { Stroke, Transform, type TransformProps } from "./primitives";

const BADGES = {
  check: { path: "M-9 1l6 6L9-6", color: ART_COLORS.green },
  plus: { path: "M-9 0H9M0-9V9", color: ART_COLORS.green },
  alert: { path: "M0-10V2M0 10v.1", color: ART_COLORS.orange },
};

type ColoredShapeProps = TransformProps & { color: string };

export function Badge({ symbol, ...transform }: TransformProps & { symbol: keyof typeof BADGES }) {
  return (
    <Transform {...transform}>
      <Circle r={21} fill={BADGES[symbol].color} stroke={ART_COLORS.white} strokeWidth={4} />
      <Stroke d={BADGES[symbol].path} color={ART_COLORS.ink} width={4.5} />
    </Transform>
  );
}

export function Star({ color, ...transform }: ColoredShapeProps) {
  return (
    <Transform {...transform}>
      <Path
        d="M0-16l5 10 11 2-8 8 2 11-10-5-10 5 2-11-8-8 11-2Z"
        fill={color}
        stroke={color}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Transform>
  );
}

export function Sparkle(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Path d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10Z" fill={ART_COLORS.orange} />
    </Transform>
  );
}

export function Pin({
  category,
  color,
  ...transform
}: ColoredShapeProps & { category: ToolCategory }) {
  return (
    <Transform {...transform}>
      <Path d="M0 0C-8-9-22-19-22-34a22 22 0 0 1 44 0C22-19 8-9 0 0Z" fill={color} />
      <Circle cy={-34} r={17} fill={ART_COLORS.white} />
      <Transform x={-12} y={-46}>
        <Stroke d={CATEGORY_ICON_PATHS[category]} color={ART_COLORS.ink} width={1.6} />
      </Transform>
    </Transform>
  );
}

/** A white shape, outlined so that it stays visible on the light backdrop. */
export function Panel({ d }: { d: string }) {
  return (
    <Path
      d={d}
      fill={ART_COLORS.white}
      stroke={ART_COLORS.sageLight}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}
