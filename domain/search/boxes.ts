import { clamp, range } from "es-toolkit";

import { EARTH_RADIUS_KM, type GeoPoint, getDistanceKm, RADIANS_PER_DEGREE } from "../common/geo";

/** Inclusive latitude and longitude ranges, in degrees. A box never wraps the antimeridian. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Keeps a point that lies exactly on a circle inside its bounding box, despite rounding. */
const PADDING_DEGREES = 1e-9;
/** Odd, so that the center of a box is inside one cell and not on the corner of four. */
const SPLIT_FACTOR = 3;

/** The box around a circle. It spans all longitudes if the circle crosses a pole or 180°. */
export function getBoundingBox({ lat, lng }: GeoPoint, radiusKm: number): Box {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latOffset = angle / RADIANS_PER_DEGREE + PADDING_DEGREES;
  const lngAngle =
    Math.abs(lat) + latOffset < 90
      ? Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE))
      : Math.PI;
  const lngOffset = lngAngle / RADIANS_PER_DEGREE + PADDING_DEGREES;
  const isWrapping = Math.abs(lng) + lngOffset > 180;
  return {
    south: Math.max(lat - latOffset, -90),
    north: Math.min(lat + latOffset, 90),
    west: isWrapping ? -180 : lng - lngOffset,
    east: isWrapping ? 180 : lng + lngOffset,
  };
}

export function getPointBox({ lat, lng }: GeoPoint): Box {
  return { south: lat, north: lat, west: lng, east: lng };
}

/** The distance from `point` to the nearest point of `box`. */
export function getMinDistanceKm(point: GeoPoint, { south, north, west, east }: Box): number {
  if (point.lng >= west && point.lng <= east) {
    return getDistanceKm(point, { lat: clamp(point.lat, south, north), lng: point.lng });
  }
  const latAngle = point.lat * RADIANS_PER_DEGREE;
  const edgeDistances = [west, east].flatMap((lng) => {
    // On a sphere, the nearest point of a meridian lies poleward of `point`.
    const lngCosine = Math.cos((lng - point.lng) * RADIANS_PER_DEGREE);
    const nearestLat =
      Math.atan2(Math.sin(latAngle), Math.cos(latAngle) * lngCosine) / RADIANS_PER_DEGREE;
    const lats = [south, north, clamp(nearestLat, south, north)];
    return lats.map((lat) => getDistanceKm(point, { lat, lng }));
  });
  return Math.min(...edgeDistances);
}

export function getLongestSideDegrees({ south, north, west, east }: Box): number {
  return Math.max(north - south, east - west);
}

/** Up to four boxes that cover the part of `outer` around `inner`. */
export function subtractBox(outer: Box, inner: Box): Box[] {
  return [
    { ...outer, north: inner.south },
    { ...outer, south: inner.north },
    { ...inner, west: outer.west, east: inner.west },
    { ...inner, west: inner.east, east: outer.east },
  ].filter(({ south, north, west, east }) => south < north && west < east);
}

/** Cuts `box` into a grid of up to nine roughly square cells. */
export function splitBox(box: Box): Box[] {
  const splitRange = (start: number, end: number) => {
    const sideShare = (end - start) / getLongestSideDegrees(box);
    const cellCount = Math.max(Math.ceil(sideShare * SPLIT_FACTOR), 1);
    const getEdge = (index: number) =>
      index === cellCount ? end : start + ((end - start) * index) / cellCount;
    return range(cellCount).map((index) => [getEdge(index), getEdge(index + 1)] as const);
  };
  return splitRange(box.south, box.north).flatMap(([south, north]) =>
    splitRange(box.west, box.east).map(([west, east]) => ({ south, north, west, east })),
  );
}
