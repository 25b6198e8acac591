import { z } from "zod";

import { syncSavedSearchAreas } from "../alerts/memberLifecycle";
import { syncChatMemberCopies } from "../chat/memberLifecycle";
import type { Job } from "../core/jobs";
import { syncLoanMemberCopies } from "../loans/memberLifecycle";
import { syncSosMemberCopies } from "../sos/memberLifecycle";
import { syncToolLocations, syncToolOwnerFields } from "../tools/memberLifecycle";

/** Rewrites every denormalized copy of a member's home and public point. */
export const syncHomeCopiesJob: Job<{ uid: string }> = {
  type: "syncHomeCopies",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    await syncSavedSearchAreas(server, uid);
    await syncToolLocations(server, uid);
  },
};

/** Rewrites every denormalized copy of a member's name and home. */
export const syncMemberCopiesJob: Job<{ uid: string }> = {
  type: "syncMemberCopies",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    await syncToolOwnerFields(server, uid);
    await syncLoanMemberCopies(server, uid);
    await syncChatMemberCopies(server, uid);
    await syncSosMemberCopies(server, uid);
    await syncHomeCopiesJob.run(server, { uid });
  },
};
