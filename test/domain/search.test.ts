import fc from "fast-check";

import { LIMITS } from "@domain/limits";
import { getSearchFields } from "@domain/search/keys";
import { getKeysByReading, isSearchable, matchesSearch } from "@domain/search/query";
import { suggestSpelling } from "@domain/search/spelling";
import { getMatchTokens } from "@domain/search/tokens";
import { TOOL_CATALOG } from "@domain/tools/catalog";

function isSelectedByKeys(text, name) {
  const { searchKeys } = getSearchFields(name);
  return getKeysByReading(text).some((keys) => keys.every((key) => searchKeys.includes(key)));
}

describe("matchesSearch", () => {
  test.each([
    ["sand", "Orbital Sander"],
    ["dri cord", "Cordless Drill"],
    ["  DRILLS ", "Drill"],
    ["a drill", "Cordless Drill"],
    ["The ladder", "Ladder"],
    ["plier", "Pliers"],
    ["wrenches", "Pipe Wrench"],
    ["battery", "Drill with 2 Batteries"],
    ["knives", "Putty Knife"],
    ["jig saw", "Jigsaw"],
    ["jigsaws", "Jig Saw Kit"],
    ["saw", "Chainsaw"],
    ["saw horses", "Sawhorse"],
    ["de walt drill", "DeWalt Drill"],
    ['3/8"', "3/8-inch Socket Set"],
    ["3/8 inch", "⅜ in. Ratchet"],
    ["wet/dry", "Wet-Dry Vac"],
    ["20v", "Drill, 20 Volt"],
    ["2000 psi", "2,000 PSI Washer"],
    ["6 foot ladder", "Ladder (6ft)"],
    ["karcher", "Kärcher K5"],
    ["ÉDGER", "Edger"],
    ["black and decker", "BLACK+DECKER™ Drill"],
    ["plumber’s", "Plumbers Torch"],
    ["дрель", "Ударная дрель"],
    ["weed whacker", "Ryobi String Trimmer"],
    ["ryobi string trimmer", "Ryobi Weedwhacker"],
    ["weed eater", "Weed Whacker"],
    ["sawzall", "Reciprocating Saw"],
    ["miter saw", "Chop Saw"],
  ])("%j finds %j", (text, name) => {
    expect(matchesSearch(text, name)).toBe(true);
    expect(isSelectedByKeys(text, name)).toBe(true);
  });

  test.each([
    ["ander", "Orbital Sander"],
    ["corded drill", "Cordless Drill"],
    ["drill press", "Drill"],
    ["chis", "Wood Chipper"],
    ["1/2", "12 in 20V Chainsaw"],
    ["chop saw", "Circular Saw"],
    ["d", "Drill"],
    ["!!", "Drill"],
  ])("%j does not find %j", (text, name) => {
    expect(matchesSearch(text, name)).toBe(false);
  });

  test("every name and alias of a catalog entry finds every other", () => {
    const misses = TOOL_CATALOG.flatMap(({ name, aliases }) => {
      const phrases = [name, ...aliases];
      return phrases.flatMap((text) =>
        phrases.filter((phrase) => !matchesSearch(text, phrase)).map((phrase) => [text, phrase]),
      );
    });
    expect(misses).toEqual([]);
  });
});

describe("search keys", () => {
  const nameArbitrary = fc
    .array(
      fc.oneof(
        fc.constantFrom(...TOOL_CATALOG.flatMap(({ name, aliases }) => [name, ...aliases])),
        fc.string({ unit: "grapheme", maxLength: 6 }),
        fc.stringMatching(/^[abs1/]{1,7}$/),
      ),
      { minLength: 1, maxLength: 3 },
    )
    .map((phrases) => phrases.join(" "));
  const prefixChoicesArbitrary = fc.array(
    fc.record({ tokenIndex: fc.nat(), length: fc.integer({ min: 1, max: 14 }) }),
    { minLength: 1, maxLength: 5 },
  );

  test("select every tool that matches the text", () => {
    fc.assert(
      fc.property(nameArbitrary, prefixChoicesArbitrary, (name, prefixChoices) => {
        const tokens = getMatchTokens(name);
        fc.pre(tokens.length > 0);
        const text = prefixChoices
          .map(({ tokenIndex, length }) =>
            [...tokens[tokenIndex % tokens.length]].slice(0, length).join(""),
          )
          .join(" ");
        fc.pre(matchesSearch(text, name));
        expect(isSelectedByKeys(text, name)).toBe(true);
      }),
      { numRuns: 500 },
    );
  });

  test("tell corded from cordless without reading the tool", () => {
    expect(isSelectedByKeys("corded drill", "Cordless Drill")).toBe(false);
  });

  test.each([
    "a b c d e f g h i j k l m n o p q r s t u v w x y z ж ф ц ч",
    "weedeater shopvac jackhammer scantool drainsnake hexkey edger",
  ])("of %j stay far below Firestore's 40,000 index entries a document", (name) => {
    const { searchKeys } = getSearchFields(name.slice(0, LIMITS.toolNameMaxLength));
    expect(searchKeys.length).toBeLessThan(5000);
  });

  test("nameTokens holds the normalized words of the name", () => {
    expect(getSearchFields("Orbital  SANDER!").nameTokens).toEqual(["orbital", "sander"]);
  });
});

test.each([
  ["dr", true],
  [" d ", false],
  ["?!", false],
])("isSearchable(%j) is %j", (text, expected) => {
  expect(isSearchable(text)).toBe(expected);
});

test.each([
  ["hamer", "hammer"],
  ["Drlil", "drill"],
  ["presure washr", "pressure washer"],
  ["makita chainsow", "makita chainsaw"],
  ["weelbarow", "wheelbarrow"],
  ["drills", null],
  ["sand", null],
  ["theodolite", null],
])("suggestSpelling(%j) is %j", (text, expected) => {
  expect(suggestSpelling(text)).toBe(expected);
});
