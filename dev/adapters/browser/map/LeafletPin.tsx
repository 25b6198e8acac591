import { divIcon, type LatLng, type Marker as LeafletMarker } from "leaflet";
import { useMemo, useState } from "react";
import { createPortal } from "react-dom";
import { Marker } from "react-leaflet";

import { MapPinView } from "@/components/map/MapPinView";
import { getPinLayout } from "@/components/map/pinLayout";
import type { MapPin, MapViewProps } from "@/types/adapters";
import type { GeoPoint } from "@domain/common/geo";

/** Leaflet adds a marker's y position in pixels to its z-index offset. */
const Z_INDEX_SCALE = 1000;

interface LeafletPinProps extends Pick<MapViewProps, "onPinPress" | "onPinDragEnd"> {
  pin: MapPin;
}

export function toGeoPoint(position: LatLng): GeoPoint {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

export function LeafletPin({ pin, onPinPress, onPinDragEnd }: LeafletPinProps) {
  const [container] = useState(() => document.createElement("div"));
  const { width, height, anchor, zIndex } = getPinLayout(pin);
  const { lat, lng } = pin.point;
  // A new icon or position object would interrupt a drag.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const icon = useMemo(
    () =>
      divIcon({
        html: container,
        className: "map-pin",
        iconSize: [width, height],
        iconAnchor: [anchor.x * width, anchor.y * height],
      }),
    [container, width, height, anchor],
  );

  const content = onPinPress ? (
    <button type="button" aria-label={pin.accessibilityLabel}>
      <MapPinView pin={pin} />
    </button>
  ) : (
    <div role="img" aria-label={pin.accessibilityLabel}>
      <MapPinView pin={pin} />
    </div>
  );

  return (
    <Marker
      position={position}
      icon={icon}
      zIndexOffset={zIndex * Z_INDEX_SCALE}
      draggable={pin.isDraggable}
      keyboard={false}
      eventHandlers={{
        click: () => onPinPress?.(pin),
        dragend: (event) => onPinDragEnd?.(toGeoPoint((event.target as LeafletMarker).getLatLng())),
      }}
    >
      {createPortal(content, container)}
    </Marker>
  );
}
