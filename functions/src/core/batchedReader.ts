import { setImmediate } from "node:timers/promises";

import { memoize } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";

/** Returns a function that reads each path once, and concurrent paths in one `readBatch` call. */
export function createBatchedReader(readBatch: (paths: string[]) => Promise<DocumentSnapshot[]>) {
  const queuedPaths: string[] = [];
  let nextBatch: Promise<DocumentSnapshot[]> | null = null;

  async function readQueuedPaths(): Promise<DocumentSnapshot[]> {
    await setImmediate();
    nextBatch = null;
    return readBatch(queuedPaths.splice(0));
  }

  return memoize(async (path: string) => {
    const index = queuedPaths.length;
    queuedPaths.push(path);
    nextBatch ??= readQueuedPaths();
    return (await nextBatch)[index];
  });
}
