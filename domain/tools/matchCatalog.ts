import { maxBy } from "es-toolkit";

import { getWordForms, splitWords } from "../search/words";
import { TOOL_CATALOG, type CatalogEntry } from "./catalog";

/** Keyed without spaces, so that "chain saw" and "chainsaw" find the same entry. */
const ENTRIES_BY_PHRASE = new Map(
  TOOL_CATALOG.flatMap((entry) =>
    [entry.name, ...entry.aliases].map((phrase) => [splitWords(phrase).join(""), entry] as const),
  ),
);

/** The entry with the longest name or alias in `toolName`, such as Drill for "Old 18 V drills". */
export function matchCatalogEntry(toolName: string): CatalogEntry | undefined {
  const words = splitWords(toolName);
  const phrases = words.flatMap((_, startIndex) =>
    words
      .slice(startIndex)
      .map((_, offset) => words.slice(startIndex, startIndex + offset + 1).join("")),
  );
  const knownPhrases = phrases
    .flatMap(getWordForms)
    .filter((phrase) => ENTRIES_BY_PHRASE.has(phrase));
  const longestPhrase = maxBy(knownPhrases, (phrase) => phrase.length);
  return longestPhrase ? ENTRIES_BY_PHRASE.get(longestPhrase) : undefined;
}
