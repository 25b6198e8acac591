import { useRoute } from "@react-navigation/native";
import { View } from "react-native";

import { formatCount } from "@domain/common/text";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TONES } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/Touchable";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutboxState } from "@/hooks/useOutbox";

import { useAppNavigation } from "./stack";

function getBannerText(itemCount: number, rejectedCount: number): string {
  if (rejectedCount > 0) return `${formatCount(rejectedCount, "item")} couldn't be sent`;
  if (itemCount > 0) return `Offline · ${formatCount(itemCount, "item")} to send`;
  return "Offline · showing what's saved on this phone";
}

/** A quiet strip that shows while the phone is offline or an outbox item was rejected. */
export function ConnectionBanner() {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const items = useOutboxState("items");
  const rejectedCount = items.filter((item) => item.rejection !== null).length;
  if (isOnline && rejectedCount === 0) return null;

  const { backgroundClass, color } = rejectedCount > 0 ? TONES.danger : TONES.neutral;
  const className = `flex-row items-center justify-center gap-2 px-2 py-1.5 ${backgroundClass}`;
  const content = (
    <>
      <Icon
        name={rejectedCount > 0 ? "alert-circle" : "cloud-offline-outline"}
        size={16}
        color={color}
      />
      <Text variant="captionStrong" color={color} aria-live="polite" className="shrink">
        {getBannerText(items.length, rejectedCount)}
      </Text>
    </>
  );

  if (items.length === 0 || route.name === "Outbox") {
    return <View className={className}>{content}</View>;
  }
  return (
    <Touchable onPress={() => navigation.navigate("Outbox")} className={className}>
      {content}
      <Icon name="chevron-forward" size={14} color={color} />
    </Touchable>
  );
}
