import type { Server } from "../core/server";
import { SCHEDULED_TASKS } from "./registry";
import { retryStaleJobs } from "./runJobs";

/** Runs the scheduled tasks concurrently, so that a failing or slow one stops no other. */
export async function runScheduledTasks(server: Server): Promise<void> {
  const tasks = [...SCHEDULED_TASKS, retryStaleJobs];
  const errors: unknown[] = [];
  await Promise.all(tasks.map((runTask) => runTask(server).catch((error) => errors.push(error))));
  if (errors.length > 0) {
    throw new AggregateError(errors, `Scheduled tasks failed: ${errors.join("; ")}`);
  }
}
