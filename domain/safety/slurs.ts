import { once } from "es-toolkit";
import type * as Obscenity from "obscenity";

/**
 * Whole words in obscenity's pattern syntax, where `[x]` is optional and `?` is any character.
 * Its transformers collapse each doubled letter but b, e, g, l, o and s, hence "trany".
 * Its own English preset is unusable here: it rejects "bastard file" and "flame retardant".
 */
const SLUR_PATTERNS = [
  "[sand]nigger[s]",
  "nigga[h][s][z]",
  "niglet[s]",
  "jig[g]aboo[s]",
  "darkie[s]",
  "porch[ ]monkey[s]",
  "jungle[ ]buny",
  "chink",
  "chingchong",
  "ziperhead[s]",
  "gooks",
  "kikes",
  "pakis",
  "spic[s]",
  "wetback[s]",
  "beaner[s]",
  "raghead[s]",
  "towelhead[s]",
  "camel[ ]jockey[s]",
  "injuns",
  "fag[s]",
  "faggot[s]",
  "trany",
  "shemale[s]",
  "retard[ed]",
];

/** Also given names, surnames or trade words, so they count only after an `INSULT_PREFIXES` item. */
const AMBIGUOUS_PATTERNS = [
  "ching chong",
  "chinks",
  "coon[s]",
  "dyke[s]",
  "gook",
  "homo[s]",
  "injun",
  "kike",
  "negro[es]",
  "paki",
  "retards",
  "tranies",
];

const INSULT_PREFIXES = [
  "fuckin[g]",
  "stupid",
  "dirty",
  "filthy",
  "hate",
  "such a",
  "what a",
  "you[?][a]re a",
  "[s]he[?][i]s a",
];

const TRADE_PHRASES = [
  "chink in",
  "chink tool",
  "perma chink",
  "to chink",
  "fag bearing",
  "spic and span",
  "spic & span",
  "spic n span",
  "tranny cooler",
  "tranny fluid",
  "tranny funnel",
  "tranny jack",
  "tranny oil",
  "advance retard",
  "advance and retard",
  "advance or retard",
  "ignition retard",
  "retard ignition",
  "retard the",
  "retard timing",
  "retarded timing",
  "timing is retarded",
  "timing retard",
  "to retard",
];

/** Separators that obscenity would read as letters, such as a final "!" as "i". */
const SEPARATORS = /[-_(/|\s]|!(?![a-z])/gi;

const getMatcher = once(() => {
  // The package builds its tables when it loads, so an inline require keeps that out of app start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const obscenity = require("obscenity") as typeof Obscenity;
  const insultPatterns = INSULT_PREFIXES.flatMap((prefix) =>
    AMBIGUOUS_PATTERNS.map((pattern) => `${prefix} ${pattern}`),
  );
  const wholeWordPatterns = [...SLUR_PATTERNS, ...insultPatterns].map((pattern) =>
    obscenity.parseRawPattern(`|${pattern}|`),
  );
  return new obscenity.RegExpMatcher({
    ...obscenity.englishRecommendedTransformers,
    blacklistedTerms: obscenity.assignIncrementingIds(wholeWordPatterns),
    whitelistedTerms: TRADE_PHRASES,
  });
});

/** Digits are read as lookalike letters, which would also match "F46" or "5pics". */
const MODEL_NUMBER_OR_COUNT = /^\d+[a-z]*$|^[a-z]\d+[a-z]?$/i;

/** Returns the first slur in `text` as it was typed, or undefined if there is none. */
export function findSlur(text: string): string | undefined {
  return getMatcher()
    .getAllMatches(text.replace(SEPARATORS, " "), true)
    .map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex + 1))
    .find((match) => !MODEL_NUMBER_OR_COUNT.test(match));
}
