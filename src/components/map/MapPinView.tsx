import { Text, View } from "react-native";
import Svg, { Ellipse, Path } from "react-native-svg";

import { CategoryIcon } from "@/components/art/CategoryIcon";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { MapPinAppearance } from "@/types/adapters";

import { getPinLayout } from "./pinLayout";

const PIN_PATH = "M22 49C18 42.5 3 35 3 21a19 19 0 0 1 38 0c0 14-15 21.5-19 28Z";
const HOUSE_PATH = "M22 11 11.5 20.5H14V30h5.5v-6.5h5V30H30v-9.5h2.5Z";
const MAX_CLUSTER_COUNT = 99;

interface PinProps<Kind extends MapPinAppearance["kind"] = MapPinAppearance["kind"]> {
  pin: Extract<MapPinAppearance, { kind: Kind }>;
}

function PointPin({ pin }: PinProps<"tool" | "home">) {
  const colors = useThemeColors();
  const { width, height } = getPinLayout(pin);
  const isSelected = pin.kind === "tool" && pin.isSelected;
  const fillColor = isSelected ? colors.foreground : colors.primary;
  const iconColor = isSelected ? colors.background : colors["on-primary"];
  return (
    <>
      <Svg width={width} height={height} viewBox="0 0 44 52">
        <Ellipse cx={22} cy={49} rx={8} ry={2.5} fill={colors.scrim} opacity={0.2} />
        <Path
          d={PIN_PATH}
          fill={fillColor}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {pin.kind === "home" && <Path d={HOUSE_PATH} fill={iconColor} />}
      </Svg>
      {pin.kind === "tool" && (
        <View className="absolute inset-x-0 top-0 h-4/5 items-center justify-center">
          <CategoryIcon category={pin.category} size={width * 0.56} color={iconColor} />
        </View>
      )}
    </>
  );
}

function ClusterPin({ pin: { count, isSelected } }: PinProps<"cluster">) {
  return (
    <View className="flex-1 rounded-full bg-primary/40 p-1">
      <View
        className={`flex-1 items-center justify-center rounded-full border-2 border-surface ${isSelected ? "bg-foreground" : "bg-primary-strong"}`}
      >
        <Text allowFontScaling={false} className="font-heading text-sm text-background">
          {count > MAX_CLUSTER_COUNT ? `${MAX_CLUSTER_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

function PositionDot() {
  return (
    <View className="flex-1 items-center justify-center rounded-full bg-info/20">
      <View className="h-5 w-5 rounded-full border-[3px] border-surface bg-info" />
    </View>
  );
}

export function MapPinView({ pin }: PinProps) {
  const { width, height } = getPinLayout(pin);
  return (
    // Android sizes a marker's bitmap from its first native child, so this view must not collapse.
    <View collapsable={false} style={{ width, height }}>
      {(pin.kind === "tool" || pin.kind === "home") && <PointPin pin={pin} />}
      {pin.kind === "cluster" && <ClusterPin pin={pin} />}
      {pin.kind === "you" && <PositionDot />}
    </View>
  );
}
