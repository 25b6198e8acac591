import { Circle, Path } from "react-native-svg";

import { ART_COLORS } from "../artColors";
import { Stroke, Transform, type TransformProps } from "./primitives";

const CHARACTERS = {
  lender: {
    skin: ART_COLORS.skinDark,
    shirt: ART_COLORS.green,
    sleeve: ART_COLORS.greenMedium,
    hairPath: "M-13-124c-12-20 4-30 16-28 10 0 16 6 14 12q-12 3-20-1l-3 11Z",
  },
  borrower: {
    skin: ART_COLORS.skinLight,
    shirt: ART_COLORS.orangeLight,
    sleeve: ART_COLORS.orange,
    hairPath:
      "M18-135q-10 0-16-7-1 10-8 12l-4 12q-8-5-7-17c-3 8 0 20-14 24 4-12-5-34 10-35q4 0 6 2c9-13 33-9 33 9Z",
  },
};

const ARM_PATHS = {
  raised: { sleeve: "M4-100l20 6", forearm: "M24-94q16 0 32-20" },
  extended: { sleeve: "M2-100l12 18", forearm: "M14-82q10 10 32 8" },
  waving: { sleeve: "M6-101l19-4", forearm: "M25-105q12-6 14-30" },
};

interface NeighborProps extends TransformProps {
  character: keyof typeof CHARACTERS;
  pose: keyof typeof ARM_PATHS;
}

/** A person facing right, 152 units tall, with the origin between the feet. */
export function Neighbor({ character, pose, ...transform }: NeighborProps) {
  const { skin, shirt, sleeve, hairPath } = CHARACTERS[character];

  return (
    <Transform {...transform}>
      <Stroke d="M-21-84q-5 10-3 24" color={skin} width={9} />
      <Stroke d="M-12-101l-8 16" color={sleeve} width={13} />
      <Path d="M-17-62h34L15-6H3L0-42-6-6h-12Z" fill={ART_COLORS.sageDark} />
      <Stroke d="M-15-4h10M6-4h13" color={ART_COLORS.sage} width={8} />
      <Path d="M-19-58l1-38q1-15 18-15t18 15l1 38q-19 5-38 0Z" fill={shirt} />
      <Stroke d="M0-120v10" color={skin} width={10} />
      <Circle cx={2} cy={-131} r={16} fill={skin} />
      <Path d={hairPath} fill={ART_COLORS.hair} />
      <Circle cx={-7} cy={-128} r={3.5} fill={skin} />
      <Stroke d="M4-132v1M13-132v1" color={ART_COLORS.ink} width={2.6} />
      <Path d="M3-125h10a5 5 0 0 1-10 0Z" fill={ART_COLORS.white} />
      <Stroke d={ARM_PATHS[pose].forearm} color={skin} width={9} />
      <Stroke d={ARM_PATHS[pose].sleeve} color={sleeve} width={13} />
    </Transform>
  );
}
