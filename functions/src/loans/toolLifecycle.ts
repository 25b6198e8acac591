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

/** Copies the tool's new parts to the loans whose pickup has not been recorded yet. */
export async function updateLoanParts(
  context: TransactionContext,
  toolId: string,
  toolParts: string[],
): Promise<void> {
  const loans = await listToolLoans(context, toolId, ["requested", "approved"]);
  for (const { id, pickupRecord } of loans) {
    if (!pickupRecord) context.transaction.update(getLoanPath(id), { toolParts });
  }
}
