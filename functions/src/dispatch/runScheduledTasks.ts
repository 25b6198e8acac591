import type { Server } from "../core/server";
import { SCHEDULED_TASKS } from "./registry";
import { retryStaleJobs } from "./runJobs";

/** Runs the scheduled tasks concurrently, so that a failing or slow one stops no other. */
export async function runScheduledTasks(server: Server): Promise<void> {
  const tasks = [...SCHEDULED_TASKS, retryStaleJobs];
  const results = await Promise.allSettled(tasks.map((runTask) => runTask(server)));
  const errors = results.flatMap((result) => (result.status === "rejected" ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `Scheduled tasks failed: ${errors.join("; ")}`);
  }
}
