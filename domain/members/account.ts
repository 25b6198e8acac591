import { z } from "zod";

import { geoPointSchema, type GeoPoint } from "../common/geo";

/** A geohash of this length is a cell about 150 m wide. */
export const HOME_GEOHASH_LENGTH = 7;

/** `users/{uid}/private/account`: what only the member and the server may know. */
export const accountSchema = z.object({
  email: z.string(),
  homeAddress: z.string(),
  city: z.string(),
  state: z.string(),
  homeLat: z.number(),
  homeLng: z.number(),
  homeGeohash: z.string(),
  /** Stands in for the home wherever other members see a location. */
  publicPoint: geoPointSchema,
  inviteCode: z.string(),
  blockedIds: z.array(z.string()),
});
export type Account = z.infer<typeof accountSchema>;

export function getHomePoint(account: Pick<Account, "homeLat" | "homeLng">): GeoPoint {
  return { lat: account.homeLat, lng: account.homeLng };
}
