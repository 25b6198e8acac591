import { randomUUID } from "node:crypto";

import { add } from "date-fns/add";
import { deleteApp, initializeApp } from "firebase-admin/app";

import { COMMANDS } from "@domain/commands";
import { createServer } from "@functions/core/server";
import { runCommand } from "@functions/dispatch/runCommand";
import { runJob } from "@functions/dispatch/runJobs";
import { runScheduledTasks } from "@functions/dispatch/runScheduledTasks";

import { createDevServerAdapters } from "../../dev/functions/adapters";
import { callEmulator } from "../../dev/runtime/callEmulator";
import { TEST_PORTS } from "../../dev/runtime/environment";
import { assertIndexesDeclared } from "./indexes";

/** 10:00 on June 1 in Portland, Oregon. */
const DEFAULT_NOW = "2030-06-01T17:00:00Z";

/**
 * The real handlers, in this process, on an empty project of the emulators and a settable clock.
 * Triggers do not fire for that project: call `runJobs` or a trigger's handler instead.
 */
export function createTestServer({ adapters = {} } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  let now = new Date(DEFAULT_NOW);

  const server = {
    ...createServer(app, (db) => ({ ...createDevServerAdapters(db), ...adapters })),
    projectId,
    getNow: () => now,
    setNow(instant) {
      now = new Date(instant);
    },
    advanceTime(duration) {
      now = add(now, duration);
    },

    /** `member` is `{ uid, email }`, or null for a visitor. */
    async runCommand(member, command, input = {}, { id = randomUUID(), signedInAt = now } = {}) {
      const caller = member && { uid: member.uid, email: member.email, signedInAt };
      const result = await runCommand(server, caller, { command, id, input });
      return COMMANDS[command].result.parse(result);
    },

    /** Runs queued jobs, and the jobs that they queue, until none is left. */
    async runJobs() {
      const { docs } = await server.db.collection("jobs").get();
      for (const job of docs) await runJob(server, job.id);
      if (docs.length > 0) await server.runJobs();
    },

    runScheduledTasks: () => runScheduledTasks(server),

    async readDocument(path) {
      const snapshot = await server.db.doc(path).get();
      return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
    },

    async readCollection(path) {
      const { docs } = await server.db.collection(path).get();
      return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
    },

    async close() {
      await server.db.terminate();
      await deleteApp(app);
      await assertIndexesDeclared(projectId);
      const databasePath = `projects/${projectId}/databases/(default)/documents`;
      await callEmulator(TEST_PORTS.firestore, "DELETE", `emulator/v1/${databasePath}`);
    },
  };
  return server;
}
