import { areRangesOverlapping, type DateRange } from "@domain/common/dates";
import { DATES_UNAVAILABLE_MESSAGE } from "@domain/loans/availability";
import type { Loan } from "@domain/loans/loan";
import { applyAction } from "@domain/loans/stateMachine";

import type { TransactionContext } from "../core/transaction";
import { listToolLoans } from "./queries";
import { saveLoanChange } from "./runLoanAction";

/** Declines `requests` as the server. */
export async function declineRequests(
  context: TransactionContext,
  requests: Loan[],
  reason: string,
): Promise<void> {
  await Promise.all(
    requests.map((request) => {
      const declinedLoan = applyAction(request, "decline", null, context.now, { detail: reason });
      return saveLoanChange(context, request, declinedLoan);
    }),
  );
}

/** Declines the tool's other requests that overlap `dates`, which `loan` is about to book. */
export async function declineOverlappingRequests(
  context: TransactionContext,
  loan: Loan,
  dates: DateRange,
): Promise<void> {
  const requests = await listToolLoans(context, loan.toolId, ["requested"]);
  const overlappingRequests = requests.filter(
    (request) => request.id !== loan.id && areRangesOverlapping(request, dates),
  );
  await declineRequests(context, overlappingRequests, DATES_UNAVAILABLE_MESSAGE);
}
