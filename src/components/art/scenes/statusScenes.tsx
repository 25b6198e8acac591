import { Circle, Path } from "react-native-svg";

import { ART_COLORS } from "../artColors";
import { Stroke, Transform } from "../shapes/primitives";
import { Bush, Fence, Plant } from "../shapes/scenery";
import { Badge, Panel, Sparkle } from "../shapes/symbols";
import { Hammer } from "../shapes/tools";

export function NoticesScene() {
  return (
    <>
      <Transform x={150} y={118} angle={8}>
        <Circle cy={56} r={17} fill={ART_COLORS.sageDark} />
        <Stroke d="M0-70v10" color={ART_COLORS.orangeDark} width={16} />
        <Path d="M-60 46q14-18 14-60a46 48 0 0 1 92 0q0 42 14 60Z" fill={ART_COLORS.orange} />
        <Stroke d="M-60 48H60" color={ART_COLORS.orangeDark} width={14} />
        <Stroke d="M-30-10q0-28 20-35" color={ART_COLORS.orangeLight} width={7} />
      </Transform>
      <Badge x={200} y={74} symbol="check" />
      <Bush x={56} y={212} scale={0.8} />
      <Plant x={244} y={212} scale={0.9} />
    </>
  );
}

export function OfflineScene() {
  return (
    <>
      <Fence x={80} y={212} scale={0.6} picketCount={11} />
      <Panel d="M94 156a35 35 0 0 1-2-70 55 55 0 0 1 108-6 38 38 0 0 1 6 76Z" />
      <Stroke d="M112 96q36-30 72 0M126 114q22-18 44 0" color={ART_COLORS.sage} width={9} />
      <Circle cx={148} cy={132} r={8} fill={ART_COLORS.sage} />
      <Stroke d="M118 70l62 66" color={ART_COLORS.white} width={17} />
      <Stroke d="M118 70l62 66" color={ART_COLORS.orange} width={8} />
      <Bush x={66} y={212} scale={0.8} />
      <Plant x={240} y={212} scale={0.8} />
    </>
  );
}

export function ErrorScene() {
  return (
    <>
      <Fence x={46} y={212} scale={1.5} picketCount={2} />
      <Fence x={196} y={212} scale={1.5} picketCount={2} />
      <Fence x={120} y={203} scale={1.5} angle={22} picketCount={1} />
      <Hammer x={196} y={72} scale={1.15} angle={-40} />
      <Badge x={118} y={76} scale={1.25} symbol="alert" />
      <Bush x={44} y={212} scale={0.7} />
      <Plant x={174} y={212} scale={0.65} />
    </>
  );
}

export function MailScene() {
  return (
    <>
      <Path d="M76 116l74-58 74 58v84H76Z" fill={ART_COLORS.greenDark} />
      <Panel d="M104 56h92q10 0 10 10v120H94V66q0-10 10-10Z" />
      <Stroke d="M114 80h46" color={ART_COLORS.sageLight} width={8} />
      <Stroke
        d="M113 108h.1M128 108h.1M143 108h.1M158 108h.1M173 108h.1M188 108h.1"
        color={ART_COLORS.orange}
        width={10}
      />
      <Path d="M76 116l74 50 74-50v84q0 12-12 12H88q-12 0-12-12Z" fill={ART_COLORS.greenMedium} />
      <Path d="M79 208l62-50q9-7 18 0l62 50q-3 4-9 4H88q-6 0-9-4Z" fill={ART_COLORS.green} />
      <Sparkle x={228} y={62} />
      <Plant x={52} y={212} scale={0.85} />
      <Bush x={250} y={212} scale={0.65} />
    </>
  );
}
