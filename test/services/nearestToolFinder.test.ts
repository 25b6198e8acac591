import { range } from "es-toolkit";
import fc from "fast-check";

import { createBrowseFinder, createSearchFinder } from "@/services/nearby/finders";
import { BROWSE_FIRST_PAGE_MIN_SIZE, BROWSE_PAGE_SIZE } from "@/services/nearby/nearbyQueries";
import { FINDER_MAX_COUNT } from "@/services/nearby/nearestToolFinder";
import { getDestinationPoint } from "@domain/common/geo";
import { LIMITS } from "@domain/limits";
import { matchesSearch } from "@domain/search/query";

import { findByBruteForce, getToolIds } from "../../bench/nearby/baselines";
import { MemoryDatabase } from "../../bench/nearby/memoryDatabase";
import { CITY_CENTER, createRandom, createTool, samplePoint } from "../../bench/nearby/worlds";

const NAMES = ["Cordless Drill", "Corded Drill", "DeWalt Cordless Drill", "Orbital Sander"];
const OWNER_IDS = ["ana", "ben", "cal"];
/** The 120 documents of Home's first view, less 56 for the session and 10 for thumbnails. */
const FIRST_PAGE_MAX_DOCUMENTS = 54;
/** The 150 documents of Search's first view, less 15 for thumbnails. */
const SEARCH_MAX_DOCUMENTS = 135;

const centerArbitrary = fc.constantFrom(
  CITY_CENTER,
  { lat: 0, lng: 0 },
  { lat: 51.88, lng: 179.99 },
  { lat: -14.27, lng: -170.7 },
  { lat: 89.99, lng: 10 },
);
const clustersArbitrary = fc.array(
  fc.record({
    distanceKm: fc.constantFrom(0, 0.3, 2, 4.9, 6, 40, 3000, 15_000),
    bearing: fc.integer({ min: 0, max: 23 }).map((step) => step * 15),
    deviationKm: fc.constantFrom(0, 0.005, 0.5, 5),
    toolCount: fc.constantFrom(1, 15, 40, 119, 120, 121, 300),
  }),
  { maxLength: 5 },
);

function createDatabase(center, clusters) {
  const random = createRandom(1);
  const tools = clusters.flatMap(
    ({ distanceKm = 0, bearing = 0, deviationKm = 0, toolCount, fields }) => {
      const clusterCenter = getDestinationPoint(center, distanceKm, bearing);
      return range(toolCount).map((index) => ({
        ...createTool(
          random,
          deviationKm ? samplePoint(random, clusterCenter, deviationKm) : clusterCenter,
        ),
        name: NAMES[index % NAMES.length],
        ownerId: OWNER_IDS[index % OWNER_IDS.length],
        ...fields,
      }));
    },
  );
  return new MemoryDatabase(tools);
}

function createFinder(database, request = {}) {
  const defaults = { center: CITY_CENTER, radiusKm: 5, blockedIds: [] };
  return createBrowseFinder(database.createSource, { ...defaults, ...request });
}

function findFirstPage(finder) {
  return finder.findNearest(BROWSE_PAGE_SIZE, BROWSE_FIRST_PAGE_MIN_SIZE);
}

async function searchTools(database, request) {
  const finder = await createSearchFinder(database.createSource, request);
  return finder.findNearest(50);
}

test("every page of Browse equals brute force", async () => {
  await fc.assert(
    fc.asyncProperty(
      centerArbitrary,
      clustersArbitrary,
      fc.constantFrom(1, 2, 5, 10, 25),
      fc.subarray(OWNER_IDS),
      async (center, clusters, radiusKm, blockedIds) => {
        const database = createDatabase(center, clusters);
        const finder = createFinder(database, { center, radiusKm, blockedIds });
        const visibleTools = database.tools.filter((tool) => !blockedIds.includes(tool.ownerId));
        const expectedIds = getToolIds(findByBruteForce(visibleTools, center, radiusKm, Infinity));
        const firstIds = getToolIds((await findFirstPage(finder)).tools);
        const firstCount = Math.max(firstIds.length, BROWSE_FIRST_PAGE_MIN_SIZE);
        expect(firstIds).toEqual(expectedIds.slice(0, firstCount));
        for (const count of [30, 60, 150, 400]) {
          const { tools, hasMore } = await finder.findNearest(count);
          expect(getToolIds(tools)).toEqual(expectedIds.slice(0, count));
          expect(hasMore).toBe(expectedIds.length >= count);
        }
      },
    ),
    { numRuns: 200 },
  );
});

