import { completeToolName, getCatalogEntry, TOOL_CATALOG } from "@domain/tools/catalog";

function getCompletedNames(text) {
  return completeToolName(text).map((entry) => entry.name);
}

test("catalog ids are unique", () => {
  expect(new Set(TOOL_CATALOG.map((entry) => entry.id)).size).toBe(TOOL_CATALOG.length);
});

test("getCatalogEntry rejects an unknown id", () => {
  expect(() => getCatalogEntry("anvil")).toThrow('No catalog entry has id "anvil".');
});

describe("completeToolName", () => {
  test("ranks a name that starts with the text before one that contains it", () => {
    expect(getCompletedNames("SAND")).toEqual(["Sander", "Orbital Sander", "Belt Sander"]);
  });

  test("ranks an exact name first", () => {
    expect(getCompletedNames("hammer")[0]).toBe("Hammer");
  });

  test("completes an alias to the catalog name", () => {
    expect(getCompletedNames("weed wh")).toEqual(["String Trimmer"]);
  });

  test("returns nothing for a single letter", () => {
    expect(getCompletedNames("s")).toEqual([]);
  });
});
