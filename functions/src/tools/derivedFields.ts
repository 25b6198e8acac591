import { isEqual } from "es-toolkit";
import { geohashForLocation } from "geofire-common";

import { getDistanceKm, type GeoPoint } from "@domain/common/geo";
import { getHomePoint, type Account } from "@domain/members/account";
import type { Member } from "@domain/members/member";

import { findNearestZip } from "../members/zipTable";

/** The zip table has centers but no boundaries, so near home the owner's zip is more accurate. */
const OWNER_ZIP_RADIUS_KM = 1;

export function getOwnerFields(owner: Member) {
  return {
    ownerId: owner.id,
    ownerName: owner.displayName,
    ownerRatingAvg: owner.ratingAvg,
    ownerRatingCount: owner.ratingCount,
  };
}

export async function getLocationFields(pickup: GeoPoint, owner: Member, account: Account) {
  const { default: findTimeZone } = await import("@photostructure/tz-lookup");
  const isNearHome = getDistanceKm(pickup, getHomePoint(account)) <= OWNER_ZIP_RADIUS_KM;
  return {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    usesPublicPoint: isEqual(pickup, account.publicPoint),
    zip: isNearHome ? owner.zip : await findNearestZip(pickup),
    timeZone: findTimeZone(pickup.lat, pickup.lng),
    geohash: geohashForLocation([pickup.lat, pickup.lng]),
  };
}
