import type { NearbyTool } from "@domain/search/nearestFirst";

import { useLiveQuery } from "@/context/useLiveQuery";
import { filterSearchTools } from "@/services/nearby/cachedTools";
import type { SearchRequest } from "@/services/nearby/finders";
import { createSearchQuery } from "@/services/nearby/nearbyQueries";
import type { QueryResult } from "@/types/data";

import { useCurrentMember } from "../useCurrentMember";
import { useOfflineTools } from "./useOfflineTools";

/** The nearest matches, live. Data that is not synced holds the matches in the offline cache. */
export function useToolSearch(
  search: Omit<SearchRequest, "blockedIds">,
): QueryResult<NearbyTool[]> & { hasMore: boolean } {
  const request = { ...search, blockedIds: useCurrentMember().account.blockedIds };
  const offlineTools = useOfflineTools();
  const { data: pages, ...result } = useLiveQuery(createSearchQuery(request));

  if (pages && result.isSynced) return { ...result, data: pages.tools, hasMore: pages.hasMore };
  if (offlineTools) {
    const data = filterSearchTools(offlineTools, request);
    return { ...result, data, status: "ready", hasMore: false };
  }
  // An earlier result for the same text may hold a tool that has since been paused.
  const status = result.hasFailed ? "error" : "loading";
  return { ...result, data: undefined, status, hasMore: false };
}
