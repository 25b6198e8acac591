import { fork } from "node:child_process";
import path from "node:path";
import { parseArgs } from "node:util";

import { mapValues, mergeWith, omit, range } from "es-toolkit";

import { COMMANDS } from "@domain/commands";

import { startEmulators } from "../../dev/runtime/emulators";
import { TEST_ADDRESS } from "../../dev/runtime/environment";
import { addCleanup, runScript } from "../../dev/runtime/script";
import { WORLD_COMMAND_COUNT } from "./model/runWorlds";
import { runOutboxStress, warmUpFunctions } from "./outboxStress";

const WORKER_COUNT = 2;
const WORLDS_PER_WORKER_AT_ONCE = 8;

const { values } = parseArgs({
  options: {
    commands: { type: "string", default: "10000" },
    items: { type: "string", default: "1000" },
    seed: { type: "string", default: "1" },
  },
});

function parseCount(text, name) {
  if (!/^\d+$/.test(text)) throw new Error(`--${name} must be a whole number, got "${text}".`);
  return Number(text);
}

function runWorker(seeds) {
  const worker = fork(path.join(__dirname, "model/worker.ts"));
  addCleanup(() => worker.kill());
  worker.send({ seeds, concurrency: WORLDS_PER_WORKER_AT_ONCE });
  return new Promise((resolve, reject) => {
    worker.once("message", resolve);
    worker.once("close", (code) => reject(new Error(`A worker exited with code ${code}.`)));
  });
}

/** Adds counts and concatenates lists. `mergeWith` recurses where it returns undefined. */
function addReportValues(total, value) {
  if (Array.isArray(value)) return [...total, ...value];
  return typeof value === "number" ? (total ?? 0) + value : undefined;
}

async function runModelStress({ firstSeed, commandCount }) {
  const seeds = range(firstSeed, firstSeed + Math.ceil(commandCount / WORLD_COMMAND_COUNT));
  const reports = await Promise.all(
    range(WORKER_COUNT).map((index) =>
      runWorker(seeds.filter((seed) => seed % WORKER_COUNT === index)),
    ),
  );
  return reports.reduce((total, report) => mergeWith(total, report, addReportValues));
}

async function runPhase(name, run) {
  console.log(`${name}…`);
  console.time(name);
  const report = await run();
  console.timeEnd(name);
  return report;
}

async function runStress() {
  const { commands, items, seed: firstSeed } = mapValues(values, parseCount);
  await startEmulators(TEST_ADDRESS);
  await warmUpFunctions();

  const [model, outbox] = await Promise.all([
    runPhase("Commands", () => runModelStress({ firstSeed, commandCount: commands })),
    runPhase("Outbox", () => runOutboxStress({ firstSeed, itemCount: items })),
  ]);
  console.table(
    mapValues(COMMANDS, (_, name) => ({
      committed: model.successCounts[name] ?? 0,
      rejected: model.rejectionCounts[name] ?? 0,
    })),
  );
  console.log({ steps: model.stepCounts, loanEvents: model.loanEventCounts });
  console.log(omit(outbox, ["violations"]));

  const { queued, lost, doubled } = outbox;
  const violations = model.violations.length + outbox.violations.length;
  console.log(JSON.stringify({ commands: model.commandCount, violations, queued, lost, doubled }));
  if (violations + lost + doubled > 0) process.exitCode = 1;
}

runScript(runStress);
