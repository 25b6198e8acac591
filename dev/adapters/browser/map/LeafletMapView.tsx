import "./leafletLayout.css";
import "./map.css";

import { latLng, type LatLngBounds, type Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { MapContainer, ScaleControl, useMapEvents, ZoomControl } from "react-leaflet";

import type { MapArea, MapViewport, MapViewProps } from "@/types/adapters";

import { DistanceRings } from "./DistanceRings";
import { GridLayer } from "./GridLayer";
import { LeafletPin, toGeoPoint } from "./LeafletPin";

function toBounds({ center, radiusKm }: MapArea): LatLngBounds {
  return latLng(center).toBounds(2 * radiusKm * 1000);
}

function getViewport(map: LeafletMap): MapViewport {
  const bounds = map.getBounds();
  const center = map.getCenter();
  const northDistance = center.distanceTo([bounds.getNorth(), center.lng]);
  const eastDistance = center.distanceTo([center.lat, bounds.getEast()]);
  return {
    center: toGeoPoint(center),
    radiusKm: Math.min(northDistance, eastDistance) / 1000,
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    zoom: map.getZoom(),
  };
}

function CameraController({ ref, camera, isStatic, onPress, onViewportChange }: MapViewProps) {
  const map = useMapEvents({
    click: (event) => onPress?.(toGeoPoint(event.latlng)),
    moveend: () => {
      if (map.getSize().x > 0) onViewportChange?.(getViewport(map));
    },
  });
  useImperativeHandle(ref, () => ({ moveCamera: (area) => map.fitBounds(toBounds(area)) }), [map]);

  const fitCamera = useEffectEvent(() => map.fitBounds(toBounds(camera), { animate: !isStatic }));
  useEffect(() => void fitCamera(), [camera.center.lat, camera.center.lng, camera.radiusKm]);

  useEffect(() => {
    // The navigator hides inactive screens, and a map that mounts in one has no size until shown.
    const observer = new ResizeObserver(() => {
      if (map.getContainer().clientHeight === 0) return;
      const wasHidden = map.getSize().x === 0 || map.getSize().y === 0;
      map.invalidateSize();
      if (wasHidden) fitCamera();
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  return null;
}

/** A map without a tile service: a grid, distance rings and a scale stand for the streets. */
export function LeafletMapView(props: MapViewProps) {
  const { accessibilityLabel, camera, pins, isStatic = false, circle, distanceUnit = "km" } = props;
  const origin = circle?.center ?? pins.find((pin) => pin.kind === "you")?.point ?? camera.center;
  return (
    <div role="group" aria-label={accessibilityLabel} className="map" data-static={isStatic}>
      <MapContainer
        bounds={toBounds(camera)}
        minZoom={2}
        maxZoom={20}
        zoomSnap={0}
        // Leaflet throws when a map unmounts during a zoom animation.
        zoomAnimation={false}
        fadeAnimation={false}
        keyboard={!isStatic}
        zoomControl={false}
        attributionControl={false}
      >
        <CameraController {...props} />
        <GridLayer />
        <DistanceRings center={origin} circleRadiusKm={circle?.radiusKm} unit={distanceUnit} />
        {pins.map((pin) => (
          <LeafletPin
            key={pin.id}
            pin={pin}
            onPinPress={isStatic || pin.kind === "you" ? undefined : props.onPinPress}
            onPinDragEnd={props.onPinDragEnd}
          />
        ))}
        {!isStatic && (
          <>
            <ZoomControl position="topleft" />
            <ScaleControl
              key={distanceUnit}
              metric={distanceUnit === "km"}
              imperial={distanceUnit === "mi"}
            />
          </>
        )}
      </MapContainer>
    </div>
  );
}
