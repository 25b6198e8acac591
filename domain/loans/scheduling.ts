import { range } from "es-toolkit";

import {
  addLocalDays,
  countDaysBetween,
  formatInTimeZone,
  getLocalDate,
  type DateRange,
  type LocalDate,
} from "../common/dates";
import { LIMITS } from "../limits";
import { getNextStage } from "./handoff";
import type { Loan } from "./loan";

/** How far ahead the return of an overdue loan can be arranged. */
const OVERDUE_MEETING_MAX_DAYS = 3;

/** Every date from `startDate` through `endDate`. */
function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return range(dateCount).map((offset) => addLocalDays(startDate, offset));
}

/** The latest end date that a loan starting on `startDate` can have. */
export function getMaxEndDate(startDate: LocalDate): LocalDate {
  return addLocalDays(startDate, LIMITS.loanMaxDays);
}

/** The earliest end date that an extension can ask for. It may be past `getMaxEndDate`. */
export function getMinExtensionDate(loan: Loan, now: Date): LocalDate {
  const today = getLocalDate(now, loan.timeZone);
  return today > loan.endDate ? today : addLocalDays(loan.endDate, 1);
}

/** The days that an extension to `endDate` adds to `loan`. */
export function getAddedDates(loan: Loan, endDate: LocalDate): DateRange {
  return { startDate: addLocalDays(loan.endDate, 1), endDate };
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

/** The input of the commands that propose or accept `startsAt` for the next handoff. */
export function createMeetingInput(loan: Loan, startsAt: Date) {
  return {
    loanId: loan.id,
    stage: getNextStage(loan),
    date: getLocalDate(startsAt, loan.timeZone),
    time: formatInTimeZone(startsAt, loan.timeZone, "HH:mm"),
  };
}
