import { View } from "react-native";

import { formatCount } from "@domain/common/text";

import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useRecentSos } from "@/hooks/neighbors/useSos";
import { useNow } from "@/hooks/useNow";
import { formatDay } from "@/utils/timeLabels";

import { useAppNavigation } from "../navigation/stack";

export function PastSosList() {
  const navigation = useAppNavigation();
  const now = useNow();
  const { data: requests = [] } = useRecentSos();
  if (requests.length === 0) return null;

  return (
    <Section title="Your recent SOS">
      <View>
        {requests.map(({ id, title, createdAt, replyCount }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={`${formatDay(createdAt, now)} · ${formatCount(replyCount, "reply", "replies")}`}
            leading={<IconCircle icon="megaphone-outline" tone="neutral" />}
            onPress={() => navigation.push("Sos", { sosId: id })}
          />
        ))}
      </View>
    </Section>
  );
}
