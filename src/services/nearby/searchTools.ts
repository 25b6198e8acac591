import { minBy, uniq } from "es-toolkit";

import { EARTH_RADIUS_KM, type GeoPoint } from "@domain/common/geo";
import { LIMITS } from "@domain/limits";
import { getKeysByReading, matchesSearch } from "@domain/search/query";

import { getBoundingBox } from "@domain/search/boxes";
import type { ToolFilters } from "./firestoreToolSource";
import { NearestToolFinder, type NearestTools } from "./nearestToolFinder";
import type { ToolSource } from "./toolSource";

export interface SearchRequest {
  text: string;
  zip?: string;
  center: GeoPoint;
  blockedOwnerIds: readonly string[];
}

const INITIAL_RADIUS_KM = 5;
const WORLD_RADIUS_KM = Math.ceil(Math.PI * EARTH_RADIUS_KM);

/** Picks each reading's rarest key, so that few of the tools read fail the other words. */
async function chooseSearchKeys(
  text: string,
  countTools: (key: string) => Promise<number>,
): Promise<string[]> {
  const keysByReading = getKeysByReading(text);
  const comparedKeys = uniq(keysByReading.filter((keys) => keys.length > 1).flat());
  const counts = await Promise.all(comparedKeys.map(countTools));
  const getCount = (key: string) => counts[comparedKeys.indexOf(key)] ?? 0;
  return uniq(keysByReading.flatMap((keys) => minBy(keys, getCount) ?? []));
}

/** The nearest tools, at any distance, whose names match `text`. */
export async function searchTools(
  createSource: (filters: ToolFilters) => ToolSource,
  { text, zip, center, blockedOwnerIds }: SearchRequest,
): Promise<NearestTools> {
  const worldBox = getBoundingBox(center, WORLD_RADIUS_KM);
  const searchKeys = await chooseSearchKeys(text, (key) =>
    createSource({ searchKeys: [key], zip }).count(worldBox, LIMITS.toolQueryMaxCount),
  );
  if (searchKeys.length === 0) return { tools: [], hasMore: false };
  const finder = new NearestToolFinder(createSource({ searchKeys, zip }), {
    center,
    radiusKm: WORLD_RADIUS_KM,
    initialRadiusKm: INITIAL_RADIUS_KM,
    isAccepted: (tool) => !blockedOwnerIds.includes(tool.ownerId) && matchesSearch(text, tool.name),
  });
  return finder.findNearest(LIMITS.searchResultMaxCount);
}
