import { useRef, useState, useTransition } from "react";
import { AccessibilityInfo, View } from "react-native";

import { getDestinationPoint, type GeoPoint } from "@domain/common/geo";

import type { Adapters, MapHandle, MapPinAppearance } from "@/types/adapters";

import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

const STREET_RADIUS_KM = 0.5;
const STEP_METERS = 50;
const DIRECTIONS = [
  { name: "west", bearingDegrees: 270, icon: "arrow-back" },
  { name: "north", bearingDegrees: 0, icon: "arrow-up" },
  { name: "south", bearingDegrees: 180, icon: "arrow-down" },
  { name: "east", bearingDegrees: 90, icon: "arrow-forward" },
] as const;

interface PinPickerProps {
  adapters: Pick<Adapters, "MapView" | "location">;
  /** The pin's accessible name, such as "Pickup point". */
  label: string;
  appearance: MapPinAppearance;
  point: GeoPoint;
  onChange: (point: GeoPoint) => void;
  initialRadiusKm?: number;
  error?: string;
}

/** A map with one pin, set by a drag, a tap, the device position or the arrow buttons. */
export function PinPicker({
  adapters: { MapView, location },
  label,
  appearance,
  point,
  onChange,
  initialRadiusKm = STREET_RADIUS_KM,
  error,
}: PinPickerProps) {
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState({ center: point, radiusKm: initialRadiusKm });
  const [locationError, setLocationError] = useState<string>();
  const [isLocating, startLocating] = useTransition();

  function movePin(nextPoint: GeoPoint) {
    setLocationError(undefined);
    onChange(nextPoint);
  }

  function movePinAndCamera(nextPoint: GeoPoint, announcement: string) {
    movePin(nextPoint);
    mapRef.current?.moveCamera({ center: nextPoint, radiusKm: STREET_RADIUS_KM });
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  async function moveToDevicePosition() {
    const isGranted = (await location.requestPermission()) === "granted";
    const position = await location.getPosition();
    if (position) return movePinAndCamera(position, "Pin moved to your location");
    const reason = isGranted ? "We couldn't find you." : "Location is off for Overfence.";
    setLocationError(`${reason} Tap the map to place the pin.`);
  }

  return (
    <View className="gap-2">
      <View className="h-56 overflow-hidden rounded-2xl border border-border">
        <AfterFirstFrame>
          <MapView
            ref={mapRef}
            accessibilityLabel={`${label} map`}
            camera={initialCamera}
            pins={[
              { ...appearance, id: "pin", point, accessibilityLabel: label, isDraggable: true },
            ]}
            onPress={movePin}
            onPinDragEnd={movePin}
          />
        </AfterFirstFrame>
      </View>
      <Text variant="caption" color="muted">
        Tap the map, hold and drag the pin, or use the arrows.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="My location"
          accessibilityLabel="Use my location"
          icon="locate"
          variant="secondary"
          size="small"
          isLoading={isLocating}
          onPress={() => startLocating(moveToDevicePosition)}
          className="min-w-36 grow"
        />
        <View className="grow flex-row justify-around rounded-xl bg-subtle">
          {DIRECTIONS.map(({ name, bearingDegrees, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              label={`Move pin ${name}`}
              onPress={() =>
                movePinAndCamera(
                  getDestinationPoint(point, STEP_METERS / 1000, bearingDegrees),
                  `Pin moved ${STEP_METERS} meters ${name}`,
                )
              }
            />
          ))}
        </View>
      </View>
      <FieldError message={locationError ?? error} />
    </View>
  );
}
