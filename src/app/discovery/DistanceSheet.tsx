import { formatDistance } from "@domain/common/geo";
import { RADIUS_OPTIONS_KM } from "@domain/members/preferences";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useOriginChoice } from "@/hooks/discovery/useOriginChoice";
import { useAdapters } from "@/hooks/useAdapters";
import { usePreferences } from "@/hooks/usePreferences";
import { showErrorToast } from "@/utils/toast";

const ORIGIN_OPTIONS = [
  { value: "home", label: "My home" },
  { value: "device", label: "My location" },
] as const;

export function DistanceSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { systemSettings } = useAdapters();
  const { preferences, updatePreferences } = usePreferences();
  const { kind, chooseOrigin, isLocating, failure } = useOriginChoice();

  return (
    <Sheet title="Distance" isVisible={isVisible} onClose={onClose}>
      <ChipGroup
        label="Show tools within"
        options={RADIUS_OPTIONS_KM.map((value) => ({
          value,
          label: formatDistance(value, preferences.distanceUnit),
        }))}
        value={preferences.radiusKm}
        onChange={(radiusKm) => updatePreferences({ radiusKm })}
      />
      <ChipGroup
        label="Measure from"
        options={ORIGIN_OPTIONS}
        value={kind}
        onChange={chooseOrigin}
      />
      {isLocating && <Banner icon="locate" message="Finding your location…" />}
      {failure === "unavailable" && (
        <Banner
          tone="warning"
          message="We couldn't find your location, so distances are from your home. Check that location services are on."
        />
      )}
      {failure === "denied" && (
        <Banner
          tone="warning"
          message="Overfence isn't allowed to use your location, so distances are from your home."
        >
          <Button
            label="Open Settings"
            variant="outline"
            size="small"
            onPress={() => systemSettings.open().catch(showErrorToast)}
          />
        </Banner>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
