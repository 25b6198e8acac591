import LottieView from "lottie-react-native";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import handoffComplete from "@/assets/animations/handoffComplete.json";
import toolListed from "@/assets/animations/toolListed.json";

const ANIMATIONS = { toolListed, handoffComplete };

interface CelebrationProps {
  name: keyof typeof ANIMATIONS;
  size: number;
}

/** Each animation starts and ends on the full drawing, so its first frame is also its still. */
export function Celebration({ name, size }: CelebrationProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <LottieView
        source={ANIMATIONS[name]}
        autoPlay={!isMotionReduced}
        loop={false}
        style={{ flex: 1 }}
      />
    </View>
  );
}
