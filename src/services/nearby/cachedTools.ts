import { orderBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import { LIMITS } from "@domain/limits";
import { sortNearestFirst, type NearbyTool } from "@domain/search/nearestFirst";
import { matchesSearch } from "@domain/search/query";
import { toolSchema, type Tool } from "@domain/tools/tool";

import type { OfflineCache } from "../core/offlineCache";
import type { BrowseRequest, SearchRequest } from "./finders";
import { BROWSE_KEY_PREFIX, cachedPageSchema } from "./nearbyQueries";

/** The newest copy of each tool that Home, Tool detail or a profile has cached. */
export function readCachedTools(offlineCache: OfflineCache): Tool[] {
  const copies = [
    ...offlineCache.readAll(BROWSE_KEY_PREFIX, cachedPageSchema).flatMap(({ tools }) => tools),
    ...offlineCache.readAll("tools/", toolSchema),
    ...offlineCache.readAll("memberTools/", z.array(toolSchema)).flat(),
  ];
  return uniqBy(orderBy(copies, ["updatedAt"], ["desc"]), ({ id }) => id);
}

function isVisible({ status, ownerId }: Tool, blockedIds: readonly string[]): boolean {
  return status !== "paused" && !blockedIds.includes(ownerId);
}

/** Answers a Browse request from `tools` alone. */
export function filterBrowseTools(tools: Tool[], request: BrowseRequest): NearbyTool[] {
  const { center, radiusKm, category, blockedIds } = request;
  const matches = tools.filter(
    (tool) => isVisible(tool, blockedIds) && (!category || tool.category === category),
  );
  return sortNearestFirst(matches, center, radiusKm);
}

/** Answers a Search request from `tools` alone. */
export function filterSearchTools(tools: Tool[], request: SearchRequest): NearbyTool[] {
  const { center, text, zip, blockedIds } = request;
  const matches = tools.filter(
    (tool) =>
      isVisible(tool, blockedIds) && (!zip || tool.zip === zip) && matchesSearch(text, tool.name),
  );
  return sortNearestFirst(matches, center).slice(0, LIMITS.searchResultMaxCount);
}
