import { difference } from "es-toolkit";

import { DomainError } from "@domain/common/errors";
import { getLoanPath } from "@domain/common/paths";
import { loanSchema, type Loan } from "@domain/loans/loan";
import {
  applyAction,
  applyDeadline,
  requireTransition,
  type LoanUpdate,
} from "@domain/loans/stateMachine";
import type { LoanAction } from "@domain/loans/transitions";

import type { MemberContext } from "../core/handlers";
import { consumeRateLimit } from "../core/rateLimit";
import type { TransactionContext } from "../core/transaction";
import { syncBooking } from "./bookings";
import { updateLaterLoans } from "./laterLoans";
import { updateMemberHistory } from "./memberHistory";
import { announceEvent, writeLoan } from "./writeLoan";

/** Reads a loan of the caller's. Other members' loans are reported as missing. */
export async function readOwnLoan(context: MemberContext, loanId: string): Promise<Loan> {
  const loan = await context.transaction.get(getLoanPath(loanId), loanSchema);
  if (!loan?.participantIds.includes(context.member.id)) {
    throw new DomainError("not-found", "We couldn't find that request.");
  }
  return applyDeadline(loan, context.now);
}

/**
 * Stores a changed loan and everything that follows from the change. Reads do not see deferred
 * writes, so one transaction may change at most one booking of a tool.
 */
export async function saveLoanChange(
  context: TransactionContext,
  previousLoan: Loan,
  loan: Loan,
): Promise<void> {
  const [firstNewEvent] = difference(loan.events, previousLoan.events);
  writeLoan(context, loan);
  updateMemberHistory(context, previousLoan, loan);
  await Promise.all([
    syncBooking(context, previousLoan, loan),
    updateLaterLoans(context, previousLoan, loan),
    firstNewEvent && announceEvent(context, loan, firstNewEvent),
  ]);
}

/** Takes `action` as the caller. `getUpdate` runs only if the state table allows the action. */
export async function runLoanAction(
  context: MemberContext,
  loanId: string,
  action: LoanAction,
  getUpdate: (loan: Loan) => LoanUpdate | Promise<LoanUpdate>,
): Promise<Record<string, never>> {
  const { member, now } = context;
  const [loan] = await Promise.all([
    readOwnLoan(context, loanId),
    consumeRateLimit(context, "loanUpdate", `${member.id}_${loanId}`),
  ]);
  requireTransition(loan, action, member.id, now);
  const nextLoan = applyAction(loan, action, member.id, now, await getUpdate(loan));
  await saveLoanChange(context, loan, applyDeadline(nextLoan, now));
  return {};
}
