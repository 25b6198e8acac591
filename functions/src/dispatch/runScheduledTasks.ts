import type { Server } from "../core/server";
import { SCHEDULED_TASKS } from "./registry";
import { retryStaleJobs } from "./runJobs";

/** Runs every scheduled task. One task's failure does not stop the others. */
export async function runScheduledTasks(server: Server): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of [...SCHEDULED_TASKS, retryStaleJobs]) {
    await runTask(server).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Scheduled tasks failed: ${errors.join("; ")}`);
  }
}
