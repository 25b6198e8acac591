import { formatDistance } from "@domain/common/geo";
import { RADIUS_OPTIONS_KM } from "@domain/members/preferences";
import { CATEGORY_LABELS } from "@domain/tools/labels";
import type { ToolCategory } from "@domain/tools/tool";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePreferences } from "@/hooks/usePreferences";

import { useAppNavigation } from "../navigation/stack";

export function NoToolsNearby({ category }: { category: ToolCategory | undefined }) {
  const navigation = useAppNavigation();
  const {
    preferences: { radiusKm, distanceUnit },
    updatePreferences,
  } = usePreferences();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm);
  const scope = category ? ` under ${CATEGORY_LABELS[category]}` : "";

  return (
    <EmptyState
      illustration="noTools"
      title="No tools nearby yet"
      message={`Your neighbors have nothing listed${scope} within ${formatDistance(radiusKm, distanceUnit)}. Everyone who joins brings a few tools.`}
    >
      <Button label="Invite neighbors" onPress={() => navigation.navigate("Invite")} />
      {widerRadiusKm !== undefined && (
        <Button
          label={`Look within ${formatDistance(widerRadiusKm, distanceUnit)}`}
          variant="outline"
          onPress={() => updatePreferences({ radiusKm: widerRadiusKm })}
        />
      )}
    </EmptyState>
  );
}
