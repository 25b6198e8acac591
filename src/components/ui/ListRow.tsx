import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text, type TextColor } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 py-2";

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  /** An `IconCircle`, `Avatar` or `Photo`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, titleColor, subtitle, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text color={titleColor}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
