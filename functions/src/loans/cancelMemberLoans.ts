import type { Query } from "firebase-admin/firestore";
import { z } from "zod";

import { isLoanInProgress } from "@domain/loans/handoff";
import { loanSchema, OPEN_LOAN_STATES, type Loan } from "@domain/loans/loan";
import { applyAction, applyDeadline } from "@domain/loans/stateMachine";

import type { Job } from "../core/jobs";
import { processDocuments } from "../core/processDocuments";
import type { Server } from "../core/server";
import type { TransactionContext } from "../core/transaction";
import { isContactBlocked } from "../safety/contact";
import { createMemberLoansQuery } from "./queries";
import { saveLoanChange } from "./runLoanAction";

function createUnstartedLoansQuery(server: Server, uid: string): Query {
  return createMemberLoansQuery(server, uid).where("state", "in", ["requested", "approved"]);
}

/** Cancels `storedLoan` as `actorId`. A loan in progress is left to be finished. */
function cancelUnstartedLoan(
  context: TransactionContext,
  storedLoan: Loan,
  actorId: string | null,
  detail = "",
): Promise<void> {
  const loan = applyDeadline(storedLoan, context.now);
  const isCancellable = OPEN_LOAN_STATES.includes(loan.state) && !isLoanInProgress(loan);
  const nextLoan = isCancellable
    ? applyAction(loan, "cancel", actorId, context.now, { detail })
    : loan;
  return saveLoanChange(context, storedLoan, nextLoan);
}

/** Cancels the requests and approved loans of a member who was suspended or deleted. */
export function cancelMemberLoans(server: Server, uid: string): Promise<void> {
  const query = createUnstartedLoansQuery(server, uid);
  return processDocuments(server, query, loanSchema, (context, loan) =>
    cancelUnstartedLoan(context, loan, null, "This neighbor is no longer on Overfence."),
  );
}

/** To the blocked member, each of these reads as an ordinary cancellation. */
export const cancelBlockedLoansJob: Job<{ blockerId: string; blockedId: string }> = {
  type: "cancelBlockedLoans",
  payloadSchema: z.object({ blockerId: z.string(), blockedId: z.string() }),
  async run(server, { blockerId, blockedId }) {
    for (const field of ["lenderId", "borrowerId"]) {
      const query = createUnstartedLoansQuery(server, blockerId).where(field, "==", blockedId);
      await processDocuments(server, query, loanSchema, async (context, loan) => {
        // A retried job can run after the block was lifted.
        if (await isContactBlocked(context, blockerId, blockedId)) {
          await cancelUnstartedLoan(context, loan, blockerId);
        }
      });
    }
  },
};
