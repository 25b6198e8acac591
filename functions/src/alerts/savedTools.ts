import { z } from "zod";

import { getSavedToolsPath, savedToolSchema } from "@domain/alerts/saved";
import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { toolSchema } from "@domain/tools/tool";

import { iteratePages } from "../core/documents";
import type { Job } from "../core/jobs";
import type { CommandHandler } from "../core/serverModule";
import { runTransaction } from "../core/transaction";
import { createAlert, getRecipientId, readListedTool } from "./createAlert";

/** Saving a tool again renews the request for a notice. */
export const addSavedTool: CommandHandler<"addSavedTool"> = async (context, { toolId }) => {
  const { db, transaction, member, now } = context;
  const path = getSavedToolsPath(member.id);
  const [tool, savedTools] = await Promise.all([
    transaction.get(getToolPath(toolId), toolSchema),
    transaction.list(db.collection(path), savedToolSchema, LIMITS.savedToolMaxCount),
  ]);
  if (tool?.ownerId === member.id) {
    throw new DomainError("failed-precondition", "This tool is already in your Garage.");
  }
  if (!tool || tool.status === "paused") {
    throw new DomainError("not-found", "This tool is no longer listed.");
  }
  if (savedTools.filter(({ id }) => id !== toolId).length >= LIMITS.savedToolMaxCount) {
    const message = `You can save up to ${LIMITS.savedToolMaxCount} tools. Remove one in your Garage first.`;
    throw new DomainError("resource-exhausted", message);
  }
  transaction.set(`${path}/${toolId}`, {
    memberId: member.id,
    toolId,
    isWaiting: true,
    createdAt: now,
  });
  return {};
};

/** Notifies the members who wait for a tool, except the borrower who has just returned it. */
export const toolBackAlertsJob: Job<{ toolId: string; borrowerId?: string }> = {
  type: "toolBackAlerts",
  payloadSchema: z.object({ toolId: z.string(), borrowerId: z.string().optional() }),
  async run(server, { toolId, borrowerId }) {
    const tool = await readListedTool(server, toolId);
    if (tool?.status !== "available") return;
    const content = {
      title: `${tool.name} is back`,
      body: `The tool you saved is available again from ${tool.ownerName}.`,
    };
    const waitingQuery = server.db
      .collectionGroup("savedTools")
      .where("toolId", "==", toolId)
      .where("isWaiting", "==", true)
      .orderBy("createdAt");

    for await (const page of iteratePages(waitingQuery)) {
      const snapshots = page.filter((snapshot) => getRecipientId(snapshot) !== borrowerId);
      await Promise.all(
        snapshots.map((snapshot) =>
          runTransaction(server, async (context) => {
            const savedTool = await context.transaction.get(snapshot.ref.path, savedToolSchema);
            if (
              savedTool?.isWaiting &&
              (await createAlert(context, getRecipientId(snapshot), tool, content))
            ) {
              context.transaction.update(snapshot.ref.path, { isWaiting: false });
            }
          }),
        ),
      );
    }
  },
};
