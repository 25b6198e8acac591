import { chunk, range } from "es-toolkit";

import {
  addLocalDays,
  countDaysBetween,
  formatLocalDate,
  type DateRange,
  type LocalDate,
} from "@domain/common/dates";

const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The first day of the month before or after the one that starts on `monthStart`. */
export function getAdjacentMonth(monthStart: LocalDate, direction: -1 | 1): LocalDate {
  return getMonthStart(addLocalDays(monthStart, direction === 1 ? MAX_DAYS_PER_MONTH : -1));
}

/** The Sunday-to-Saturday weeks that cover the month starting on `monthStart`. */
export function getMonthWeeks(monthStart: LocalDate): LocalDate[][] {
  const isoWeekday = Number(formatLocalDate(monthStart, "i"));
  const firstDate = addLocalDays(monthStart, -(isoWeekday % DAYS_PER_WEEK));
  const dayCount = countDaysBetween(firstDate, getAdjacentMonth(monthStart, 1));
  const cellCount = Math.ceil(dayCount / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return chunk(
    range(cellCount).map((index) => addLocalDays(firstDate, index)),
    DAYS_PER_WEEK,
  );
}

/** The selection after a press on `date`: a first press sets the start, and a second the end. */
export function selectRangeDate(
  { startDate, endDate }: Partial<DateRange>,
  date: LocalDate,
): Partial<DateRange> {
  const isChoosingEnd = startDate !== undefined && endDate === undefined && date >= startDate;
  return isChoosingEnd ? { startDate, endDate: date } : { startDate: date };
}

/** A `startDate` without an `endDate` is a range of that one day. */
export function completeRange({ startDate, endDate }: Partial<DateRange>): DateRange | null {
  return startDate ? { startDate, endDate: endDate ?? startDate } : null;
}
