import { compact } from "es-toolkit";
import { z } from "zod";

import { getMemberPath, getToolPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";
import { getListedStatus, getStatusFields, toolSchema } from "@domain/tools/tool";

import type { Job } from "../core/jobs";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { cancelMemberLoans } from "../loans/cancelMemberLoans";
import { iterateToolIdPages } from "../tools/memberLifecycle";

/** `isPausedBySuspension` keeps a reinstatement from undoing the owner's own pause. */
const storedToolSchema = toolSchema.extend({ isPausedBySuspension: z.boolean().default(false) });

/** Reads the owner in each page's transaction, so jobs that run out of order agree. */
async function syncTools({ transaction }: TransactionContext, uid: string, toolIds: string[]) {
  const [owner, tools] = await Promise.all([
    transaction.get(getMemberPath(uid), memberSchema),
    transaction.getAll(toolIds.map(getToolPath), storedToolSchema),
  ]);
  for (const tool of compact(tools)) {
    if (owner?.status === "suspended" && tool.status !== "paused") {
      transaction.update(getToolPath(tool.id), {
        ...getStatusFields("paused"),
        isPausedBySuspension: true,
      });
    } else if (owner?.status === "active" && tool.isPausedBySuspension) {
      transaction.update(getToolPath(tool.id), {
        ...getStatusFields(getListedStatus(tool.bookings)),
        isPausedBySuspension: false,
      });
    }
  }
}

/** Pauses a suspended member's tools and cancels their unstarted loans, or resumes the tools. */
export const syncSuspensionJob: Job<{ uid: string }> = {
  type: "syncSuspension",
  payloadSchema: z.object({ uid: z.string() }),
  async run(server, { uid }) {
    for await (const toolIds of iterateToolIdPages(server, uid)) {
      await runTransaction(server, (context) => syncTools(context, uid, toolIds));
    }
    const member = await server.db.doc(getMemberPath(uid)).get();
    if (member.get("status") === "suspended") await cancelMemberLoans(server, uid);
  },
};
