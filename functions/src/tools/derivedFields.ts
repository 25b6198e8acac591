import { isEqual } from "es-toolkit";
import { geohashForLocation } from "geofire-common";

import type { GeoPoint } from "@domain/common/geo";
import type { Account } from "@domain/members/account";
import type { Member } from "@domain/members/member";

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
  return {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    usesPublicPoint: isEqual(pickup, account.publicPoint),
    zip: owner.zip,
    timeZone: findTimeZone(pickup.lat, pickup.lng),
    geohash: geohashForLocation([pickup.lat, pickup.lng]),
  };
}
