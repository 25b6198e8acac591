import { deburr } from "es-toolkit";

/** Apostrophes, trademark signs, soft hyphens and thousands separators. */
const IGNORED_CHARACTERS = /['‘’™\u00AD]|,(?=\d{3}(?!\d))/g;
const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
const FRACTION_SLASH = /\u2044/g;
/** A number with its fraction or decimal part, or a run of letters. */
const WORD = /\d+(?:[./]\d+)*|\p{L}[\p{L}\p{M}]*/gu;

const IRREGULAR_FORMS = [
  ["knife", "knives"],
  ["leaf", "leaves"],
  ["shelf", "shelves"],
  ["foot", "feet", "ft"],
  ["inch", "inches", "in"],
  ["axe", "axes", "ax"],
];

/** Splits `text` into lowercase words without accents or punctuation: `3/8" Bits` is 3/8, bits. */
export function splitWords(text: string): string[] {
  const decomposedText = text
    .replace(IGNORED_CHARACTERS, "")
    .replace(VULGAR_FRACTIONS, " $&")
    .normalize("NFKD")
    .replace(FRACTION_SLASH, "/");
  return deburr(decomposedText).toLowerCase().match(WORD) ?? [];
}

export function isNumeric(word: string): boolean {
  return /^\d/.test(word);
}

function getSingular(word: string): string {
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  if (/(ch|sh|ss|x)es$/.test(word)) return word.slice(0, -2);
  return /..[^s]s$/.test(word) ? word.slice(0, -1) : word;
}

function getPlural(singular: string): string {
  if (/[^aeiou]y$/.test(singular)) return `${singular.slice(0, -1)}ies`;
  return /(ch|sh|s|x)$/.test(singular) ? `${singular}es` : `${singular}s`;
}

/** `word` with its singular and plural forms. */
export function getWordForms(word: string): string[] {
  if (isNumeric(word)) return [word];
  const singular = getSingular(word);
  const irregularForms = IRREGULAR_FORMS.find((forms) => forms.includes(word));
  return irregularForms ?? [word, singular, getPlural(singular)];
}
