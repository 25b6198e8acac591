import { z } from "zod";

import { useStoredState } from "../useStoredState";

const RECENT_SEARCH_MAX_COUNT = 8;

const recentSearchesSchema = z.array(z.string());

export function useRecentSearches() {
  const [recentSearches = [], storeSearches] = useStoredState(
    "recentSearches",
    recentSearchesSchema,
  );

  function addRecentSearch(text: string) {
    const others = recentSearches.filter((other) => other.toLowerCase() !== text.toLowerCase());
    storeSearches([text, ...others].slice(0, RECENT_SEARCH_MAX_COUNT));
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => storeSearches(undefined) };
}
