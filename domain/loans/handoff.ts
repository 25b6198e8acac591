import { range } from "es-toolkit";

import { addLocalDays, countDaysBetween, getLocalDate, type LocalDate } from "../common/dates";
import { LIMITS } from "../limits";
import type { HandoffRecord, HandoffStage, Loan } from "./loan";

/** How far ahead the return of an overdue loan can be arranged. */
const OVERDUE_MEETING_MAX_DAYS = 3;

/** The handoff that an approved or active loan is heading for. */
export function getNextStage(loan: Loan): HandoffStage {
  return loan.state === "active" ? "return" : "pickup";
}

/** The record that one party has made and the other has yet to confirm. */
export function getUnconfirmedRecord(loan: Loan): HandoffRecord | null {
  if (loan.state === "approved") return loan.pickupRecord;
  return loan.state === "active" ? loan.returnRecord : null;
}

/** The latest end date that a loan starting on `startDate` can have. */
export function getMaxEndDate(startDate: LocalDate): LocalDate {
  return addLocalDays(startDate, LIMITS.loanMaxDays);
}

/** Every date from `startDate` through `endDate`. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return range(dateCount).map((offset) => addLocalDays(startDate, offset));
}

/** The dates for which a party can suggest the next handoff. */
export function getMeetingDates(loan: Loan, now: Date): LocalDate[] {
  const today = getLocalDate(now, loan.timeZone);
  if (getNextStage(loan) === "pickup") {
    const dates = listDates(addLocalDays(loan.startDate, -1), addLocalDays(loan.startDate, 1));
    return dates.filter((date) => date >= today && loan.endDate <= getMaxEndDate(date));
  }
  const isOverdue = loan.endDate < today;
  return listDates(today, isOverdue ? addLocalDays(today, OVERDUE_MEETING_MAX_DAYS) : loan.endDate);
}

/** The end dates that an extension can ask for, before other bookings are considered. */
export function getExtensionDates(loan: Loan, now: Date): LocalDate[] {
  const today = getLocalDate(now, loan.timeZone);
  const dates = listDates(addLocalDays(loan.endDate, 1), getMaxEndDate(loan.startDate));
  return dates.filter((date) => date >= today);
}

/** Whether the borrower has the tool, or may have it because pickup photos exist. */
export function isLoanInProgress(loan: Loan): boolean {
  return loan.state === "active" || (loan.state === "approved" && loan.pickupPhotos.length > 0);
}
