import { getMemberPath, getPickupDirectionsPath, getToolPath } from "@domain/common/paths";
import type { Member } from "@domain/members/member";
import type { Tool } from "@domain/tools/tool";

import type { CommandHandler } from "../core/handlers";
import type { TransactionContext } from "../core/transaction";
import { declineRequestsForDeletedTool } from "../loans/toolLifecycle";
import { releasePhotos } from "../media/photoReferences";
import { readOwnTool } from "./readOwnTool";

/** Approved and active loans hold their own copy of what they show, so they go on. */
export async function removeListing(context: TransactionContext, tool: Tool): Promise<void> {
  await Promise.all([
    releasePhotos(context, "toolReferenceCount", tool.photoUrls),
    declineRequestsForDeletedTool(context, tool.id),
  ]);
  context.transaction.delete(getToolPath(tool.id));
  context.transaction.delete(getPickupDirectionsPath(tool.id));
}

/** Removes `tool` and subtracts it from the tool count of `owner`. */
export function deleteOwnerTool(
  context: TransactionContext,
  owner: Member,
  tool: Tool,
): Promise<void> {
  context.transaction.update(getMemberPath(owner.id), { toolCount: owner.toolCount - 1 });
  return removeListing(context, tool);
}

export const deleteTool: CommandHandler<"deleteTool"> = async (context, { toolId }) => {
  await deleteOwnerTool(context, context.member, await readOwnTool(context, toolId));
  return {};
};
