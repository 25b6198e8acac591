import { Avatar } from "../ui/Avatar";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function ChatTitle({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <Touchable
      accessibilityHint="Opens their profile"
      onPress={onPress}
      className="shrink flex-row items-center gap-2"
    >
      <Avatar name={name} size="small" />
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
        {name}
      </Text>
    </Touchable>
  );
}
