import { getPickupPoint, type Tool } from "@domain/tools/tool";

import { ORIGIN_LABELS } from "@/components/discovery/originLabels";
import { PickupMap } from "@/components/tools/PickupMap";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { useAdapters } from "@/hooks/useAdapters";

export function PickupSection({ tool, distanceLabel }: { tool: Tool; distanceLabel: string }) {
  const { MapView } = useAdapters();
  const { origin } = useOrigin();

  return (
    <Section title="Pickup point">
      <PickupMap MapView={MapView} point={getPickupPoint(tool)} category={tool.category} />
      <Text variant="small" color="muted">
        {distanceLabel} from {ORIGIN_LABELS[origin.kind]} · Zip code {tool.zip}
      </Text>
    </Section>
  );
}
