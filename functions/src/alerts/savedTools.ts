import { z } from "zod";

import { getSavedToolsPath, savedToolSchema } from "@domain/alerts/saved";
import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { toolSchema } from "@domain/tools/tool";

import type { CommandHandler } from "../core/handlers";
import type { Job } from "../core/jobs";
import { processDocuments } from "../core/processDocuments";
import { createAlert, readListedTool } from "./createAlert";

const storedSavedToolSchema = savedToolSchema.extend({ memberId: z.string() });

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

    await processDocuments(
      server,
      waitingQuery,
      storedSavedToolSchema,
      async (context, { memberId, isWaiting }) => {
        if (!isWaiting || memberId === borrowerId) return;
        const path = `${getSavedToolsPath(memberId)}/${toolId}`;
        const isCreated = await createAlert(context, memberId, tool, content);
        if (isCreated) context.transaction.update(path, { isWaiting: false });
      },
      ({ ref }) => ref.path,
    );
  },
};
