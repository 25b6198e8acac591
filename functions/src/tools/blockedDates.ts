import type { DateRange } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import {
  addDateRange,
  getBlockDatesError,
  getCurrentBlockedRanges,
  subtractDateRange,
} from "@domain/tools/blockedRanges";
import type { Tool } from "@domain/tools/tool";

import type { CommandHandler, MemberContext } from "../core/handlers";
import { consumeRateLimit } from "../core/rateLimit";
import { readOwnTool } from "./readOwnTool";

export const blockToolDates: CommandHandler<"blockToolDates"> = async (context, input) => {
  const tool = await readOwnTool(context, input.toolId);
  const error = getBlockDatesError(tool, input, context.now);
  if (error) throw error;
  await saveBlockedRanges(context, tool, addDateRange(tool.blockedRanges, input));
  return {};
};

export const unblockToolDates: CommandHandler<"unblockToolDates"> = async (context, input) => {
  const tool = await readOwnTool(context, input.toolId);
  await saveBlockedRanges(context, tool, subtractDateRange(tool.blockedRanges, input));
  return {};
};

async function saveBlockedRanges(context: MemberContext, tool: Tool, ranges: DateRange[]) {
  const { transaction, member, now } = context;
  const blockedRanges = getCurrentBlockedRanges({ ...tool, blockedRanges: ranges }, now);
  if (blockedRanges.length > LIMITS.toolBlockedRangeMaxCount) {
    throw new DomainError(
      "resource-exhausted",
      `A tool can have up to ${LIMITS.toolBlockedRangeMaxCount} blocked periods. Unblock one first.`,
    );
  }
  await consumeRateLimit(context, "toolSave", member.id);
  transaction.update(getToolPath(tool.id), { blockedRanges, updatedAt: now });
}
