import { skipToken, useQuery } from "@tanstack/react-query";
import { use, useCallback, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import type { DataQuery } from "@/services/core/dataQuery";
import type { QueryState } from "@/services/core/liveQueries";
import type { QueryResult } from "@/types/data";

import { useServices } from "./ServicesContext";
import { SessionContext } from "./SessionContext";

function getStatus<T>(state: QueryState<T> | undefined, isOnline: boolean) {
  if (state?.data !== undefined) return "ready";
  if (!isOnline) return "offline";
  return state?.hasFailed ? "error" : "loading";
}

/**
 * The one path for reads: returns cached data at once, then follows the server while the caller
 * is mounted. A null `query` reads nothing.
 */
export function useLiveQuery<T>(query: DataQuery<T> | null): QueryResult<T> {
  const { connectivity } = useServices();
  const liveQueries = use(SessionContext)?.liveQueries;
  const isOnline = useStore(connectivity.store, (state) => state.isOnline);
  const key = query?.key;

  const { data: state } = useQuery<QueryState<T>>({
    queryKey: (query && liveQueries?.getQueryKey(query)) ?? [],
    queryFn: skipToken,
    initialData: () => (query ? liveQueries?.getState(query) : undefined),
  });

  const retainQuery = useEffectEvent(() => (query ? liveQueries?.retain(query) : undefined));
  useEffect(() => retainQuery(), [liveQueries, key]);

  const refresh = useCallback(() => {
    if (!connectivity.isOnline) void connectivity.check();
    if (key) liveQueries?.restart(key);
  }, [connectivity, liveQueries, key]);

  return {
    data: state?.data,
    status: getStatus(state, isOnline),
    isSynced: state?.isSynced ?? false,
    hasFailed: state?.hasFailed,
    refresh,
  };
}
