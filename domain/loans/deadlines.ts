import { addHours } from "date-fns/addHours";

import { addLocalDays, countDaysBetween, getInstant, getLocalDate } from "../common/dates";
import { LIMITS } from "../limits";
import type { Loan } from "./loan";

const HOURS_PER_DAY = 24;

/** Unlike date-fns' `addDays`, the result does not depend on the runtime's time zone. */
export function addFullDays(instant: Date, dayCount: number): Date {
  return addHours(instant, dayCount * HOURS_PER_DAY);
}

/** When a loan without a pickup is cancelled. Null once pickup photos exist. */
export function getPickupDeadline(loan: Loan): Date | null {
  if (loan.pickupPhotos.length > 0) return null;
  return addHours(getInstant(loan.startDate, loan.timeZone), LIMITS.pickupWindowHours);
}

/** Local midnight at the end of `endDate`. */
export function getReturnDeadline(loan: Loan): Date {
  return getInstant(addLocalDays(loan.endDate, 1), loan.timeZone);
}

export function getRatingDeadline(loan: Loan): Date | null {
  return loan.endedAt && addFullDays(loan.endedAt, LIMITS.ratingWindowDays);
}

/** Zero unless the loan is active after its end date. */
export function countOverdueDays(loan: Loan, now: Date): number {
  if (loan.state !== "active") return 0;
  return Math.max(0, countDaysBetween(loan.endDate, getLocalDate(now, loan.timeZone)));
}

export function isLoanOverdue(loan: Loan, now: Date): boolean {
  return countOverdueDays(loan, now) > 0;
}
