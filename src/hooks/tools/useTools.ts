import { useLiveQuery } from "@/context/useLiveQuery";
import {
  createMemberToolsQuery,
  createPickupDirectionsQuery,
  createToolQuery,
} from "@/services/tools/toolQueries";

import { usePagedQuery } from "../usePagedQuery";

/** `data` is null when the tool is deleted, or paused by another member. */
export function useTool(toolId: string) {
  return useLiveQuery(createToolQuery(toolId));
}

export function useMemberTools(ownerId: string, { includePaused = false } = {}) {
  return usePagedQuery((maxCount) => createMemberToolsQuery(ownerId, includePaused, maxCount));
}

/** For the tool's owner. `data` is null when the tool has no directions. */
export function usePickupDirections(toolId: string) {
  return useLiveQuery(createPickupDirectionsQuery(toolId));
}
