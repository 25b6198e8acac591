import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { GeoPoint } from "@domain/common/geo";
import { formatZipArea, getHomePinError, type ZipArea } from "@domain/members/home";

import type { Adapters } from "@/types/adapters";

import { PinPicker } from "../map/PinPicker";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconCircle } from "../ui/IconCircle";
import { Text } from "../ui/Text";

const ZIP_RADIUS_KM = 2;

interface HomeLocationProps {
  adapters: Adapters;
  area: ZipArea;
  pin: GeoPoint | null;
  onPinChange: (pin: GeoPoint) => void;
  /** Shown at the end of the town's row. */
  accessory?: ReactNode;
}

/** The town found for an address, and the optional home pin within it. */
export function HomeLocation({ adapters, area, pin, onPinChange, accessory }: HomeLocationProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(pin !== null);

  return (
    <View className="gap-3">
      <Card>
        <View className="flex-row items-center gap-3">
          <IconCircle icon="location" />
          <Text variant="bodyStrong" className="flex-1">
            {formatZipArea(area)}
          </Text>
          {accessory}
        </View>
        <Text variant="small" color="muted">
          {pin
            ? "Only you see your home pin. Neighbors see a random spot a few blocks away."
            : "Add a private pin for true distances, or we'll use the middle of your zip code."}
        </Text>
        {!isPickerOpen && (
          <Button
            label="Pin my home"
            icon="home-outline"
            variant="secondary"
            size="small"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Card>
      {isPickerOpen && (
        <PinPicker
          key={area.zip}
          adapters={adapters}
          label="Home pin"
          appearance={{ kind: "home" }}
          point={pin ?? area}
          onChange={onPinChange}
          initialRadiusKm={pin ? undefined : ZIP_RADIUS_KM}
          error={pin ? getHomePinError(area, pin) : undefined}
        />
      )}
    </View>
  );
}
