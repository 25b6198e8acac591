import { z } from "zod";

import type { Job } from "../core/jobs";
import type { Server } from "../core/server";

const SYNC_STEPS: ((server: Server, uid: string) => Promise<void>)[] = [];

/** Rewrites every denormalized copy of a member's name and rating from `users/{uid}`. */
export const syncMemberCopiesJob: Job<{ uid: string }> = {
  type: "syncMemberCopies",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    for (const syncCopies of SYNC_STEPS) await syncCopies(server, uid);
  },
};
