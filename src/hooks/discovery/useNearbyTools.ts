import { useState } from "react";

import type { NearbyTool } from "@domain/search/nearestFirst";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { filterBrowseTools, readCachedTools } from "@/services/nearby/cachedTools";
import type { BrowseRequest } from "@/services/nearby/finders";
import { createBrowseQuery, createMapAreaQuery } from "@/services/nearby/nearbyQueries";
import type { PagedQueryResult } from "@/types/data";

import { useCurrentMember } from "../useCurrentMember";
import { useIsOnline } from "../useIsOnline";

export type BrowseArea = Omit<BrowseRequest, "blockedIds">;

export interface NearbyToolsResult extends PagedQueryResult<NearbyTool> {
  /** Whether the area holds more tools than one list can load. */
  isTruncated: boolean;
}

/** A null `area` reads nothing. */
function useAreaTools(
  area: BrowseArea | null,
  createQuery: typeof createBrowseQuery,
): NearbyToolsResult {
  const { offlineCache } = useSession();
  const { blockedIds } = useCurrentMember().account;
  const isOnline = useIsOnline();
  const { data: pages, ...result } = useLiveQuery(area && createQuery({ ...area, blockedIds }));
  const [previousTools, setPreviousTools] = useState<NearbyTool[]>([]);
  if (pages && pages.tools !== previousTools) setPreviousTools(pages.tools);

  /** The tools already on the phone that fit `area`, for as long as its query has no data. */
  function getFallbackTools(): NearbyTool[] | undefined {
    if (!area || result.status === "error") return undefined;
    const tools = filterBrowseTools(isOnline ? previousTools : readCachedTools(offlineCache), {
      ...area,
      blockedIds,
    });
    return tools.length > 0 ? tools : undefined;
  }

  const tools = pages?.tools ?? getFallbackTools();
  return {
    ...result,
    data: tools,
    status: tools ? "ready" : result.status,
    hasMore: pages?.hasMore ?? false,
    isLoadingMore:
      isOnline &&
      tools !== undefined &&
      (result.isSynced ? pages?.loadMore !== undefined : result.status === "loading"),
    isTruncated: result.isSynced && pages?.hasMore === true && !pages.loadMore,
    loadMore: () => pages?.loadMore?.(),
  };
}

export function useNearbyTools(area: BrowseArea | null) {
  return useAreaTools(area, createBrowseQuery);
}

export function useMapAreaTools(area: BrowseArea | null) {
  return useAreaTools(area, createMapAreaQuery);
}
