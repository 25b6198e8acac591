import { Rect } from "react-native-svg";

import { ART_COLORS } from "../artColors";
import { Neighbor } from "../shapes/Neighbor";
import { Stroke, Transform } from "../shapes/primitives";
import { Bush, Fence, House, Plant, Tree } from "../shapes/scenery";
import { Badge, Panel, Pin, Sparkle } from "../shapes/symbols";
import { Drill, Toolbox } from "../shapes/tools";

export function LendScene() {
  return (
    <>
      <Drill x={137} y={86} angle={-8} scale={0.95} />
      <Neighbor x={74} y={210} scale={1.08} character="lender" pose="raised" />
      <Fence x={30} y={212} scale={1.1} picketCount={7} />
      <Neighbor x={232} y={212} character="borrower" pose="raised" isMirrored />
      <Bush x={30} y={212} scale={0.8} />
      <Plant x={272} y={212} scale={0.7} />
      <Sparkle x={166} y={36} />
      <Sparkle x={188} y={46} scale={0.55} />
    </>
  );
}

export function DiscoverScene() {
  return (
    <>
      <Stroke d="M62 116Q84 62 150 62t90 54" color={ART_COLORS.sage} width={3} isDotted />
      <Tree x={98} y={212} scale={0.85} />
      <Tree x={206} y={212} scale={0.72} />
      <House x={56} y={212} scale={0.78} roofColor={ART_COLORS.sageDark} />
      <House x={246} y={212} scale={0.74} roofColor={ART_COLORS.sageDark} isMirrored />
      <House x={150} y={212} scale={1.2} roofColor={ART_COLORS.greenDark} />
      <Bush x={192} y={212} scale={0.5} />
      <Fence x={84} y={212} scale={0.32} picketCount={4} />
      <Pin x={56} y={148} category="ladder" color={ART_COLORS.green} />
      <Pin x={150} y={116} scale={1.55} category="power" color={ART_COLORS.orange} />
      <Pin x={246} y={150} category="garden" color={ART_COLORS.green} />
      <Sparkle x={206} y={46} scale={0.8} />
    </>
  );
}

export function HandoffScene() {
  return (
    <>
      <Fence x={62} y={212} scale={0.75} picketCount={11} />
      <Toolbox x={150} y={146} scale={0.85} />
      <Neighbor x={72} y={212} scale={1.05} character="lender" pose="extended" />
      <Neighbor x={226} y={212} character="borrower" pose="extended" isMirrored />
      <Transform x={148} y={50} angle={-6}>
        <Panel d="M-28-26h56v54h-56Z" />
        <Rect x={-22} y={-20} width={44} height={36} rx={2} fill={ART_COLORS.sageLight} />
        <Toolbox x={0} y={11} scale={0.42} />
      </Transform>
      <Badge x={180} y={68} scale={0.62} symbol="check" />
      <Sparkle x={106} y={36} scale={0.7} />
      <Plant x={32} y={212} scale={0.75} />
      <Bush x={268} y={212} scale={0.65} />
    </>
  );
}
