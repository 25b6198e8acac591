import type { NearbyTool } from "@domain/search/nearestFirst";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { filterSearchTools, readCachedTools } from "@/services/nearby/cachedTools";
import type { SearchRequest } from "@/services/nearby/finders";
import { createSearchQuery } from "@/services/nearby/nearbyQueries";
import type { QueryResult } from "@/types/data";

import { useCurrentMember } from "../useCurrentMember";
import { useIsOnline } from "../useIsOnline";

/** The nearest matches, live. Data that is not synced holds the matches in the offline cache. */
export function useToolSearch(
  search: Omit<SearchRequest, "blockedIds">,
): QueryResult<NearbyTool[]> & { hasMore: boolean } {
  const { offlineCache } = useSession();
  const request = { ...search, blockedIds: useCurrentMember().account.blockedIds };
  const isOnline = useIsOnline();
  const { data: pages, ...result } = useLiveQuery(createSearchQuery(request));

  if (pages && result.isSynced) return { ...result, data: pages.tools, hasMore: pages.hasMore };
  if (!isOnline) {
    const data = filterSearchTools(readCachedTools(offlineCache), request);
    return { ...result, data, status: "ready", hasMore: false };
  }
  // An earlier result for the same text may hold a tool that has since been paused.
  const status = result.hasFailed ? "error" : "loading";
  return { ...result, data: undefined, status, hasMore: false };
}
