import type { Query } from "firebase-admin/firestore";
import { z } from "zod";

import { isLoanInProgress } from "@domain/loans/handoff";
import { OPEN_LOAN_STATES } from "@domain/loans/loan";
import { applyAction, applyDeadline } from "@domain/loans/stateMachine";

import type { Job } from "../core/jobs";
import type { Server } from "../core/server";
import { createMemberLoansQuery, processLoans } from "./queries";
import { saveLoanChange } from "./runLoanAction";

/** Cancels the open loans of `query` as `actorId`. A loan in progress is left to be finished. */
function cancelUnstartedLoans(
  server: Server,
  query: Query,
  actorId: string | null,
  detail = "",
): Promise<void> {
  const unstartedQuery = query.where("state", "in", ["requested", "approved"]);
  return processLoans(server, unstartedQuery, async (context, storedLoan) => {
    const loan = applyDeadline(storedLoan, context.now);
    const isCancellable = OPEN_LOAN_STATES.includes(loan.state) && !isLoanInProgress(loan);
    const nextLoan = isCancellable
      ? applyAction(loan, "cancel", actorId, context.now, { detail })
      : loan;
    await saveLoanChange(context, storedLoan, nextLoan);
  });
}

/** Cancels the requests and approved loans of a member who was suspended or deleted. */
export function cancelMemberLoans(server: Server, uid: string): Promise<void> {
  const query = createMemberLoansQuery(server, uid);
  return cancelUnstartedLoans(server, query, null, "This neighbor is no longer on Overfence.");
}

/** To the blocked member, each of these reads as an ordinary cancellation. */
export const cancelBlockedLoansJob: Job<{ blockerId: string; blockedId: string }> = {
  type: "cancelBlockedLoans",
  payloadSchema: z.object({ blockerId: z.string(), blockedId: z.string() }),
  async run(server, { blockerId, blockedId }) {
    for (const field of ["lenderId", "borrowerId"]) {
      const query = createMemberLoansQuery(server, blockerId).where(field, "==", blockedId);
      await cancelUnstartedLoans(server, query, blockerId);
    }
  },
};
