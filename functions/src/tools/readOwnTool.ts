import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import { toolSchema, type Tool } from "@domain/tools/tool";

import type { MemberContext } from "../core/handlers";

export async function readOwnTool(context: MemberContext, toolId: string): Promise<Tool> {
  const tool = await context.transaction.get(getToolPath(toolId), toolSchema);
  if (!tool) throw new DomainError("not-found", "This tool is no longer listed.");
  if (tool.ownerId !== context.member.id) {
    throw new DomainError("permission-denied", "Only its owner can change this tool.");
  }
  return tool;
}
