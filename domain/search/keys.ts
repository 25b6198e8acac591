import { range, uniq } from "es-toolkit";

import { getMatchTokens } from "./tokens";
import { splitWords } from "./words";

const PREFIX_MAX_LENGTH = 10;
/** Pair keys use only these prefix lengths, since their number grows with the square. */
const PAIR_PREFIX_LENGTHS = [1, 3, 5];

/** The prefixes of `word` with the given `lengths` in code points, shortest first. */
function getPrefixes(word: string, lengths = range(1, PREFIX_MAX_LENGTH + 1)): string[] {
  const codePoints = [...word];
  return lengths
    .filter((length) => length <= codePoints.length)
    .map((length) => codePoints.slice(0, length).join(""));
}

function getPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((second, index) =>
    items.slice(0, index).map((first): [Item, Item] => [first, second]),
  );
}

/** The key for two prefixes in either order. When one implies the other, its own key serves. */
function getPairKey([first, second]: [string, string]): string {
  if (first.startsWith(second)) return first;
  if (second.startsWith(first)) return second;
  return [first, second].sort().join(" ");
}

/** The keys of single words that a tool called `name` has. */
export function getPrefixKeys(name: string): string[] {
  return uniq(getMatchTokens(name).flatMap((token) => getPrefixes(token)));
}

/**
 * The search fields of a tool document. A Firestore query takes one array filter, so `searchKeys`
 * holds a key for each pair of token prefixes as well as for each single prefix.
 */
export function getSearchFields(name: string): { nameTokens: string[]; searchKeys: string[] } {
  const tokens = getMatchTokens(name);
  const pairPrefixes = uniq(tokens.flatMap((token) => getPrefixes(token, PAIR_PREFIX_LENGTHS)));
  return {
    nameTokens: uniq(splitWords(name)),
    searchKeys: uniq([...getPrefixKeys(name), ...getPairs(pairPrefixes).map(getPairKey)]),
  };
}

/** Keys that any tool matching all of `terms` has. One or two terms give a single key. */
export function getTermKeys(terms: string[]): string[] {
  if (terms.length === 1) return terms.flatMap((term) => getPrefixes(term).slice(-1));
  const prefixes = terms.flatMap((term) => getPrefixes(term, PAIR_PREFIX_LENGTHS).slice(-1));
  return uniq(getPairs(prefixes).map(getPairKey));
}
