import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { NearbyTool } from "@domain/search/nearestFirst";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { filterBrowseTools } from "@/services/nearby/cachedTools";
import type { BrowseRequest } from "@/services/nearby/finders";
import { createBrowseQuery, createMapAreaQuery } from "@/services/nearby/nearbyQueries";
import type { PagedQueryResult } from "@/types/data";

import { useCurrentMember } from "../useCurrentMember";
import { useOfflineTools } from "./useOfflineTools";

type BrowseArea = Omit<BrowseRequest, "blockedIds">;

export interface NearbyToolsResult extends PagedQueryResult<NearbyTool> {
  /** Whether the area holds more tools than one list can load. */
  isTruncated: boolean;
}

/** A null `area` reads nothing. */
function useAreaTools(
  area: BrowseArea | null,
  createQuery: typeof createBrowseQuery,
): NearbyToolsResult {
  const navigation = useNavigation();
  const { liveQueries } = useSession();
  const { blockedIds } = useCurrentMember().account;
  const offlineTools = useOfflineTools();
  const { data: pages, ...result } = useLiveQuery(area && createAreaQuery({ ...area, blockedIds }));
  const [extendedPages, setExtendedPages] = useState<typeof pages>();
  const [previousTools, setPreviousTools] = useState<NearbyTool[]>([]);
  if (pages && pages.tools !== previousTools) setPreviousTools(pages.tools);

  function createAreaQuery(request: BrowseRequest) {
    const getShownCount = () => liveQueries.getState(createQuery(request)).data?.tools.length ?? 0;
    return createQuery(request, getShownCount);
  }

  /** The tools already on the phone that fit `area`, for as long as its query has no data. */
  function getFallbackTools(): NearbyTool[] | undefined {
    if (!area || result.status === "error") return undefined;
    const tools = filterBrowseTools(offlineTools ?? previousTools, {
      ...area,
      blockedIds,
    });
    return tools.length > 0 ? tools : undefined;
  }

  function loadMore() {
    if (!pages?.loadMore || !result.isSynced || !navigation.isFocused()) return;
    setExtendedPages(pages);
    pages.loadMore();
  }

  const tools = pages?.tools ?? getFallbackTools();
  return {
    ...result,
    data: tools,
    status: tools ? "ready" : result.status,
    hasMore: pages?.hasMore ?? false,
    isLoadingMore: pages
      ? pages === extendedPages && !offlineTools
      : tools !== undefined && result.status === "loading",
    isTruncated: result.isSynced && pages?.hasMore === true && !pages.loadMore,
    loadMore,
  };
}

export function useNearbyTools(area: BrowseArea | null) {
  return useAreaTools(area, createBrowseQuery);
}

export function useMapAreaTools(area: BrowseArea | null) {
  return useAreaTools(area, createMapAreaQuery);
}
