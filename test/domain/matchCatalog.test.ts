import { matchCatalogEntry } from "@domain/tools/matchCatalog";

test.each([
  ["DeWalt 20V cordless DRILL", "Drill"],
  ["Bosch hammer drill", "Hammer Drill"],
  ["chain saw", "Chainsaw"],
  ["Two old shovels", "Shovel"],
  ["Ukulele", undefined],
  ["", undefined],
])("matchCatalogEntry(%j) finds %s", (toolName, expectedName) => {
  expect(matchCatalogEntry(toolName)?.name).toBe(expectedName);
});
