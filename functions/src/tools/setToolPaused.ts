import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import { getListedStatus, getStatusFields } from "@domain/tools/tool";

import { listingAlertsJob } from "../alerts/savedSearches";
import { toolBackAlertsJob } from "../alerts/savedTools";
import type { CommandHandler } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { consumeRateLimit } from "../core/rateLimit";
import { clearResumedToolDelay } from "../loans/laterLoans";
import { readOwnTool } from "./readOwnTool";

export const setToolPaused: CommandHandler<"setToolPaused"> = async (context, input) => {
  const [tool] = await Promise.all([
    readOwnTool(context, input.toolId),
    consumeRateLimit(context, "toolSave", context.member.id),
  ]);
  if (input.paused && tool.status === "onLoan") {
    throw new DomainError("failed-precondition", "This tool is on loan. Pause it once it's back.");
  }

  context.transaction.update(getToolPath(tool.id), {
    ...getStatusFields(input.paused ? "paused" : getListedStatus(tool.bookings)),
    updatedAt: context.now,
  });
  if (tool.status === "paused" && !input.paused) {
    await clearResumedToolDelay(context, tool);
    enqueueJob(context, listingAlertsJob, { toolId: tool.id });
    enqueueJob(context, toolBackAlertsJob, { toolId: tool.id });
  }
  return {};
};
