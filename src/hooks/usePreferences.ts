import { DEFAULT_PREFERENCES, type Preferences } from "@domain/members/preferences";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { createPreferencesQuery, savePreferences } from "@/services/core/currentMember";
import { NetworkError } from "@/utils/networkError";
import { showErrorToast } from "@/utils/toast";

export function usePreferences() {
  const { firebase, connectivity } = useServices();
  const { uid, liveQueries } = useSession();
  const query = createPreferencesQuery(uid);
  const { data, status } = useLiveQuery(query);
  const preferences = data ?? DEFAULT_PREFERENCES;

  /** Applies `changes` at once, and saves them in the background. */
  function updatePreferences(changes: Partial<Preferences>) {
    // Only the server applies `mutedCategories`, and the SDK loses an offline write at a restart.
    if (changes.mutedCategories && !connectivity.isOnline)
      return showErrorToast(new NetworkError());
    liveQueries.updateState(query, { data: { ...preferences, ...changes } });
    savePreferences(firebase.db, uid, changes).catch(showErrorToast);
  }

  return { preferences, updatePreferences, isLoading: status === "loading" };
}
