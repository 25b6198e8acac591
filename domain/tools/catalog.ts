import { z } from "zod";

import { LIMITS } from "../limits";
import { splitWords } from "../search/words";
import catalogData from "./catalog.json";
import { toolCategorySchema } from "./tool";

const catalogEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Other names for the same kind of tool. Search treats them as synonyms of `name`. */
  aliases: z.array(z.string()),
  category: toolCategorySchema,
  description: z.string(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

/** The kinds of tool that neighbors lend. */
export const TOOL_CATALOG: readonly CatalogEntry[] = z.array(catalogEntrySchema).parse(catalogData);

const COMPLETION_MAX_COUNT = 5;

export function getCatalogEntry(id: string): CatalogEntry {
  const entry = TOOL_CATALOG.find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`No catalog entry has id "${id}".`);
  return entry;
}

/** 0 if `prefix` is all of `name`, 1 its start, 2 a later word's, 3 or 4 an alias's, else -1. */
function getCompletionRank({ name, aliases }: CatalogEntry, prefix: string): number {
  const findWordIndex = (phrase: string) =>
    splitWords(phrase).findIndex((_, index, words) =>
      words.slice(index).join("").startsWith(prefix),
    );
  const nameIndex = findWordIndex(name);
  const aliasIndexes = aliases.map(findWordIndex);
  return [
    splitWords(name).join("") === prefix,
    nameIndex === 0,
    nameIndex > 0,
    aliasIndexes.includes(0),
    aliasIndexes.some((index) => index > 0),
  ].indexOf(true);
}

/** The entries whose name or alias completes `text`, best first. */
export function completeToolName(text: string): CatalogEntry[] {
  const prefix = splitWords(text).join("");
  if (prefix.length < LIMITS.searchTextMinLength) return [];
  return TOOL_CATALOG.map((entry) => ({ entry, rank: getCompletionRank(entry, prefix) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .slice(0, COMPLETION_MAX_COUNT)
    .map(({ entry }) => entry);
}
