import { sortBy } from "es-toolkit";
import { geohashQueryBounds, type GeohashRange } from "geofire-common";

import { getDistanceKm } from "@domain/common/geo";
import { getMemberPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { accountSchema, getHomePoint, type Account } from "@domain/members/account";
import { getHomeCellCenter } from "@domain/sos/homeCell";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { isEitherBlocked } from "../safety/contact";

const SCAN_PAGE_SIZE = 1000;
const METERS_PER_KM = 1000;

const homeSchema = accountSchema.pick({
  homeGeohash: true,
  homeLat: true,
  homeLng: true,
  blockedIds: true,
});

/** The homes in one geohash range, each with its member's `id`. */
async function listHomes({ db }: Server, [startHash, endHash]: GeohashRange) {
  const query = db
    .collectionGroup("private")
    .orderBy("homeGeohash")
    .startAt(startHash)
    .endAt(endHash)
    .select(...homeSchema.keyof().options);
  const homes = [];
  for await (const page of iteratePages(query, SCAN_PAGE_SIZE)) {
    for (const snapshot of page) {
      const [, id = ""] = snapshot.ref.path.split("/");
      homes.push({ id, ...homeSchema.parse(snapshot.data()) });
    }
  }
  return homes;
}

async function filterActiveIds({ db }: Server, memberIds: string[]): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const references = memberIds.map((uid) => db.doc(getMemberPath(uid)));
  const snapshots = await db.getAll(...references, { fieldMask: ["status"] });
  return snapshots.filter((snapshot) => snapshot.get("status") === "active").map(({ id }) => id);
}

/**
 * The members whom an SOS from `authorId` reaches, nearest first. The radius is centered on the
 * author's public point. It reads outside any transaction, so it locks no neighbor's account.
 */
export async function findRecipientIds(
  server: Server,
  authorId: string,
  { publicPoint, blockedIds }: Account,
): Promise<string[]> {
  const radiusMeters = LIMITS.sosRadiusKm * METERS_PER_KM;
  const ranges = geohashQueryBounds([publicPoint.lat, publicPoint.lng], radiusMeters);
  const homesByRange = await Promise.all(ranges.map((range) => listHomes(server, range)));

  const candidates = homesByRange
    .flat()
    .filter((home) => home.id !== authorId && !isEitherBlocked(home, { id: authorId, blockedIds }))
    .map((home) => ({
      id: home.id,
      distanceKm: getDistanceKm(publicPoint, getHomeCellCenter(getHomePoint(home))),
    }))
    .filter(({ distanceKm }) => distanceKm <= LIMITS.sosRadiusKm);
  const nearestIds = sortBy(candidates, ["distanceKm"])
    .slice(0, LIMITS.sosRecipientMaxCount)
    .map(({ id }) => id);
  return filterActiveIds(server, nearestIds);
}
