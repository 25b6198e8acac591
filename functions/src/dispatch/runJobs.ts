import { subMinutes } from "date-fns/subMinutes";
import * as logger from "firebase-functions/logger";
import { z } from "zod";

import { iteratePages, parseDocument } from "../core/documents";
import type { Server } from "../core/server";
import { JOBS } from "./registry";

/** Longer than the job function's timeout, so a job this old is no longer running. */
const STALE_JOB_MINUTES = 10;

const storedJobSchema = z.object({ type: z.string(), payload: z.unknown() });

/** Runs `jobs/{jobId}` and deletes it. A job that throws stays for `retryStaleJobs`. */
export async function runJob(server: Server, jobId: string): Promise<void> {
  const snapshot = await server.db.doc(`jobs/${jobId}`).get();
  if (!snapshot.exists) return;

  const { type, payload } = parseDocument(snapshot, storedJobSchema);
  const job = JOBS.find((candidate) => candidate.type === type);
  if (!job) throw new Error(`Job ${jobId} has the unregistered type "${type}".`);

  await job.run(server, job.payloadSchema.parse(payload));
  await snapshot.ref.delete();
}

export async function retryStaleJobs(server: Server): Promise<void> {
  const cutoff = subMinutes(server.getNow(), STALE_JOB_MINUTES);
  const staleJobs = server.db.collection("jobs").where("createdAt", "<", cutoff);
  for await (const page of iteratePages(staleJobs)) {
    for (const { id } of page) {
      await runJob(server, id).catch((error) => logger.error(`Job ${id} failed.`, error));
    }
  }
}
