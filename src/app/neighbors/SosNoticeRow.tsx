import { View } from "react-native";

import { formatDistance } from "@domain/common/geo";
import type { SosNotice } from "@domain/sos/sos";
import { formatTimeLeft } from "@domain/sos/timeLeft";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePreferences } from "@/hooks/usePreferences";

import { useAppNavigation } from "../navigation/stack";

/** A neighbor's open request in brief. */
export function SosNoticeRow({ notice, now }: { notice: SosNotice; now: Date }) {
  const navigation = useAppNavigation();
  const { distanceUnit } = usePreferences().preferences;
  const { id: sosId, title, distanceKm, expiresAt } = notice.sos;
  return (
    <Touchable
      onPress={() => navigation.push("Sos", { sosId })}
      className="flex-row items-center gap-3 rounded-2xl border border-accent bg-surface px-3 py-2.5"
    >
      <View className="size-10 items-center justify-center rounded-full bg-accent">
        <Icon name="megaphone" size={20} color="on-primary" />
      </View>
      <View className="flex-1">
        <Text variant="captionStrong" color="warning" numberOfLines={2}>
          {notice.title}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          About {formatDistance(distanceKm, distanceUnit)} · {formatTimeLeft(expiresAt, now)} left
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
