import { range, sum } from "es-toolkit";

import { COMMAND_NAMES } from "@domain/commands";

import { runWorlds } from "../stress/model/runWorlds";

const WORLD_COUNT = 10;
const SETUP_TIMEOUT_MS = 240_000;

let report;

beforeAll(async () => {
  const firstSeed = Number(process.env.TEST_SEED ?? 1);
  report = await runWorlds({ seeds: range(firstSeed, firstSeed + WORLD_COUNT) });
}, SETUP_TIMEOUT_MS);

test("random commands with replays, races and clock jumps violate no invariant", () => {
  expect(report.violations).toEqual([]);
});

test("every command commits at least once", () => {
  expect(COMMAND_NAMES.filter((name) => !report.successCounts[name])).toEqual([]);
});

test("commits outnumber rejections three to one", () => {
  const rejectionCount = sum(Object.values(report.rejectionCounts));
  expect(sum(Object.values(report.successCounts))).toBeGreaterThan(3 * rejectionCount);
});

test.each([
  "declined",
  "cancelled",
  "requestExpired",
  "pickupExpired",
  "closed",
  "closedUnresolved",
])("some loan ends as %s", (eventType) =>
  expect(report.loanEventCounts[eventType]).toBeGreaterThan(0),
);