test("Search equals brute force", async () => {
  const textArbitrary = fc.constantFrom("dri", "drill corded", "cord drill de walt", "sand", "axe");
  await fc.assert(
    fc.asyncProperty(
      centerArbitrary,
      clustersArbitrary,
      textArbitrary,
      async (center, clusters, text) => {
        const database = createDatabase(center, clusters);
        const { tools } = await searchTools(database, {
          text,
          center,
          blockedIds: ["ana"],
        });
        const matchingNames = NAMES.filter((name) => matchesSearch(text, name));
        const matches = database.tools.filter(
          (tool) => tool.ownerId !== "ana" && matchingNames.includes(tool.name),
        );
        expect(getToolIds(tools)).toEqual(
          getToolIds(findByBruteForce(matches, center, Infinity, 50)),
        );
      },
    ),
  );
});

test("only one page of a pile of 20,000 tools on one point is downloaded", async () => {
  const database = createDatabase(CITY_CENTER, [{ distanceKm: 1, bearing: 40, toolCount: 20_000 }]);
  await createFinder(database).findNearest(30);
  expect(database.usage.documentCount).toBe(30);
});

test("the first page stays within its read budget, however many tools the member has", async () => {
  const ownToolsArbitrary = fc.record({
    distanceKm: fc.constantFrom(0.2, 0.3, 0.4),
    bearing: fc.nat(359),
    toolCount: fc.nat(LIMITS.toolMaxCount),
  });
  await fc.assert(
    fc.asyncProperty(ownToolsArbitrary, fc.nat(150), async (ownTools, toolCount) => {
      const database = createDatabase(CITY_CENTER, [{ deviationKm: 1, toolCount }, ownTools]);
      await findFirstPage(createFinder(database));
      expect(database.usage.documentCount).toBeLessThanOrEqual(FIRST_PAGE_MAX_DOCUMENTS);
    }),
  );
});

test("a search from far outside a city stays within its read budget", async () => {
  const database = createDatabase(CITY_CENTER, [{ deviationKm: 14, toolCount: 4000 }]);
  for (const bearing of range(0, 360, 20)) {
    database.resetUsage();
    const center = getDestinationPoint(CITY_CENTER, 1000, bearing);
    await searchTools(database, { text: "drill", center, blockedIds: [] });
    expect(database.usage.documentCount).toBeLessThanOrEqual(SEARCH_MAX_DOCUMENTS);
  }
});

test("a blocked owner's pile is passed in growing pages", async () => {
  const database = createDatabase(CITY_CENTER, [
    { deviationKm: 0.05, toolCount: 29, fields: { ownerId: "ben" } },
    { distanceKm: 1, toolCount: LIMITS.toolMaxCount, fields: { ownerId: "ana" } },
  ]);
  await createFinder(database, { blockedIds: ["ana"] }).findNearest(30);
  expect(database.usage.roundTripCount).toBeLessThan(30);
});

test("asking again for the same count reads nothing", async () => {
  const database = createDatabase(CITY_CENTER, [{ deviationKm: 2, toolCount: 1000 }]);
  const finder = createFinder(database);
  await finder.findNearest(30);
  database.resetUsage();
  await finder.findNearest(30);
  expect(database.usage.readCount).toBe(0);
});

test("a third word that no tool has costs only counts", async () => {
  const database = createDatabase(CITY_CENTER, [{ deviationKm: 2, toolCount: 1000 }]);
  await searchTools(database, {
    text: "cordless drill zzz",
    center: CITY_CENTER,
    blockedIds: [],
  });
  expect(database.usage.documentCount).toBe(0);
});

test("a finder that rejects nearly every tool stops at its limit with an exact prefix", async () => {
  const database = createDatabase(CITY_CENTER, [
    { toolCount: 1, fields: { id: "near", ownerId: "ben" } },
    { deviationKm: 1, toolCount: 3 * FINDER_MAX_COUNT, fields: { ownerId: "ana" } },
    { distanceKm: 4.9, toolCount: 1, fields: { id: "far", ownerId: "ben" } },
  ]);
  const { tools, hasMore } = await createFinder(database, { blockedIds: ["ana"] }).findNearest(30);
  expect({ ids: getToolIds(tools), hasMore }).toEqual({ ids: ["near"], hasMore: true });
  expect(database.usage.readCount).toBeLessThan(1.3 * FINDER_MAX_COUNT);
});
