import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

interface BannerProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted note. `children`, such as buttons, go beneath the text. */
export function Banner({ tone = "info", icon, title, message, children }: BannerProps) {
  const { backgroundClass, color } = TONES[tone];
  const isAlert = tone === "danger";
  return (
    <View
      role={isAlert ? "alert" : undefined}
      className={`gap-2 rounded-2xl p-3.5 ${backgroundClass}`}
    >
      <View className="flex-row gap-2.5">
        <Icon
          isInline
          name={icon ?? (isAlert ? "alert-circle" : "information-circle")}
          size={20}
          color={color}
        />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}
