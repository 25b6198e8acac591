import { getLoanPath } from "@domain/common/paths";

import type { TransactionContext } from "../core/transaction";
import { declineRequests } from "./declineRequests";
import { listToolLoans } from "./queries";

export async function declineRequestsForDeletedTool(
  context: TransactionContext,
  toolId: string,
): Promise<void> {
  const requests = await listToolLoans(context, toolId, ["requested"]);
  await declineRequests(context, requests, "This tool is no longer listed.");
}

/** Copies the tool's new pickup directions to the loans that may show them. */
export async function updateLoanPickupDirections(
  context: TransactionContext,
  toolId: string,
  pickupDirections: string,
): Promise<void> {
  const loans = await listToolLoans(context, toolId, ["approved", "active"]);
  for (const { id } of loans) context.transaction.update(getLoanPath(id), { pickupDirections });
}
