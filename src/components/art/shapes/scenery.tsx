import { range } from "es-toolkit";
import { Circle, Path, Rect } from "react-native-svg";

import { useThemeColors } from "@/hooks/useThemeColors";

import { ART_COLORS } from "../artColors";
import { Stroke, Transform, type TransformProps } from "./primitives";

const PICKET_SPACING = 22;

/** The sky and ground behind every scene. Objects stand on y = 212. */
export function Backdrop() {
  const colors = useThemeColors();

  return (
    <>
      <Path
        d="M34 212C2 168 8 98 52 52 94 8 176 0 230 34c62 40 76 124 36 178Z"
        fill={colors["primary-soft"]}
      />
      <Path
        d="M48 84a8 8 0 0 1 2-16 13 13 0 0 1 25-3 10 10 0 0 1 3 19ZM232 112a6 6 0 0 1 2-12 10 10 0 0 1 19-2 7 7 0 0 1 3 14Z"
        fill={colors.primary}
        opacity={0.16}
      />
      <Stroke
        d="M22 214h256M6 214h5M289 214h5M84 228h86M184 228h28"
        color={colors.border}
        width={5}
      />
    </>
  );
}

export function Fence({ picketCount, ...transform }: TransformProps & { picketCount: number }) {
  const railLength = picketCount * PICKET_SPACING - 2;

  return (
    <Transform {...transform}>
      <Stroke d={`M-2-42h${railLength}M-2-16h${railLength}`} color={ART_COLORS.sage} width={6} />
      {range(picketCount).map((index) => (
        <Path
          key={index}
          d={`M${index * PICKET_SPACING} 0v-54l8-10 8 10V0Z`}
          fill={ART_COLORS.white}
          stroke={ART_COLORS.sageLight}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Transform>
  );
}

export function Bush(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Path
        d="M-24 0a14 14 0 0 1 4-26 19 19 0 0 1 37-3A16 16 0 0 1 24 0Z"
        fill={ART_COLORS.greenMedium}
      />
      <Path d="M-8 0a10 10 0 0 1 4-17 13 13 0 0 1 25 1A9 9 0 0 1 28 0Z" fill={ART_COLORS.green} />
    </Transform>
  );
}

export function Plant(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Path d="M0 0C-12-16-10-34 0-46 10-34 12-16 0 0Z" fill={ART_COLORS.greenMedium} />
      <Path
        d="M0 0C-14-2-22-14-22-28-8-24 0-14 0 0 0-12 8-21 21-23 21-10 13-1 0 0Z"
        fill={ART_COLORS.green}
      />
    </Transform>
  );
}

export function Tree(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Path
        d="M-14-30a21 21 0 0 1-10-37 24 26 0 1 1 48 0 21 21 0 0 1-10 37Z"
        fill={ART_COLORS.green}
      />
      <Path d="M24-67a21 21 0 0 1-10 37h-28q34-6 38-37Z" fill={ART_COLORS.greenMedium} />
      <Stroke d="M0-2v-62M0-38l-11-11M0-48l9-9" color={ART_COLORS.greenDark} width={4} />
    </Transform>
  );
}

export function House({ roofColor, ...transform }: TransformProps & { roofColor: string }) {
  return (
    <Transform {...transform}>
      <Rect x={14} y={-78} width={10} height={20} rx={2} fill={ART_COLORS.sage} />
      <Path
        d="M-32 0v-44h64V0Z"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.sageLight}
        strokeWidth={2}
      />
      <Path
        d="M-37-44l13-24h48l13 24Z"
        fill={roofColor}
        stroke={roofColor}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M-22 0v-23a8 8 0 0 1 16 0V0Z" fill={ART_COLORS.greenDark} />
      <Circle cx={-10} cy={-14} r={1.4} fill={ART_COLORS.white} />
      <Rect x={4} y={-31} width={19} height={17} rx={2} fill={ART_COLORS.orangeLight} />
      <Stroke d="M13.5-31v17M4-22.5h19" color={ART_COLORS.white} width={2} />
    </Transform>
  );
}
