import { range } from "es-toolkit";
import { View, type ViewStyle } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

const PULSE_ANIMATION: CSSAnimationProperties<ViewStyle> = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

function TextLines() {
  return (
    <View className="grow gap-2">
      <View className="h-4 w-3/4 rounded-full bg-subtle" />
      <View className="h-3 w-1/2 rounded-full bg-subtle" />
    </View>
  );
}

const LAYOUTS = {
  rows: range(5).map((rowIndex) => (
    <View key={rowIndex} className="flex-row items-center gap-3">
      <View className="size-16 rounded-2xl bg-subtle" />
      <TextLines />
    </View>
  )),
  grid: range(3).map((rowIndex) => (
    <View key={rowIndex} className="flex-row gap-3">
      {range(2).map((columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-3">
          <View className="h-40 rounded-2xl bg-subtle" />
          <TextLines />
        </View>
      ))}
    </View>
  )),
  detail: (
    <>
      <View className="h-56 rounded-2xl bg-subtle" />
      <TextLines />
      <View className="h-20 rounded-2xl bg-subtle" />
      <TextLines />
    </>
  ),
};

export type SkeletonLayout = keyof typeof LAYOUTS;

export function Skeleton({ layout = "rows" }: { layout?: SkeletonLayout }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      <View accessible role="progressbar" aria-label="Loading" className="gap-4 py-2">
        {LAYOUTS[layout]}
      </View>
    </Animated.View>
  );
}
