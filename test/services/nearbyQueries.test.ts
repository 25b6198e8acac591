import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { range } from "es-toolkit";
import { setLogLevel } from "firebase/firestore";

import { createBrowseQuery, createSearchQuery } from "@/services/nearby/nearbyQueries";
import { REGION_MAX_COUNT } from "@/services/nearby/nearestToolFinder";
import { getDestinationPoint } from "@domain/common/geo";
import { getSearchFields } from "@domain/search/keys";
import { getStatusFields } from "@domain/tools/tool";

import { findByBruteForce, getToolIds } from "../../bench/nearby/baselines";
import { CITY_CENTER, createRandom, createTool, samplePoint } from "../../bench/nearby/worlds";
import { createTestServer } from "../support/server";

const VIEWER = { center: CITY_CENTER, blockedIds: [] };

let server;
let environment;
let random;
let unsubscribe;

beforeEach(async () => {
  setLogLevel("silent");
  random = createRandom(1);
  server = createTestServer();
  environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  await server.db.doc("users/viewer").set({ status: "active" });
});

afterEach(async () => {
  unsubscribe();
  await environment.cleanup();
  await server.close();
});

function buildTool(distanceKm, fields = {}) {
  return { ...createTool(random, getDestinationPoint(CITY_CENTER, distanceKm, 45)), ...fields };
}

async function writeTools(tools) {
  const batch = server.db.batch();
  for (const { id, ...tool } of tools) {
    const fields = { ...tool, ...getStatusFields(tool.status), ...getSearchFields(tool.name) };
    batch.set(server.db.doc(`tools/${id}`), fields);
  }
  await batch.commit();
}

/** Subscribes to `query`. The returned function resolves to the next result that `isExpected`. */
function subscribe(query, uid = "viewer") {
  let latest;
  let notify = () => {};
  const record = (event) => {
    latest = event;
    notify();
  };
  unsubscribe = query.subscribe(environment.authenticatedContext(uid).firestore(), {
    onData: (result) => record({ result }),
    onError: (error) => record({ error }),
  });
  return (isExpected = () => true) =>
    new Promise((resolve, reject) => {
      notify = () => {
        if (latest?.error) reject(latest.error);
        else if (latest && isExpected(latest.result)) resolve(latest.result);
      };
      notify();
    });
}

function subscribeToBrowse(request = {}, uid = undefined) {
  return subscribe(createBrowseQuery({ ...VIEWER, radiusKm: 5, ...request }), uid);
}

async function searchToolIds(request) {
  const waitForResult = subscribe(createSearchQuery({ ...VIEWER, ...request }));
  return getToolIds((await waitForResult()).tools);
}

async function loadAllPages(waitForResult) {
  let result = await waitForResult();
  while (result.loadMore) {
    const loadedCount = result.tools.length;
    result.loadMore();
    result = await waitForResult(({ tools, hasMore }) => tools.length > loadedCount || !hasMore);
  }
  return result.tools;
}

describe("Browse", () => {
  test("pages through scattered and piled tools in brute-force order", async () => {
    const tools = [
      ...range(70).map(() => createTool(random, samplePoint(random, CITY_CENTER, 3))),
      ...range(REGION_MAX_COUNT + 10).map(() => buildTool(1.5, { name: "Hoe" })),
    ];
    await writeTools(tools);
    const loadedTools = await loadAllPages(subscribeToBrowse());
    expect(getToolIds(loadedTools)).toEqual(
      getToolIds(findByBruteForce(tools, CITY_CENTER, 5, Infinity)),
    );
  });

  test.each([
    { shownCount: 0, expectedCount: 10 },
    { shownCount: 30, expectedCount: 30 },
  ])(
    "the first page has $expectedCount tools when $shownCount are shown",
    async ({ shownCount, expectedCount }) => {
      // The pile lies in a corner of the first box, where it spends the budget without being certain.
      await writeTools([
        ...range(10).map(() => buildTool(0.5)),
        ...range(40).map(() => buildTool(1.3)),
      ]);
      const query = createBrowseQuery({ ...VIEWER, radiusKm: 5 }, () => shownCount);
      const { tools } = await subscribe(query)();
      expect(tools).toHaveLength(expectedCount);
    },
  );

  test("returns only the chosen category", async () => {
    await writeTools([
      buildTool(1, { id: "drill", category: "power" }),
      buildTool(2, { id: "rake", category: "garden" }),
    ]);
    const { tools } = await subscribeToBrowse({ category: "garden" })();
    expect(getToolIds(tools)).toEqual(["rake"]);
  });

  test("replaces a paused tool with the next nearest", async () => {
    const [nearest, ...others] = range(31).map((index) => buildTool(0.1 * (index + 1)));
    await writeTools([nearest, ...others]);
    const waitForResult = subscribeToBrowse();
    await waitForResult();

    await writeTools([{ ...nearest, status: "paused" }]);

    const { tools } = await waitForResult((result) => result.tools[0].id !== nearest.id);
    expect(getToolIds(tools)).toEqual(getToolIds(others));
  });

  test("stays exact when new tools overflow an open listener", async () => {
    const waitForResult = subscribeToBrowse();
    await waitForResult();
    const tools = range(REGION_MAX_COUNT * 2).map(() => ({
      ...createTool(random, samplePoint(random, CITY_CENTER, 1)),
      name: "Hoe",
    }));

    await writeTools(tools);

    const result = await waitForResult(({ hasMore }) => hasMore);
    expect(getToolIds(result.tools)).toEqual(
      getToolIds(findByBruteForce(tools, CITY_CENTER, 5, 30)),
    );
  });

  test("reports a denied query as an error", async () => {
    await expect(subscribeToBrowse({}, "unregistered")()).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});

describe("Search", () => {
  beforeEach(() =>
    writeTools([
      buildTool(1, { id: "paused", name: "Belt Sander", status: "paused" }),
      buildTool(2, { id: "drill", name: "Cordless Drill" }),
      buildTool(3, { id: "near", name: "Orbital Sander", status: "onLoan" }),
      buildTool(3000, { id: "far", name: "Floor Sander", zip: "11209" }),
    ]),
  );

  test("finds listed matches in every zip code, nearest first", async () => {
    expect(await searchToolIds({ text: "sand" })).toEqual(["near", "far"]);
  });

  test("applies the zip filter", async () => {
    expect(await searchToolIds({ text: "sand", zip: "11209" })).toEqual(["far"]);
  });

  test("accepts the longest text of the shortest words", async () => {
    const text = [..."abcdefghijklmnopqrstuvwxyz"].join(" ");
    expect(await searchToolIds({ text, zip: "97202" })).toEqual([]);
  });
});
