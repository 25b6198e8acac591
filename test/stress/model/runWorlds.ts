import { range } from "es-toolkit";

import { recordViolation } from "../violations";
import { HOME_ADDRESS } from "./candidates";
import { STEPS } from "./steps";
import { incrementCount, World } from "./world";

const MEMBER_COUNT = 4;
export const WORLD_COMMAND_COUNT = 80;

async function createMembers(world) {
  for (const index of range(MEMBER_COUNT)) {
    const input = { displayName: `Neighbor ${index}`, homeAddress: HOME_ADDRESS };
    const uid = `member-${index}`;
    await world.sendCall({ uid, command: "createProfile", id: `profile-${index}`, input });
  }
  await world.checkState();
}

/** Stops at the first violation, since every later step would repeat it. */
async function runWorld(seed, report) {
  const world = new World(seed, WORLD_COMMAND_COUNT, report);
  try {
    await createMembers(world);
    while (world.progress < 1) {
      const { run } = world.random.drawWeighted(STEPS);
      world.server.advanceTime({ seconds: 1 });
      world.log.push(`${world.server.getNow().toISOString()} ${run.name}`);
      incrementCount(report.stepCounts, run.name);
      await run(world);
    }
    const events = world.state.loans.flatMap((loan) => loan.events);
    for (const { type } of events) incrementCount(report.loanEventCounts, type);
  } catch (error) {
    recordViolation(report, seed, error, world.log);
  } finally {
    report.commandCount += world.commandCount;
    await world.server.close();
  }
}

export function createReport() {
  return {
    commandCount: 0,
    violations: [],
    successCounts: {},
    rejectionCounts: {},
    stepCounts: {},
    loanEventCounts: {},
  };
}

/**
 * Sends random commands to the real handlers, in one world for each of `seeds`.
 * `concurrency` worlds run at once, since a lock conflict idles a world for seconds.
 */
export async function runWorlds({ seeds, concurrency = seeds.length, report = createReport() }) {
  const remainingSeeds = [...seeds];
  async function runRemainingWorlds() {
    while (remainingSeeds.length > 0) await runWorld(remainingSeeds.shift(), report);
  }
  await Promise.all(range(concurrency).map(runRemainingWorlds));
  return report;
}
