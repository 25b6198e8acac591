import { getMemberPath, getPickupDirectionsPath, getToolPath } from "@domain/common/paths";

import type { CommandHandler } from "../core/serverModule";
import { declineRequestsForDeletedTool } from "../loans/toolLifecycle";
import { updateToolPhotos } from "../media/photoReferences";
import { readOwnTool } from "./readOwnTool";

/** Approved and active loans hold their own copy of what they show, so they go on. */
export const deleteTool: CommandHandler<"deleteTool"> = async (context, { toolId }) => {
  const { transaction, member } = context;
  const tool = await readOwnTool(context, toolId);
  await Promise.all([
    updateToolPhotos(context, { previousUrls: tool.photoUrls, nextUrls: [] }),
    declineRequestsForDeletedTool(context, toolId),
  ]);

  transaction.delete(getToolPath(toolId));
  transaction.delete(getPickupDirectionsPath(toolId));
  transaction.update(getMemberPath(member.id), { toolCount: member.toolCount - 1 });
  return {};
};
