import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon } from "../ui/Icon";
import { Photo } from "../ui/Photo";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const ROW_CLASSES = "flex-row items-center gap-3";
/** Scales like a heading, so that a long word still fits beside the photo. */
const NAME_MAX_FONT_SCALE = 1.75;

interface ToolSummaryProps extends PropsWithChildren {
  name: string;
  photoUrl: string;
  onPress?: () => void;
}

/** A tool's photo beside its name. `children` are the lines beneath the name. */
export function ToolSummary({ name, photoUrl, onPress, children }: ToolSummaryProps) {
  const content = (
    <>
      <Photo url={photoUrl} className="size-20 self-start rounded-xl" />
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={NAME_MAX_FONT_SCALE}>
          {name}
        </Text>
        {children}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
