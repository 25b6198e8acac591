import { omit, sortBy } from "es-toolkit";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMap, { Circle, type Provider, type Region } from "react-native-maps";

import { useThemeColors } from "@/hooks/useThemeColors";
import type { MapArea, MapPin, MapViewProps } from "@/types/adapters";

import { createMapStyle } from "./mapStyle";
import { PinMarker } from "./PinMarker";
import { toGeoPoint, toLatLng, toRegion, toViewport } from "./regions";

const CAMERA_ANIMATION_MS = 300;
const CIRCLE_FILL_ALPHA_HEX = "1F";

function getAppearanceKey(pin: MapPin): string {
  return JSON.stringify(omit(pin, ["point", "accessibilityLabel"]));
}

/** Without `provider`, the platform's own map is drawn. */
export function createMapView(provider?: Provider) {
  return function MapView(props: MapViewProps) {
    const { ref, accessibilityLabel, camera, pins, isStatic = false, circle } = props;
    const { onPress, onPinPress, onPinDragEnd, onViewportChange } = props;
    const colors = useThemeColors();
    const mapRef = useRef<NativeMap>(null);
    const [initialRegion] = useState(() => toRegion(camera));
    const [isReady, setIsReady] = useState(false);
    const [width, setWidth] = useState(0);
    const [visibleRegion, setVisibleRegion] = useState<Region>(initialRegion);

    function moveCamera(area: MapArea): void {
      mapRef.current?.animateToRegion(toRegion(area), CAMERA_ANIMATION_MS);
    }
    useImperativeHandle(ref, () => ({ moveCamera }), []);

    // The native map drops a camera move that comes before it is ready.
    const { lat, lng } = camera.center;
    useEffect(() => {
      if (isReady && !isStatic) moveCamera({ center: { lat, lng }, radiusKm: camera.radiusKm });
    }, [isReady, isStatic, lat, lng, camera.radiusKm]);

    const reportViewport = useEffectEvent(() =>
      onViewportChange?.(toViewport(visibleRegion, width)),
    );
    useEffect(() => {
      if (width > 0 && visibleRegion.longitudeDelta !== 0) reportViewport();
    }, [visibleRegion, width]);

    return (
      <View
        style={StyleSheet.absoluteFill}
        pointerEvents={isStatic ? "none" : "auto"}
        accessible={isStatic}
        accessibilityLabel={accessibilityLabel}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <NativeMap
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          provider={provider}
          customMapStyle={createMapStyle(colors)}
          // A recycled row jumps to its new region; Android's lite mode cannot animate.
          {...(isStatic ? { liteMode: true, region: toRegion(camera) } : { initialRegion })}
          scrollEnabled={!isStatic}
          zoomEnabled={!isStatic}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setIsReady(true)}
          onRegionChangeComplete={(region) => setVisibleRegion(region)}
          onPress={(event) => onPress?.(toGeoPoint(event.nativeEvent.coordinate))}
          // A tap on a place's label, such as a park's name, does not fire `onPress`.
          onPoiClick={(event) => onPress?.(toGeoPoint(event.nativeEvent.coordinate))}
        >
          {circle && (
            <Circle
              center={toLatLng(circle.center)}
              radius={circle.radiusKm * 1000}
              strokeWidth={1.5}
              strokeColor={colors["primary-strong"]}
              fillColor={`${colors.primary}${CIRCLE_FILL_ALPHA_HEX}`}
            />
          )}
          {/* iOS recreates a marker whose order changes, and does not draw its bitmap again. */}
          {sortBy(pins, ["id"]).map((pin) => (
            <PinMarker
              key={`${colors.surface}${getAppearanceKey(pin)}`}
              pin={pin}
              onPinPress={onPinPress}
              onPinDragEnd={onPinDragEnd}
            />
          ))}
        </NativeMap>
      </View>
    );
  };
}
