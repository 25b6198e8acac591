import { useMemo } from "react";

import type { Tool } from "@domain/tools/tool";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { readCachedTools } from "@/services/nearby/cachedTools";
import {
  createMemberToolsQuery,
  createPickupDirectionsQuery,
  createToolQuery,
} from "@/services/tools/toolQueries";
import type { QueryResult } from "@/types/data";

import { useCurrentMember } from "../useCurrentMember";
import { usePagedQuery } from "../usePagedQuery";

/**
 * A tool that was seen only in a list opens from that cached copy, at once and offline. `data` is
 * null when the tool is deleted, paused by another member, or owned by a blocked member.
 */
export function useTool(toolId: string): QueryResult<Tool | null> {
  const { offlineCache } = useSession();
  const { blockedIds } = useCurrentMember().account;
  const result = useLiveQuery(createToolQuery(toolId));
  const isLoaded = result.status === "ready";
  const cachedTool = useMemo(
    () => (isLoaded ? undefined : readCachedTools(offlineCache).find(({ id }) => id === toolId)),
    [isLoaded, offlineCache, toolId],
  );

  const tool = result.data ?? cachedTool;
  if (!tool) return result;
  return { ...result, status: "ready", data: blockedIds.includes(tool.ownerId) ? null : tool };
}

export function useMemberTools(ownerId: string, { includePaused = false } = {}) {
  return usePagedQuery((maxCount) => createMemberToolsQuery(ownerId, includePaused, maxCount));
}

/** For the tool's owner. `data` is null when the tool has no directions. */
export function usePickupDirections(toolId: string) {
  return useLiveQuery(createPickupDirectionsQuery(toolId));
}
