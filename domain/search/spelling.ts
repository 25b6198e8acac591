import { minBy, range, uniq } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { TOOL_CATALOG } from "../tools/catalog";
import { getWordForms, isNumeric, splitWords } from "./words";

const CORRECTABLE_WORD_MIN_LENGTH = 3;
const TWO_TYPO_WORD_MIN_LENGTH = 7;

const CATALOG_WORDS = uniq(
  TOOL_CATALOG.flatMap(({ name, aliases }) => [name, ...aliases]).flatMap(splitWords),
);
const CATALOG_WORD_FORMS = CATALOG_WORDS.flatMap(getWordForms);

/** Edit distance, in which one swap of adjacent letters counts as a single typo. */
function countTypos(word: string, candidate: string): number {
  const swappedWords = range(word.length - 1).map(
    (index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
  const swappedCounts = swappedWords.map((swappedWord) => 1 + distance(swappedWord, candidate));
  return Math.min(distance(word, candidate), ...swappedCounts);
}

function correctWord(word: string): string {
  const isKnown = CATALOG_WORD_FORMS.some((form) => form.startsWith(word));
  if (isKnown || isNumeric(word) || word.length < CORRECTABLE_WORD_MIN_LENGTH) return word;
  const maxTypoCount = word.length >= TWO_TYPO_WORD_MIN_LENGTH ? 2 : 1;
  const candidates = CATALOG_WORDS.filter(
    (candidate) =>
      Math.abs(candidate.length - word.length) <= maxTypoCount &&
      countTypos(word, candidate) <= maxTypoCount,
  );
  return minBy(candidates, (candidate) => countTypos(word, candidate)) ?? word;
}

/** `text` with each misspelled word replaced by the closest catalog word, or null if none is. */
export function suggestSpelling(text: string): string | null {
  const words = splitWords(text);
  const suggestion = words.map(correctWord).join(" ");
  return suggestion === words.join(" ") ? null : suggestion;
}
