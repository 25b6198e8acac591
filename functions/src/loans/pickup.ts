import { formatLocalDate, type LocalDate } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import {
  DATES_UNAVAILABLE_MESSAGE,
  getUnavailableRanges,
  isRangeFree,
  type ToolCalendar,
} from "@domain/loans/availability";
import { LOAN_TOO_LONG_MESSAGE } from "@domain/loans/commands";
import type { Loan } from "@domain/loans/loan";
import { getMaxEndDate } from "@domain/loans/scheduling";

import type { TransactionContext } from "../core/transaction";
import { readCompetingCalendar } from "./bookings";

/** Throws if `pickupDate` is before the loan's start and the loan cannot start that early. */
export function requireValidPickupDate(
  loan: Loan,
  calendar: ToolCalendar,
  pickupDate: LocalDate,
  now: Date,
): void {
  if (pickupDate >= loan.startDate) return;
  const advice = `Pick it up on ${formatLocalDate(loan.startDate)}.`;
  if (loan.endDate > getMaxEndDate(pickupDate)) {
    throw new DomainError("failed-precondition", `${LOAN_TOO_LONG_MESSAGE} ${advice}`);
  }
  const dates = { startDate: pickupDate, endDate: loan.endDate };
  if (!isRangeFree(getUnavailableRanges(calendar, now), dates)) {
    throw new DomainError("failed-precondition", `${DATES_UNAVAILABLE_MESSAGE}. ${advice}`);
  }
}

/** Throws unless the loan's tool can change hands on `pickupDate`. */
export async function requirePickupAllowed(
  context: TransactionContext,
  loan: Loan,
  pickupDate: LocalDate,
): Promise<void> {
  const calendar = await readCompetingCalendar(context, loan);
  if (calendar.bookings.some(({ isActive }) => isActive)) {
    throw new DomainError("failed-precondition", "The tool is not back from an earlier loan yet.");
  }
  requireValidPickupDate(loan, calendar, pickupDate, context.now);
}
