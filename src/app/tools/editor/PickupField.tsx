import { isEqual } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";

import { getDistanceKm, type GeoPoint } from "@domain/common/geo";
import { getHomePoint } from "@domain/members/account";

import { PinPicker } from "@/components/map/PinPicker";
import { PickupMap } from "@/components/tools/PickupMap";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Text } from "@/components/ui/Text";
import type { ToolEditor } from "@/hooks/tools/useToolEditor";
import { useAdapters } from "@/hooks/useAdapters";
import { useCurrentMember } from "@/hooks/useCurrentMember";

/** A pin this close to the home point identifies the house. */
const HOME_WARNING_RADIUS_KM = 0.075;

interface PickupFieldProps {
  editor: ToolEditor;
  storedPoint?: GeoPoint;
}

/** The map stays static until asked for, so that scrolling the form cannot move the pin. */
export function PickupField({ editor: { form, values }, storedPoint }: PickupFieldProps) {
  const adapters = useAdapters();
  const { account } = useCurrentMember();
  const [isMovingPin, setIsMovingPin] = useState(false);
  const point = values.pickup ?? storedPoint ?? account.publicPoint;
  const category = values.category ?? "other";
  const isPublicPoint = isEqual(point, account.publicPoint);

  function setPickup(pickup: GeoPoint) {
    form.setValue("pickup", pickup, { shouldValidate: true });
  }

  function resetPin() {
    setPickup(account.publicPoint);
    setIsMovingPin(false);
  }

  return (
    <View className="gap-2">
      <Text variant="label">Pickup point</Text>
      <Text variant="caption" color="muted">
        {isPublicPoint
          ? "A short walk from your home, so your address stays private."
          : "Every member can see exactly where this pin is."}
      </Text>
      {isMovingPin ? (
        <PinPicker
          adapters={adapters}
          label="Pickup point"
          appearance={{ kind: "tool", category }}
          point={point}
          onChange={setPickup}
        />
      ) : (
        <PickupMap MapView={adapters.MapView} point={point} category={category} />
      )}
      <FieldError message={form.formState.errors.pickup?.message} />
      {getDistanceKm(point, getHomePoint(account)) <= HOME_WARNING_RADIUS_KM && (
        <Banner
          tone="warning"
          icon="home"
          title="This pin is on your home"
          message="To keep your address private, move it to a nearby corner and add pickup directions instead."
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={isMovingPin ? "Done" : "Move pin"}
          icon={isMovingPin ? "checkmark" : "location-outline"}
          variant="outline"
          size="small"
          onPress={() => setIsMovingPin(!isMovingPin)}
          className="grow"
        />
        {!isPublicPoint && (
          <Button
            label="Reset pin"
            icon="refresh"
            variant="outline"
            size="small"
            onPress={resetPin}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
