import { Path, Rect } from "react-native-svg";

import { ART_COLORS } from "../artColors";
import { WRENCH_PATH } from "../logoGeometry";
import { Stroke, Transform, type TransformProps } from "./primitives";

export function Wrench({ color, ...transform }: TransformProps & { color: string }) {
  return (
    <Transform {...transform}>
      <Path d={WRENCH_PATH} fill={color} />
    </Transform>
  );
}

export function Hammer(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Rect x={-4} y={-26} width={8} height={50} fill={ART_COLORS.orangeLight} />
      <Rect x={-6} y={4} width={12} height={32} rx={5} fill={ART_COLORS.orange} />
      <Path d="M-15-33H6q17 1 21 18-10-7-20-6v4H-7v-5h-8Z" fill={ART_COLORS.sageDark} />
      <Rect x={-23} y={-36} width={10} height={17} rx={3} fill={ART_COLORS.sage} />
    </Transform>
  );
}

export function Drill(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Stroke d="M36-20h16" color={ART_COLORS.sage} width={3} />
      <Path d="M24-28h11l5 5v6l-5 5H24ZM4-10h9v6q-2 4-9 3Z" fill={ART_COLORS.sageDark} />
      <Path d="M-6-12H9L4 18h-15Z" fill={ART_COLORS.orangeDark} />
      <Rect x={-18} y={-32} width={45} height={23} rx={9} fill={ART_COLORS.orange} />
      <Stroke d="M-9-24H3M-9-18H-1" color={ART_COLORS.white} width={2.5} />
      <Rect x={-16} y={15} width={32} height={12} rx={4} fill={ART_COLORS.sageDark} />
    </Transform>
  );
}

export function Toolbox(transform: TransformProps) {
  return (
    <Transform {...transform}>
      <Stroke d="M-14-46v-7q0-5 5-5H9q5 0 5 5v7" color={ART_COLORS.sageDark} width={5} />
      <Rect x={-38} y={-40} width={76} height={40} rx={6} fill={ART_COLORS.orangeDark} />
      <Rect x={-41} y={-47} width={82} height={21} rx={6} fill={ART_COLORS.orange} />
      <Stroke d="M-20-30v9M20-30v9" color={ART_COLORS.white} width={6} />
    </Transform>
  );
}
