import { delay, memoize } from "es-toolkit";

import { getMemberPath } from "@domain/common/paths";

import { getEmulatorServer } from "../../support/emulatorServer";
import { reserveNeighborhood } from "../../support/neighborhoods";
import { arrangeEverydayData } from "./everyday";
import { createResident } from "./fixtures";
import { arrangeHandoffData } from "./handoffs";
import { arrangeLongestData } from "./longest";

async function arrangeNewcomer(server) {
  return { member: await createResident(server, "Theo Brandt") };
}

async function arrangeInactiveMember(server, status) {
  const { member } = await arrangeNewcomer(server);
  await server.db.doc(getMemberPath(member.uid)).update({ status });
  return { member };
}

const ARRANGERS = {
  visitor: () => ({ member: null }),
  newcomer: arrangeNewcomer,
  suspended: (server) => arrangeInactiveMember(server, "suspended"),
  deleted: (server) => arrangeInactiveMember(server, "deleted"),
  everyday: arrangeEverydayData,
  handoff: arrangeHandoffData,
  longest: arrangeLongestData,
};

const JOB_TIMEOUT_MS = 60_000;

/** Jobs copy ratings to tools and deliver each SOS. */
async function waitForQueuedJobs(db) {
  const deadline = Date.now() + JOB_TIMEOUT_MS;
  for (const job of await db.collection("jobs").listDocuments()) {
    while ((await job.get()).exists) {
      if (Date.now() > deadline)
        throw new Error(`${job.path} is still queued after ${JOB_TIMEOUT_MS} ms.`);
      await delay(200);
    }
  }
}

/** Arranges the data of `viewer` on the emulators, once. Resolves to `{ member, links }`. */
export const arrangeViewerData = memoize(async (viewer) => {
  const server = getEmulatorServer();
  const neighborhood = await reserveNeighborhood(server.db);
  const data = await ARRANGERS[viewer]({ ...server, neighborhood });
  await waitForQueuedJobs(server.db);
  return data;
});
