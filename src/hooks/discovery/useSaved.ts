import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import {
  createSavedSearchesQuery,
  createSavedToolQuery,
  createSavedToolsQuery,
  deleteSavedSearch,
  deleteSavedTool,
} from "@/services/alerts/savedQueries";
import { NetworkError } from "@/utils/networkError";
import { showErrorToast } from "@/utils/toast";

import { usePagedQuery } from "../usePagedQuery";

/** `data` is null when the member has not saved the tool. */
export function useSavedTool(toolId: string) {
  return useLiveQuery(createSavedToolQuery(useSession().uid, toolId));
}

export function useSavedTools() {
  const { uid } = useSession();
  return usePagedQuery((maxCount) => createSavedToolsQuery(uid, maxCount));
}

export function useSavedSearches() {
  return useLiveQuery(createSavedSearchesQuery(useSession().uid));
}

export function useSavedRemoval() {
  const { firebase, connectivity } = useServices();
  const { uid } = useSession();

  // Offline, the SDK would hold the write in memory and lose it at the next restart.
  const createRemover = (deleteSaved: typeof deleteSavedTool) => (id: string) => {
    if (connectivity.isOnline) deleteSaved(firebase.db, uid, id).catch(showErrorToast);
    else showErrorToast(new NetworkError());
  };
  return {
    removeTool: createRemover(deleteSavedTool),
    removeSearch: createRemover(deleteSavedSearch),
  };
}
