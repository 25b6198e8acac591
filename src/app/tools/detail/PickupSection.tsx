import { formatDistance, getDistanceKm } from "@domain/common/geo";
import { getPickupPoint, type Tool } from "@domain/tools/tool";

import { ORIGIN_LABELS } from "@/components/discovery/originLabels";
import { PickupMap } from "@/components/tools/PickupMap";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { useAdapters } from "@/hooks/useAdapters";
import { usePreferences } from "@/hooks/usePreferences";

export function PickupSection({ tool }: { tool: Tool }) {
  const { MapView } = useAdapters();
  const { origin } = useOrigin();
  const { distanceUnit } = usePreferences().preferences;
  const point = getPickupPoint(tool);
  const distance = formatDistance(getDistanceKm(origin.point, point), distanceUnit);

  return (
    <Section title="Pickup point">
      <PickupMap MapView={MapView} point={point} category={tool.category} />
      <Text variant="small" color="muted">
        {distance} from {ORIGIN_LABELS[origin.kind]} · Zip code {tool.zip}
      </Text>
    </Section>
  );
}
