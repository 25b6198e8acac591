import { z } from "zod";

import { getMemberPath, getToolPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";
import { getListedStatus, getStatusFields, type Tool } from "@domain/tools/tool";

import type { Job } from "../core/jobs";
import type { TransactionContext } from "../core/transaction";
import { cancelMemberLoans } from "../loans/cancelMemberLoans";
import { processOwnerTools } from "../tools/memberLifecycle";

/** `isPausedBySuspension` keeps a reinstatement from undoing the owner's own pause. */
const pauseCauseSchema = z.object({ isPausedBySuspension: z.boolean().default(false) });

/** Reads the owner in each tool's transaction, so jobs that run out of order agree. */
async function syncToolStatus({ transaction }: TransactionContext, tool: Tool): Promise<void> {
  const path = getToolPath(tool.id);
  const [owner, pauseCause] = await Promise.all([
    transaction.get(getMemberPath(tool.ownerId), memberSchema),
    transaction.get(path, pauseCauseSchema),
  ]);
  if (owner?.status === "suspended" && tool.status !== "paused") {
    transaction.update(path, { ...getStatusFields("paused"), isPausedBySuspension: true });
  } else if (owner?.status === "active" && pauseCause?.isPausedBySuspension) {
    const status = getListedStatus(tool.bookings);
    transaction.update(path, { ...getStatusFields(status), isPausedBySuspension: false });
  }
}

/** Pauses a suspended member's tools and cancels their unstarted loans, or resumes the tools. */
export const syncSuspensionJob: Job<{ uid: string }> = {
  type: "syncSuspension",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    await processOwnerTools(server, uid, syncToolStatus);
    const member = await server.db.doc(getMemberPath(uid)).get();
    if (member.get("status") === "suspended") await cancelMemberLoans(server, uid);
  },
};
