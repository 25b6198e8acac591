import { uniq, windowed } from "es-toolkit";

import { TOOL_CATALOG } from "../tools/catalog";
import { getWordForms, isNumeric, splitWords } from "./words";

const COMPOUND_PART_MIN_LENGTH = 3;

/** For each catalog entry, its name and its aliases. */
const SYNONYM_GROUPS = TOOL_CATALOG.map(({ name, aliases }) =>
  [name, ...aliases].map(splitWords).map((words) => ({ words, joinedWords: words.join("") })),
);

/** The last word of each catalog phrase: saw, hammer, ladder. */
const HEAD_NOUNS = uniq(SYNONYM_GROUPS.flat().flatMap(({ words }) => words.slice(-1)));

/** The parts of a compound that ends in a head noun (chain, saw) or of a fraction (3, 8). */
function splitCompound(word: string): string[] {
  if (isNumeric(word)) return word.split("/");
  const headNoun = HEAD_NOUNS.find(
    (noun) => word.length - noun.length >= COMPOUND_PART_MIN_LENGTH && word.endsWith(noun),
  );
  return headNoun ? [word.slice(0, -headNoun.length), headNoun] : [];
}

/** Every spelling of `words`: singular and plural, joined and split. */
function getSpellings(words: string[]): string[] {
  const joinedWords = [...windowed(words, 2), ...windowed(words, 3)]
    .filter((adjacentWords) => !adjacentWords.some(isNumeric))
    .map((adjacentWords) => adjacentWords.join(""));
  const compoundParts = uniq(words.flatMap(getWordForms)).flatMap(splitCompound);
  return [...words, ...joinedWords, ...compoundParts].flatMap(getWordForms);
}

/** The tokens that a search term may be a prefix of: the spellings of `name` and its synonyms. */
export function getMatchTokens(name: string): string[] {
  const spellings = new Set(getSpellings(splitWords(name)));
  const synonyms = SYNONYM_GROUPS.filter((group) =>
    group.some(
      ({ words, joinedWords }) =>
        spellings.has(joinedWords) || words.every((word) => spellings.has(word)),
    ),
  ).flat();
  return uniq([...spellings, ...synonyms.flatMap(({ words }) => getSpellings(words))]);
}
