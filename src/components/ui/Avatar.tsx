import { sumBy } from "es-toolkit";
import { View } from "react-native";

import { Text } from "./Text";
import { TONES } from "./tones";

const SIZES = {
  small: { classes: "size-9", variant: "captionStrong" },
  medium: { classes: "size-12", variant: "bodyStrong" },
  large: { classes: "size-20", variant: "title" },
} as const;

const AVATAR_TONES = [TONES.success, TONES.warning, TONES.info];

function getInitials(name: string): string {
  const initials = name.split(" ", 2).map((word) => [...word][0]);
  return initials.join("").toUpperCase();
}

export function Avatar({ name, size = "medium" }: { name: string; size?: keyof typeof SIZES }) {
  const { classes, variant } = SIZES[size];
  const nameHash = sumBy([...name], (character) => character.charCodeAt(0));
  const { backgroundClass, color } = AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? TONES.success;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${classes} ${backgroundClass}`}
    >
      <Text variant={variant} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
