import { Circle, Path, Rect } from "react-native-svg";

import { ART_COLORS } from "../artColors";
import { Stroke } from "../shapes/primitives";
import { Bush, Fence, Plant, Tree } from "../shapes/scenery";
import { Badge, Panel, Pin, Sparkle } from "../shapes/symbols";
import { Hammer, Toolbox, Wrench } from "../shapes/tools";

export function NoToolsScene() {
  return (
    <>
      <Tree x={232} y={212} scale={1.25} />
      <Fence x={54} y={212} picketCount={8} />
      <Pin x={140} y={136} scale={1.8} category="other" color={ART_COLORS.orange} />
      <Bush x={54} y={212} scale={0.9} />
    </>
  );
}

export function GarageScene() {
  return (
    <>
      <Panel d="M72 212V100l78-50 78 50v112Z" />
      <Stroke d="M62 104l88-57 88 57" color={ART_COLORS.greenMedium} width={14} />
      <Circle cx={150} cy={88} r={10} fill={ART_COLORS.orangeLight} />
      <Rect x={92} y={114} width={116} height={98} fill={ART_COLORS.sageLight} />
      <Stroke d="M93 116h114M93 127h114" color={ART_COLORS.sage} width={9} />
      <Toolbox x={150} y={212} />
      <Bush x={56} y={212} scale={0.9} />
      <Plant x={248} y={212} scale={0.8} />
      <Badge x={218} y={144} symbol="plus" />
    </>
  );
}

export function RequestsScene() {
  return (
    <>
      <Panel d="M76 92h140v106q0 14-14 14H90q-14 0-14-14Z" />
      <Path d="M74.5 100V76q0-15 15-15h113q15 0 15 15v24Z" fill={ART_COLORS.green} />
      <Stroke d="M110 50v22M182 50v22" color={ART_COLORS.sageDark} width={9} />
      <Stroke
        d="M102 124h2M131 124h2M160 124h2M189 124h2M189 154h2M102 184h2M131 184h2M160 184h2"
        color={ART_COLORS.sageLight}
        width={14}
      />
      <Stroke d="M103 154h58" color={ART_COLORS.orangeLight} width={22} />
      <Stroke d="M103 154h.1M161 154h.1" color={ART_COLORS.orange} width={22} />
      <Hammer x={228} y={162} scale={1.4} angle={-12} />
      <Plant x={54} y={212} />
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <Fence x={56} y={212} scale={0.75} picketCount={7} />
      <Stroke d="M180 148l22 22" color={ART_COLORS.sageDark} width={13} />
      <Stroke d="M202 170l30 30" color={ART_COLORS.orange} width={22} />
      <Circle
        cx={140}
        cy={106}
        r={55}
        fill={ART_COLORS.white}
        stroke={ART_COLORS.greenMedium}
        strokeWidth={13}
      />
      <Wrench x={140} y={106} scale={1.8} angle={-45} color={ART_COLORS.sage} />
      <Bush x={50} y={212} scale={0.75} />
      <Sparkle x={218} y={60} />
    </>
  );
}
