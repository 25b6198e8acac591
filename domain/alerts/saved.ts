import { z } from "zod";

import { splitWords } from "../search/words";

/** `users/{uid}/savedTools/{toolId}`. It copies nothing from the tool, which may be paused later. */
export const savedToolSchema = z.object({
  id: z.string(),
  /** Whether the member gets a notice the next time that the tool is back. */
  isWaiting: z.boolean(),
});
export type SavedTool = z.infer<typeof savedToolSchema>;

/** `users/{uid}/savedSearches/{id}`. Its first match within `radiusKm` of home deletes it. */
export const savedSearchSchema = z.object({
  id: z.string(),
  text: z.string(),
  radiusKm: z.number(),
});
type SavedSearch = z.infer<typeof savedSearchSchema>;

export function getSavedToolsPath(uid: string): string {
  return `users/${uid}/savedTools`;
}

export function getSavedSearchesPath(uid: string): string {
  return `users/${uid}/savedSearches`;
}

/** The search that has the same words as `text`, in any order. */
export function findSavedSearch(searches: SavedSearch[], text: string): SavedSearch | undefined {
  const getSortedWords = (searchText: string) => splitWords(searchText).sort().join(" ");
  return searches.find((search) => getSortedWords(search.text) === getSortedWords(text));
}
