import { distanceBetween } from "geofire-common";
import { z } from "zod";

export const geoPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const distanceUnitSchema = z.enum(["km", "mi"]);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

/** The mean radius that `distanceBetween` uses. */
export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_MILE = 1.609344;
const DISTANCE_FORMAT = new Intl.NumberFormat("en-US");

/** Haversine distance. */
export function getDistanceKm(from: GeoPoint, to: GeoPoint): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** The point `distanceKm` from `origin` along the great circle with initial `bearingDegrees`. */
export function getDestinationPoint(
  origin: GeoPoint,
  distanceKm: number,
  bearingDegrees: number,
): GeoPoint {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lng: ((origin.lng + lngOffset / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

/** "0.4 km", "5 km" or "120 mi". Never shows less than 0.1. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = Math.max(unit === "mi" ? distanceKm / KM_PER_MILE : distanceKm, 0.1);
  const rounded = distance < 10 ? Math.round(distance * 10) / 10 : Math.round(distance);
  return `${DISTANCE_FORMAT.format(rounded)} ${unit}`;
}
