import type { LatLng, Region } from "react-native-maps";

import type { MapArea, MapViewport } from "@/types/adapters";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type GeoPoint } from "@domain/common/geo";

const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
const TILE_SIZE = 256;

function getKmPerLongitudeDegree(latitude: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

export function toLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: longitude };
}

export function toRegion({ center, radiusKm }: MapArea): Region {
  return {
    ...toLatLng(center),
    latitudeDelta: (2 * radiusKm) / KM_PER_LATITUDE_DEGREE,
    longitudeDelta: (2 * radiusKm) / getKmPerLongitudeDegree(center.lat),
  };
}

/** Describes the visible `region` of a map that is `width` points wide. */
export function toViewport(region: Region, width: number): MapViewport {
  const { latitude, longitude, latitudeDelta } = region;
  // The delta is negative when the region spans the antimeridian.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  const heightKm = latitudeDelta * KM_PER_LATITUDE_DEGREE;
  const widthKm = longitudeDelta * getKmPerLongitudeDegree(latitude);
  return {
    center: toGeoPoint(region),
    radiusKm: Math.min(widthKm, heightKm) / 2,
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)),
  };
}
