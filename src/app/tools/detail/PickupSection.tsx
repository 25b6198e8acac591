import { formatDistance, getDistanceKm } from "@domain/common/geo";
import { getHomePoint } from "@domain/members/account";
import { getPickupPoint, type Tool } from "@domain/tools/tool";

import { PickupMap } from "@/components/tools/PickupMap";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/hooks/useAdapters";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { usePreferences } from "@/hooks/usePreferences";

export function PickupSection({ tool }: { tool: Tool }) {
  const { MapView } = useAdapters();
  const { account } = useCurrentMember();
  const { distanceUnit } = usePreferences().preferences;
  const point = getPickupPoint(tool);
  const distance = formatDistance(getDistanceKm(getHomePoint(account), point), distanceUnit);

  return (
    <Section title="Pickup point">
      <PickupMap MapView={MapView} point={point} category={tool.category} />
      <Text variant="small" color="muted">
        {distance} from your home · Zip code {tool.zip}
      </Text>
    </Section>
  );
}
