import { cloneDeep, isPlainObject } from "es-toolkit";
import set from "es-toolkit/compat/set";
import fc from "fast-check";

const TECHNICAL_WORDING =
  /expected|received|undefined|null|NaN|\[object|^Invalid|^Too (big|small)|INTERNAL|Bad Request/;

const ODD_STRINGS = [
  ...["", " ", ".", "..", "/", "a/b", "a//b", "../users/x", "%2F", "a.b", "`", "*"],
  ...["__name__", "__proto__", "constructor", "toString"],
  ...[
    "\0",
    "\ud800",
    "x\udfff",
    "\u202eabc",
    "\u200b",
    "👩‍👩‍👧",
    "İß",
    "١٢٣",
    `e${"\u0301".repeat(30)}`,
  ],
  ...["0000-01-01", "0099-12-31", "9999-12-31", "2030-02-30", "24:00"],
  ...[128, 499, 1600, 4000, 30_000].map((length) => "x".repeat(length)),
  "語".repeat(490),
];
const ODD_NUMBERS = [0, -1, 0.5, 90, 181, 2 ** 53, 1e308, -1e308];

export function createNestedJson(depth) {
  return `${"[".repeat(depth)}${"]".repeat(depth)}`;
}

/** `foreignValues` are well-formed, but belong to other members or to another kind of document. */
export function createBadValueArbitrary(foreignValues) {
  return fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...ODD_STRINGS) },
    { weight: 2, arbitrary: fc.constantFrom(...foreignValues) },
    fc.constantFrom(undefined, null, true, ...ODD_NUMBERS),
    fc.constantFrom([], {}, [null], Array(5000).fill("x"), JSON.parse(createNestedJson(200))),
    fc.string({ unit: "binary" }),
    fc.jsonValue(),
  );
}

export function listFieldPaths(value, path = []) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listFieldPaths(child, [...path, key]),
  ]);
}

/** Copies of `validData` in which one field, at any depth, holds one of `badValues`. */
export function createMutationArbitrary(validData, badValues) {
  return fc
    .tuple(fc.constantFrom(...listFieldPaths(validData)), badValues)
    .map(([path, badValue]) => set(cloneDeep(validData), path, badValue));
}

export function expectReadableMessage(message) {
  expect(message).toMatch(/^[A-Z].{8,160}$/);
  expect(message).not.toMatch(TECHNICAL_WORDING);
}
