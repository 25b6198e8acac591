import { chunk, range, sum } from "es-toolkit";

import { COMMAND_NAMES } from "@domain/commands";

import { createReport, runWorlds } from "../stress/model/runWorlds";

const BATCH_WORLD_COUNT = 10;
const MAX_WORLD_COUNT = 30;
const SETUP_TIMEOUT_MS = 600_000;
const FINAL_EVENT_TYPES = [
  "declined",
  "cancelled",
  "requestExpired",
  "pickupExpired",
  "closed",
  "closedUnresolved",
];

const report = createReport();

function listUncommittedCommands() {
  return COMMAND_NAMES.filter((name) => !report.successCounts[name]);
}

function listUnreachedEventTypes() {
  return FINAL_EVENT_TYPES.filter((type) => !report.loanEventCounts[type]);
}

// A seed does not fix who wins a race, so full coverage can take more than one batch.
beforeAll(async () => {
  const firstSeed = Number(process.env.TEST_SEED ?? 1);
  for (const seeds of chunk(range(firstSeed, firstSeed + MAX_WORLD_COUNT), BATCH_WORLD_COUNT)) {
    await runWorlds({ seeds, report });
    if (listUncommittedCommands().length === 0 && listUnreachedEventTypes().length === 0) return;
  }
}, SETUP_TIMEOUT_MS);

test("random commands with replays, races and clock jumps violate no invariant", () => {
  expect(report.violations).toEqual([]);
});

test("every command commits at least once", () => {
  expect(listUncommittedCommands()).toEqual([]);
});

test("commits outnumber rejections three to one", () => {
  const rejectionCount = sum(Object.values(report.rejectionCounts));
  expect(sum(Object.values(report.successCounts))).toBeGreaterThan(3 * rejectionCount);
});

test("some loan ends in each possible way", () => {
  expect(listUnreachedEventTypes()).toEqual([]);
});
