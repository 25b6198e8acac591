import { compact, isEqual } from "es-toolkit";
import { z } from "zod";

import { getAccountPath, getMemberPath, getToolPath } from "@domain/common/paths";
import { accountSchema } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";
import { toolSchema } from "@domain/tools/tool";

import { listingAlertsJob } from "../alerts/savedSearches";
import { iteratePages } from "../core/documents";
import { enqueueJob, type Job } from "../core/jobs";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { removeListing } from "./deleteTool";
import { getLocationFields, getOwnerFields } from "./derivedFields";

const PAGE_SIZE = 50;

export async function* iterateToolIdPages(
  { db }: Server,
  ownerId: string,
): AsyncGenerator<string[]> {
  const query = db.collection("tools").where("ownerId", "==", ownerId).select();
  for await (const page of iteratePages(query, PAGE_SIZE)) yield page.map(({ id }) => id);
}

/** Rewrites the owner's name and rating on each tool, and moves those on the public point. */
export async function syncToolMemberCopies(server: Server, uid: string): Promise<void> {
  for await (const toolIds of iterateToolIdPages(server, uid)) {
    await runTransaction(server, (context) => syncTools(context, uid, toolIds));
  }
}

/** Only tools hold a copy of the rating, so this reads none of the member's history. */
export const syncRatingCopiesJob: Job<{ uid: string }> = {
  type: "syncRatingCopies",
  payloadSchema: z.object({ uid: z.string() }),
  run: (server, { uid }) => syncToolMemberCopies(server, uid),
};

/** Reads the owner inside the transaction, so that a slower, older job cannot write stale values. */
async function syncTools(context: TransactionContext, uid: string, toolIds: string[]) {
  const { transaction } = context;
  const [owner, account, tools] = await Promise.all([
    transaction.get(getMemberPath(uid), memberSchema),
    transaction.get(getAccountPath(uid), accountSchema),
    transaction.getAll(toolIds.map(getToolPath), toolSchema),
  ]);
  if (!owner || !account) return;

  const publicPointFields = await getLocationFields(account.publicPoint, owner, account);
  for (const tool of compact(tools)) {
    const fields = { ...getOwnerFields(owner), ...(tool.usesPublicPoint && publicPointFields) };
    if (isEqual(tool, { ...tool, ...fields })) continue;
    transaction.update(getToolPath(tool.id), fields);
    if (tool.usesPublicPoint && tool.geohash !== publicPointFields.geohash) {
      enqueueJob(context, listingAlertsJob, { toolId: tool.id });
    }
  }
}

export async function removeToolMemberData(server: Server, uid: string): Promise<void> {
  for await (const toolIds of iterateToolIdPages(server, uid)) {
    for (const toolId of toolIds) {
      await runTransaction(server, async (context) => {
        const tool = await context.transaction.get(getToolPath(toolId), toolSchema);
        if (tool) await removeListing(context, tool);
      });
    }
  }
}
