import { useEffect, useState } from "react";
import { Marker } from "react-native-maps";

import { MapPinView } from "@/components/map/MapPinView";
import { getPinLayout } from "@/components/map/pinLayout";
import type { MapPin, MapViewProps } from "@/types/adapters";

import { toGeoPoint, toLatLng } from "./regions";

/** A marker copies its view to a bitmap on every frame that it tracks view changes. */
const VIEW_TRACKING_DURATION_MS = 500;

interface PinMarkerProps extends Pick<MapViewProps, "onPinPress" | "onPinDragEnd"> {
  pin: MapPin;
}

/** Its bitmap is fixed soon after mounting, so give it a new key when its appearance changes. */
export function PinMarker({ pin, onPinPress, onPinDragEnd }: PinMarkerProps) {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  const { anchor, zIndex } = getPinLayout(pin);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(pin.point)}
      // Google's map exposes a marker to screen readers by its title.
      title={pin.accessibilityLabel}
      accessibilityLabel={pin.accessibilityLabel}
      anchor={anchor}
      zIndex={zIndex}
      draggable={pin.isDraggable}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={() => onPinPress?.(pin)}
      onDragEnd={(event) => onPinDragEnd?.(toGeoPoint(event.nativeEvent.coordinate))}
    >
      <MapPinView pin={pin} />
    </Marker>
  );
}
