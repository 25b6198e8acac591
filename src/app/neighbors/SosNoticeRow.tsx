import { View } from "react-native";

import { formatDistance } from "@domain/common/geo";
import type { SosNotice } from "@domain/sos/sos";
import { formatTimeLeft } from "@domain/sos/timeLeft";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useOpenNotice } from "@/hooks/notices/useNotices";
import { usePreferences } from "@/hooks/usePreferences";

/** A neighbor's open request in brief. */
export function SosNoticeRow({ notice, now }: { notice: SosNotice; now: Date }) {
  const openNotice = useOpenNotice();
  const { distanceUnit } = usePreferences().preferences;
  const { title, distanceKm, expiresAt } = notice.sos;
  return (
    <Touchable
      onPress={() => openNotice(notice)}
      className="flex-row items-center gap-3 rounded-2xl border border-accent bg-surface px-3 py-2.5"
    >
      <View className="size-10 items-center justify-center rounded-full bg-accent">
        <Icon name="megaphone" size={20} color="on-primary" />
      </View>
      <View className="flex-1">
        <Text variant="captionStrong" color="warning" numberOfLines={1}>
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
