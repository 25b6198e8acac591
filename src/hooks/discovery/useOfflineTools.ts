import { useMemo } from "react";

import type { Tool } from "@domain/tools/tool";

import { useSession } from "@/context/SessionContext";
import { readCachedTools } from "@/services/nearby/cachedTools";

import { useIsOnline } from "../useIsOnline";

/** Every tool in the offline cache, or undefined while online. */
export function useOfflineTools(): Tool[] | undefined {
  const { offlineCache } = useSession();
  const isOnline = useIsOnline();
  return useMemo(
    () => (isOnline ? undefined : readCachedTools(offlineCache)),
    [isOnline, offlineCache],
  );
}
