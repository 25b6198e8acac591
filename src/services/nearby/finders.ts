import { minBy, uniq } from "es-toolkit";

import { EARTH_RADIUS_KM, type GeoPoint } from "@domain/common/geo";
import { LIMITS } from "@domain/limits";
import { getBoundingBox } from "@domain/search/boxes";
import { getKeysByReading, matchesSearch } from "@domain/search/query";
import type { ToolCategory } from "@domain/tools/tool";

import { NearestToolFinder } from "./nearestToolFinder";
import type { ToolSourceFactory } from "./toolSource";

interface Viewer {
  center: GeoPoint;
  blockedIds: readonly string[];
}

export interface BrowseRequest extends Viewer {
  radiusKm: number;
  category?: ToolCategory;
}

export interface SearchRequest extends Viewer {
  text: string;
  zip?: string;
}

const BROWSE_INITIAL_RADIUS_KM = 1;
const SEARCH_INITIAL_RADIUS_KM = 5;
const WORLD_RADIUS_KM = Math.ceil(Math.PI * EARTH_RADIUS_KM);

export function createBrowseFinder(
  createSource: ToolSourceFactory,
  { center, radiusKm, category, blockedIds }: BrowseRequest,
): NearestToolFinder {
  return new NearestToolFinder(createSource({ category }), {
    center,
    radiusKm,
    initialRadiusKm: Math.min(BROWSE_INITIAL_RADIUS_KM, radiusKm / 2),
    isAccepted: (tool) => !blockedIds.includes(tool.ownerId),
    watchesEmptyRegions: true,
  });
}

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

export async function createSearchFinder(
  createSource: ToolSourceFactory,
  { center, text, zip, blockedIds }: SearchRequest,
): Promise<NearestToolFinder> {
  const worldBox = getBoundingBox(center, WORLD_RADIUS_KM);
  const searchKeys = await chooseSearchKeys(text, (key) =>
    createSource({ searchKeys: [key], zip }).count({ box: worldBox }, LIMITS.toolQueryMaxCount),
  );
  return new NearestToolFinder(createSource({ searchKeys, zip }), {
    center,
    radiusKm: WORLD_RADIUS_KM,
    initialRadiusKm: SEARCH_INITIAL_RADIUS_KM,
    isAccepted: (tool) => !blockedIds.includes(tool.ownerId) && matchesSearch(text, tool.name),
    watchesEmptyRegions: false,
  });
}
