import { View } from "react-native";

import type { GeoPoint } from "@domain/common/geo";
import type { ToolCategory } from "@domain/tools/tool";

import type { Adapters } from "@/types/adapters";

import { AfterFirstFrame } from "../ui/AfterFirstFrame";

const CAMERA_RADIUS_KM = 0.4;

interface PickupMapProps extends Pick<Adapters, "MapView"> {
  point: GeoPoint;
  category: ToolCategory;
}

export function PickupMap({ MapView, point, category }: PickupMapProps) {
  return (
    <View className="h-36 overflow-hidden rounded-2xl border border-border">
      <AfterFirstFrame>
        <MapView
          isStatic
          accessibilityLabel="Pickup point map"
          camera={{ center: point, radiusKm: CAMERA_RADIUS_KM }}
          pins={[
            { id: "pickup", kind: "tool", category, point, accessibilityLabel: "Pickup point" },
          ]}
        />
      </AfterFirstFrame>
    </View>
  );
}
