import type { GeoPoint } from "../common/geo";
import { HOME_GEOHASH_LENGTH } from "../members/account";

/** A geohash character holds 5 bits, which alternate between longitude and latitude. */
const BIT_COUNT = HOME_GEOHASH_LENGTH * 5;
const CELL_WIDTH_DEGREES = 360 / 2 ** Math.ceil(BIT_COUNT / 2);
const CELL_HEIGHT_DEGREES = 180 / 2 ** Math.floor(BIT_COUNT / 2);

function snapToCellCenter(degrees: number, cellDegrees: number): number {
  return (Math.ceil(degrees / cellDegrees) - 0.5) * cellDegrees;
}

/**
 * The center of the geohash cell that contains `home`. An SOS reaches all of a cell or none of it,
 * so probing the edge of its radius reveals a cell and never a house.
 */
export function getHomeCellCenter(home: GeoPoint): GeoPoint {
  return {
    lat: snapToCellCenter(home.lat, CELL_HEIGHT_DEGREES),
    lng: snapToCellCenter(home.lng, CELL_WIDTH_DEGREES),
  };
}
