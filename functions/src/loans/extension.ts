import { formatLocalDate, type LocalDate } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import { LOAN_TOO_LONG_MESSAGE } from "@domain/loans/commands";
import type { Loan } from "@domain/loans/loan";
import { getAddedDates, getMaxEndDate, getMinExtensionDate } from "@domain/loans/scheduling";

import type { CommandHandler } from "../core/handlers";
import { readContactableMember } from "../safety/contact";
import { readCompetingCalendar, requireFreeDates } from "./bookings";
import { declineOverlappingRequests } from "./declineRequests";
import { runLoanAction } from "./runLoanAction";

function requireValidLength(loan: Loan, endDate: LocalDate): void {
  if (endDate > getMaxEndDate(loan.startDate)) {
    throw new DomainError("invalid-argument", LOAN_TOO_LONG_MESSAGE, "endDate");
  }
}

function requireCurrentRequest(loan: Loan, endDate: LocalDate): void {
  if (loan.requestedEndDate !== endDate) {
    throw new DomainError("failed-precondition", "The requested date has changed.");
  }
}

export const requestExtension: CommandHandler<"requestExtension"> = (
  context,
  { loanId, endDate },
) =>
  runLoanAction(context, loanId, "requestExtension", async (loan) => {
    requireValidLength(loan, endDate);
    if (endDate < getMinExtensionDate(loan, context.now)) {
      throw new DomainError("invalid-argument", "Choose a later end date.", "endDate");
    }
    const [calendar] = await Promise.all([
      readCompetingCalendar(context, loan),
      readContactableMember(context, loan.lenderId),
    ]);
    requireFreeDates(calendar, getAddedDates(loan, endDate), context.now);
    return { changes: { requestedEndDate: endDate }, detail: `Until ${formatLocalDate(endDate)}` };
  });

export const approveExtension: CommandHandler<"approveExtension"> = (
  context,
  { loanId, endDate },
) =>
  runLoanAction(context, loanId, "approveExtension", async (loan) => {
    requireCurrentRequest(loan, endDate);
    requireValidLength(loan, endDate);
    const addedDates = getAddedDates(loan, endDate);
    requireFreeDates(await readCompetingCalendar(context, loan), addedDates, context.now);
    await declineOverlappingRequests(context, loan, addedDates);
    // A return time was arranged for the old end date. A pickup time still applies.
    const meeting = loan.state === "active" ? null : loan.meeting;
    return {
      changes: { endDate, requestedEndDate: null, meeting },
      detail: `Now due back on ${formatLocalDate(endDate)}`,
    };
  });

export const declineExtension: CommandHandler<"declineExtension"> = (
  context,
  { loanId, endDate },
) =>
  runLoanAction(context, loanId, "declineExtension", (loan) => {
    requireCurrentRequest(loan, endDate);
    return {
      changes: { requestedEndDate: null },
      detail: `Still due back on ${formatLocalDate(loan.endDate)}`,
    };
  });
