import { sortBy } from "es-toolkit";

import {
  addLocalDays,
  areRangesOverlapping,
  countDaysBetween,
  getLocalDate,
  type DateRange,
  type LocalDate,
} from "../common/dates";
import { LIMITS } from "../limits";
import type { Booking, Tool } from "../tools/tool";

export const DATES_UNAVAILABLE_MESSAGE = "Not available for these dates";
export const TOOL_UNAVAILABLE_MESSAGE = "This tool is no longer available to borrow.";

export type ToolCalendar = Pick<Tool, "bookings" | "blockedRanges" | "timeZone">;

/**
 * The bookings that hold the tool at `now`. One past its pickup deadline holds nothing, and an
 * overdue one holds the tool through today.
 */
export function getEffectiveBookings(calendar: ToolCalendar, now: Date): Booking[] {
  const today = getLocalDate(now, calendar.timeZone);
  return calendar.bookings
    .filter(({ expiresAt }) => expiresAt === null || expiresAt > now)
    .map((booking) =>
      booking.isActive && booking.endDate < today ? { ...booking, endDate: today } : booking,
    );
}

/** Whether an active loan is keeping the tool past its end date. */
export function isToolOverdue({ bookings, timeZone }: ToolCalendar, now: Date): boolean {
  const today = getLocalDate(now, timeZone);
  return bookings.some(({ isActive, endDate }) => isActive && endDate < today);
}

export function omitBooking(calendar: ToolCalendar, loanId: string): ToolCalendar {
  return {
    ...calendar,
    bookings: calendar.bookings.filter((booking) => booking.loanId !== loanId),
  };
}

/** The booked and blocked ranges, by start date. They may overlap each other. */
export function getUnavailableRanges(calendar: ToolCalendar, now: Date): DateRange[] {
  const ranges = [...getEffectiveBookings(calendar, now), ...calendar.blockedRanges];
  return sortBy(ranges, ["startDate"]).map(({ startDate, endDate }) => ({ startDate, endDate }));
}

export function isRangeFree(unavailableRanges: DateRange[], dates: DateRange): boolean {
  return !unavailableRanges.some((unavailable) => areRangesOverlapping(unavailable, dates));
}

/** The first and the last date on which a new loan may start. */
export function getStartDateBounds(timeZone: string, now: Date) {
  const minDate = getLocalDate(now, timeZone);
  return { minDate, maxDate: addLocalDays(minDate, LIMITS.loanMaxLeadDays) };
}

/** The first date from today on that is neither booked nor blocked. */
export function getNextFreeDate(calendar: ToolCalendar, now: Date): LocalDate {
  let date = getLocalDate(now, calendar.timeZone);
  for (const { startDate, endDate } of getUnavailableRanges(calendar, now)) {
    if (startDate <= date && date <= endDate) date = addLocalDays(endDate, 1);
  }
  return date;
}

/** The nearest free range of the same length before `dates` and after it, where one exists. */
export function findNearestFreeRanges(
  calendar: ToolCalendar,
  dates: DateRange,
  now: Date,
): DateRange[] {
  const unavailableRanges = getUnavailableRanges(calendar, now);
  const { minDate, maxDate } = getStartDateBounds(calendar.timeZone, now);
  const dayCount = countDaysBetween(dates.startDate, dates.endDate);

  // The nearest free range always touches an unavailable one.
  const freeRanges = unavailableRanges
    .flatMap(({ startDate, endDate }) => [
      addLocalDays(startDate, -dayCount - 1),
      addLocalDays(endDate, 1),
    ])
    .filter((startDate) => minDate <= startDate && startDate <= maxDate)
    .sort()
    .map((startDate) => ({ startDate, endDate: addLocalDays(startDate, dayCount) }))
    .filter((candidate) => isRangeFree(unavailableRanges, candidate));

  const earlierRanges = freeRanges.filter(({ startDate }) => startDate < dates.startDate);
  const laterRanges = freeRanges.filter(({ startDate }) => startDate > dates.startDate);
  return [...earlierRanges.slice(-1), ...laterRanges.slice(0, 1)];
}
