import { Circle, Path, Rect } from "react-native-svg";

import { ART_COLORS } from "../artColors";
import { Neighbor } from "../shapes/Neighbor";
import { Stroke, Transform } from "../shapes/primitives";
import { Bush, Fence, House, Plant } from "../shapes/scenery";
import { Badge, Panel, Star } from "../shapes/symbols";
import { Wrench } from "../shapes/tools";

export function MessagesScene() {
  return (
    <>
      <Fence x={72} y={212} scale={0.72} picketCount={10} />
      <Path
        d="M78 40h72q20 0 20 20v30q0 20-20 20h-48l-24 20v-20q-20 0-20-20V60q0-20 20-20Z"
        fill={ART_COLORS.green}
      />
      <Wrench x={112} y={74} scale={1.6} angle={-14} color={ART_COLORS.ink} />
      <Panel d="M162 88h64q18 0 18 18v20q0 18-18 18v18l-22-18h-42q-18 0-18-18v-20q0-18 18-18Z" />
      <Stroke d="M172 116h.1M194 116h.1M216 116h.1" color={ART_COLORS.orange} width={13} />
      <Bush x={60} y={212} scale={0.8} />
      <Plant x={246} y={212} scale={0.75} />
    </>
  );
}

export function SosScene() {
  return (
    <>
      <House x={232} y={212} scale={0.7} roofColor={ART_COLORS.greenMedium} />
      <Fence x={58} y={212} scale={0.5} picketCount={13} />
      <Transform x={128} y={112} angle={-16}>
        <Stroke d="M-30 16l8 38" color={ART_COLORS.sageDark} width={16} />
        <Circle cx={50} r={15} fill={ART_COLORS.sageDark} />
        <Panel d="M-24-20Q16-22 46-48v96Q16 22-24 20Z" />
        <Rect x={-56} y={-23} width={42} height={46} rx={14} fill={ART_COLORS.orange} />
        <Stroke d="M47-48v96" color={ART_COLORS.orange} width={13} />
        <Stroke d="M78-28l16-12M84 0h20M78 28l16 12" color={ART_COLORS.green} width={7} />
      </Transform>
      <Bush x={52} y={212} scale={0.75} />
    </>
  );
}

export function InviteScene() {
  return (
    <>
      <Neighbor x={80} y={212} character="lender" pose="waving" />
      <Neighbor x={220} y={212} scale={0.96} character="borrower" pose="waving" isMirrored />
      <Fence x={43} y={212} picketCount={10} />
      <Badge x={150} y={46} symbol="plus" />
      <Bush x={40} y={212} scale={0.75} />
      <Plant x={262} y={212} scale={0.8} />
    </>
  );
}

export function ReviewsScene() {
  return (
    <>
      <Panel d="M82 126h136q14 0 14 14v38q0 14-14 14h-92l-22 18v-18H82q-14 0-14-14v-38q0-14 14-14Z" />
      <Circle cx={102} cy={159} r={18} fill={ART_COLORS.green} />
      <Stroke d="M96 154v1M108 154v1M94 163q8 8 16 0" color={ART_COLORS.ink} width={3} />
      <Stroke d="M136 150h74M136 168h46" color={ART_COLORS.sageLight} width={9} />
      <Star x={92} y={92} scale={1.2} angle={-14} color={ART_COLORS.orangeLight} />
      <Star x={150} y={74} scale={1.9} color={ART_COLORS.orange} />
      <Star x={208} y={92} scale={1.2} angle={14} color={ART_COLORS.orangeLight} />
      <Plant x={252} y={212} scale={0.85} />
      <Bush x={48} y={212} scale={0.65} />
    </>
  );
}
