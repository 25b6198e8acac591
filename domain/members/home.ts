import { z } from "zod";

import { geoPointSchema, getDestinationPoint, getDistanceKm, type GeoPoint } from "../common/geo";
import { LIMITS } from "../limits";
import { getHomePoint, type Account } from "./account";

/** A zip code with its town, two-letter state and center point. */
export const zipAreaSchema = geoPointSchema.extend({
  zip: z.string(),
  city: z.string(),
  state: z.string(),
});
export type ZipArea = z.infer<typeof zipAreaSchema>;

export function formatZipArea({ city, state, zip }: Omit<ZipArea, keyof GeoPoint>): string {
  return `${city}, ${state} ${zip}`;
}

/** Returns the user-facing reason why `pin` cannot be a home in `area`, if any. */
export function getHomePinError(area: ZipArea, pin: GeoPoint): string | undefined {
  if (getDistanceKm(area, pin) <= LIMITS.homePinMaxDistanceKm) return undefined;
  return `That spot is too far from ${formatZipArea(area)}. Move the pin or check the zip code.`;
}

/** A random point in the ring around `home`. `getRandom` returns a number in [0, 1). */
export function generatePublicPoint(home: GeoPoint, getRandom: () => number): GeoPoint {
  const { publicPointMinDistanceKm: minKm, publicPointMaxDistanceKm: maxKm } = LIMITS;
  return getDestinationPoint(home, minKm + getRandom() * (maxKm - minKm), getRandom() * 360);
}

/**
 * Whether `home` needs a new public point. A small correction keeps the old one, because many
 * random offsets would average out to the house. Corrections that add up count as a move.
 */
export function isHomeMove(
  account: Pick<Account, "homeLat" | "homeLng" | "publicPoint">,
  home: GeoPoint,
): boolean {
  const toleranceKm = LIMITS.homeMoveMinDistanceKm;
  const offsetKm = getDistanceKm(home, account.publicPoint);
  return (
    getDistanceKm(home, getHomePoint(account)) > toleranceKm ||
    offsetKm < LIMITS.publicPointMinDistanceKm - toleranceKm ||
    offsetKm > LIMITS.publicPointMaxDistanceKm + toleranceKm
  );
}
