import { Text, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { ART_COLORS } from "./artColors";
import { LOGO, WRENCH_PATH } from "./logoGeometry";

const SIZES = {
  small: { markSize: 32, textClassName: "text-xl" },
  large: { markSize: 48, textClassName: "text-3xl leading-10" },
};

interface WordmarkProps {
  size?: keyof typeof SIZES;
}

export function Wordmark({ size = "small" }: WordmarkProps) {
  const { markSize, textClassName } = SIZES[size];

  return (
    <View className="flex-row items-center gap-2">
      <View aria-hidden>
        <Svg width={markSize} height={markSize} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
          <Rect
            width={LOGO.size}
            height={LOGO.size}
            rx={LOGO.cornerRadius}
            fill={ART_COLORS.green}
          />
          <Path d={LOGO.railPath} fill={ART_COLORS.greenDark} />
          <Path d={LOGO.picketsPath} fill={ART_COLORS.white} />
          <Path d={WRENCH_PATH} transform={LOGO.wrenchTransform} fill={ART_COLORS.ink} />
        </Svg>
      </View>
      <Text allowFontScaling={false} className={`font-display text-foreground ${textClassName}`}>
        Overfence
      </Text>
    </View>
  );
}
