import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "neutral", icon }: PillProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-[3px] ${backgroundClass}`}
    >
      {icon && <Icon isInline name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
