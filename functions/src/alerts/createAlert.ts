import { createLink } from "@domain/common/links";
import { getToolPath } from "@domain/common/paths";
import { toolSchema, type Tool } from "@domain/tools/tool";

import { parseDocument } from "../core/documents";
import type { Server } from "../core/server";
import type { TransactionContext } from "../core/transaction";
import { createNotice } from "../notices/createNotice";
import { isContactBlocked } from "../safety/contact";

/** Resolves to null if the tool was paused or deleted after its job was queued. */
export async function readListedTool({ db }: Server, toolId: string): Promise<Tool | null> {
  const snapshot = await db.doc(getToolPath(toolId)).get();
  return snapshot.get("isListed") === true ? parseDocument(snapshot, toolSchema) : null;
}

/** Creates a notice about `tool` unless a block forbids it. Resolves to whether it did. */
export async function createAlert(
  context: TransactionContext,
  recipientId: string,
  tool: Tool,
  content: { title: string; body: string },
): Promise<boolean> {
  if (await isContactBlocked(context, recipientId, tool.ownerId)) return false;
  return createNotice(context, recipientId, {
    ...content,
    category: "alerts",
    link: createLink("tool", tool.id),
  });
}
