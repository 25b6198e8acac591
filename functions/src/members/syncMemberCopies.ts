import { z } from "zod";

import { syncAlertMemberCopies } from "../alerts/memberLifecycle";
import { syncChatMemberCopies } from "../chat/memberLifecycle";
import type { Job } from "../core/jobs";
import { syncLoanMemberCopies } from "../loans/memberLifecycle";
import { syncSosMemberCopies } from "../sos/memberLifecycle";
import { syncToolMemberCopies } from "../tools/memberLifecycle";

/** Rewrites every denormalized copy of a member's name, rating and public point. */
export const syncMemberCopiesJob: Job<{ uid: string }> = {
  type: "syncMemberCopies",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    await syncToolMemberCopies(server, uid);
    await syncLoanMemberCopies(server, uid);
    await syncChatMemberCopies(server, uid);
    await syncSosMemberCopies(server, uid);
    await syncAlertMemberCopies(server, uid);
  },
};
