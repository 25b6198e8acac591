import { filterBrowseTools, filterSearchTools } from "@/services/nearby/cachedTools";
import { getDestinationPoint } from "@domain/common/geo";

import { getToolIds } from "../../bench/nearby/baselines";
import { CITY_CENTER, createRandom, createTool } from "../../bench/nearby/worlds";

const VIEWER = { center: CITY_CENTER, blockedIds: ["blockedOwner"] };
const TOOLS = [
  { id: "far", distanceKm: 8, zip: "11209" },
  { id: "near", distanceKm: 2 },
  { id: "rake", distanceKm: 1, name: "Rake", category: "garden" },
  { id: "paused", distanceKm: 1, status: "paused" },
  { id: "blocked", distanceKm: 1, ownerId: "blockedOwner" },
].map(({ distanceKm, ...fields }) => ({
  ...createTool(createRandom(1), getDestinationPoint(CITY_CENTER, distanceKm, 0)),
  name: "Drill",
  category: "power",
  ...fields,
}));

test.each([
  [{ radiusKm: 5 }, ["rake", "near"]],
  [{ radiusKm: 10, category: "power" }, ["near", "far"]],
])("filterBrowseTools with %j returns %j", (request, expectedIds) => {
  expect(getToolIds(filterBrowseTools(TOOLS, { ...VIEWER, ...request }))).toEqual(expectedIds);
});

test.each([
  [{ text: "drills" }, ["near", "far"]],
  [{ text: "drills", zip: "11209" }, ["far"]],
])("filterSearchTools with %j returns %j", (request, expectedIds) => {
  expect(getToolIds(filterSearchTools(TOOLS, { ...VIEWER, ...request }))).toEqual(expectedIds);
});
