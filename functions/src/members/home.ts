import { randomInt } from "node:crypto";

import { geohashForLocation } from "geofire-common";

import { DomainError } from "@domain/common/errors";
import type { GeoPoint } from "@domain/common/geo";
import { HOME_GEOHASH_LENGTH } from "@domain/members/account";
import { generatePublicPoint, getHomePinError, type ZipArea } from "@domain/members/home";

const RANDOM_RESOLUTION = 2 ** 32;

/** The account fields for a home at `home` in `area`. Throws if the two are too far apart. */
export function buildHomeFields(homeAddress: string, area: ZipArea, home: GeoPoint) {
  const pinError = getHomePinError(area, home);
  if (pinError) throw new DomainError("invalid-argument", pinError, "home");
  return {
    homeAddress,
    city: area.city,
    state: area.state,
    homeLat: home.lat,
    homeLng: home.lng,
    homeGeohash: geohashForLocation([home.lat, home.lng], HOME_GEOHASH_LENGTH),
  };
}

/** Uses a cryptographic generator, since a predictable offset would reveal `home`. */
export function generateSecurePublicPoint(home: GeoPoint): GeoPoint {
  return generatePublicPoint(home, () => randomInt(RANDOM_RESOLUTION) / RANDOM_RESOLUTION);
}
