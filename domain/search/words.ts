const COMBINING_MARKS = /[\u0300-\u036F]/g;
const APOSTROPHES = /['’]/g;
/** A number with its fraction or decimal part, or a run of letters. */
const WORD = /\d+(?:[./]\d+)*|\p{L}[\p{L}\p{M}]*/gu;

/** Splits `text` into lowercase words without accents or punctuation: `3/8" Bits` is 3/8, bits. */
export function splitWords(text: string): string[] {
  const plainText = text
    .replace(/[™℠]/g, " ")
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(APOSTROPHES, "")
    .replace(/\u2044/g, "/");
  return plainText.match(WORD) ?? [];
}
