import { compact, isEqual } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { z } from "zod";

import { getAccountPath, getMemberPath, getToolPath } from "@domain/common/paths";
import { accountSchema } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";
import { toolSchema, type Tool } from "@domain/tools/tool";

import { listingAlertsJob } from "../alerts/savedSearches";
import { iteratePages } from "../core/documents";
import { enqueueJob, type Job } from "../core/jobs";
import { processDocuments } from "../core/processDocuments";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { removeListing } from "./deleteTool";
import { getLocationFields, getOwnerFields } from "./derivedFields";

const PAGE_SIZE = 50;

function createOwnerToolsQuery({ db }: Server, ownerId: string): Query {
  return db.collection("tools").where("ownerId", "==", ownerId).select();
}

/**
 * Moving, unlisting or deleting a tool rewrites the index entries of all its search keys. They
 * count toward a transaction's 10 MiB, so each tool gets a transaction of its own.
 */
export function processOwnerTools(
  server: Server,
  ownerId: string,
  callback: (context: TransactionContext, tool: Tool) => Promise<void>,
): Promise<void> {
  return processDocuments(server, createOwnerToolsQuery(server, ownerId), toolSchema, callback);
}

/** Reads the owner in each page's transaction, so that a slower, older job writes nothing stale. */
export async function syncToolOwnerFields(server: Server, uid: string): Promise<void> {
  for await (const page of iteratePages(createOwnerToolsQuery(server, uid), PAGE_SIZE)) {
    const toolPaths = page.map(({ ref }) => ref.path);
    await runTransaction(server, async ({ transaction }) => {
      const [owner, tools] = await Promise.all([
        transaction.get(getMemberPath(uid), memberSchema),
        transaction.getAll(toolPaths, toolSchema),
      ]);
      if (!owner) return;
      const fields = getOwnerFields(owner);
      const staleTools = compact(tools).filter((tool) => !isEqual(tool, { ...tool, ...fields }));
      for (const { id } of staleTools) transaction.update(getToolPath(id), fields);
    });
  }
}

/** Only tools hold a copy of the rating, so this reads none of the member's history. */
export const syncRatingCopiesJob: Job<{ uid: string }> = {
  type: "syncRatingCopies",
  payloadSchema: z.object({ uid: z.string() }),
  run: (server, { uid }) => syncToolOwnerFields(server, uid),
};

/** Moves the tools that use the public point of `uid` to its current position. */
export function syncToolLocations(server: Server, uid: string): Promise<void> {
  return processOwnerTools(server, uid, async (context, tool) => {
    if (!tool.usesPublicPoint) return;
    const [owner, account] = await Promise.all([
      context.transaction.get(getMemberPath(uid), memberSchema),
      context.transaction.get(getAccountPath(uid), accountSchema),
    ]);
    if (!owner || !account) return;

    const fields = await getLocationFields(account.publicPoint, owner, account);
    if (isEqual(tool, { ...tool, ...fields })) return;
    context.transaction.update(getToolPath(tool.id), fields);
    if (tool.geohash !== fields.geohash) enqueueJob(context, listingAlertsJob, { toolId: tool.id });
  });
}

export function removeToolMemberData(server: Server, uid: string): Promise<void> {
  return processOwnerTools(server, uid, removeListing);
}
