import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { TONES, type Tone } from "./tones";

export function IconCircle({ icon, tone = "success" }: { icon: IconName; tone?: Tone }) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`size-10 items-center justify-center rounded-full ${backgroundClass}`}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}
