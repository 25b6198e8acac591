import { DEFAULT_PREFERENCES, type Preferences } from "@domain/members/preferences";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { createPreferencesQuery } from "@/services/core/currentMember";
import { savePreferences } from "@/services/core/preferences";
import { NetworkError } from "@/utils/networkError";
import { showErrorToast } from "@/utils/toast";

export function usePreferences() {
  const { firebase, connectivity } = useServices();
  const session = useSession();
  const query = createPreferencesQuery(session.uid);
  const { data, status } = useLiveQuery(query);
  const preferences = data ?? DEFAULT_PREFERENCES;

  /** Applies `changes` at once, and saves them in the background. */
  function updatePreferences(changes: Partial<Preferences>) {
    // Only the server applies `mutedCategories`, so offline a toggle would mute nothing.
    if (changes.mutedCategories && !connectivity.isOnline)
      return showErrorToast(new NetworkError());
    savePreferences(firebase.db, session, changes).catch(showErrorToast);
  }

  return { preferences, updatePreferences, isLoading: status === "loading" };
}
