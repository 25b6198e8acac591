import { range, uniq } from "es-toolkit";

import { LIMITS } from "../limits";
import { getTermKeys } from "./keys";
import { getMatchTokens } from "./tokens";
import { isNumeric, splitWords } from "./words";

/** Each reading is one disjunction of a Firestore query, which allows 100 clauses in all. */
const READING_MAX_COUNT = 6;
const KEYED_TERM_MAX_COUNT = 4;
const ARTICLES = ["a", "an", "the"];

/** Drops each term that is a prefix of another, and sorts the rest longest first. */
function reduceTerms(terms: string[]): string[] {
  return uniq(terms)
    .filter((term) => !terms.some((other) => other !== term && other.startsWith(term)))
    .sort((first, second) => second.length - first.length);
}

/** The words of `text`, without a leading article, and without "and", which names write as "&". */
function getSearchWords(text: string): string[] {
  const words = splitWords(text).filter((word, index) => index === 0 || word !== "and");
  const [firstWord = "", ...otherWords] = words;
  return ARTICLES.includes(firstWord) && otherWords.length > 0 ? otherWords : words;
}

/** The term lists that `text` can mean: its words as typed, or with two adjacent words joined. */
function getReadings(text: string): string[][] {
  if (!isSearchable(text)) return [];
  const words = getSearchWords(text);
  const joinedReadings = range(words.length - 1).flatMap((index) => {
    const pair = words.slice(index, index + 2);
    if (pair.some(isNumeric)) return [];
    return [[...words.slice(0, index), pair.join(""), ...words.slice(index + 2)]];
  });
  return [words, ...joinedReadings].slice(0, READING_MAX_COUNT).map(reduceTerms);
}

/** Whether `text` has enough letters or digits to search for. */
export function isSearchable(text: string): boolean {
  return splitWords(text).join("").length >= LIMITS.searchTextMinLength;
}

/** Whether every word of `text` is a prefix of a token of `toolName`, in any order. */
export function matchesSearch(text: string, toolName: string): boolean {
  const readings = getReadings(text);
  const matchesTokens = (tokens: string[]) =>
    readings.some((terms) => terms.every((term) => tokens.some((token) => token.startsWith(term))));
  // Most names match as written, which avoids a scan of the catalog for synonyms.
  return matchesTokens(splitWords(toolName)) || matchesTokens(getMatchTokens(toolName));
}

/**
 * For each reading of `text`, keys that every tool matching that reading has in `searchKeys`.
 * One key from each list makes an `array-contains-any` filter that misses no match.
 */
export function getKeysByReading(text: string): string[][] {
  return getReadings(text).map((terms, index) => {
    // A pair key holds too short a prefix to tell a joined term from its first word.
    const singleKeys = index > 0 ? terms.slice(0, 2).flatMap((term) => getTermKeys([term])) : [];
    return uniq([...getTermKeys(terms.slice(0, KEYED_TERM_MAX_COUNT)), ...singleKeys]);
  });
}

/** Keys of which any tool that matches `text` has at least one in `getPrefixKeys`. */
export function getLongestTermKeys(text: string): string[] {
  return uniq(getReadings(text).flatMap((terms) => getTermKeys(terms.slice(0, 1))));
}
