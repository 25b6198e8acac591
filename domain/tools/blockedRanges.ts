import { sortBy } from "es-toolkit";

import { addLocalDays, areRangesOverlapping, getLocalDate, type DateRange } from "../common/dates";
import { DomainError } from "../common/errors";
import {
  getEffectiveBookings,
  getStartDateBounds,
  isRangeFree,
  type ToolCalendar,
} from "../loans/availability";

/** The blocked ranges that have not ended. */
export function getCurrentBlockedRanges(calendar: ToolCalendar, now: Date): DateRange[] {
  const today = getLocalDate(now, calendar.timeZone);
  return calendar.blockedRanges.filter(({ endDate }) => endDate >= today);
}

/** Returns why the owner cannot block `dates`, or null if they can. */
export function getBlockDatesError(
  calendar: ToolCalendar,
  dates: DateRange,
  now: Date,
): DomainError | null {
  const { minDate, maxDate } = getStartDateBounds(calendar.timeZone, now);
  if (dates.startDate < minDate) {
    return new DomainError("invalid-argument", "Choose dates from today on.", "startDate");
  }
  if (dates.endDate > maxDate) {
    return new DomainError("invalid-argument", "Choose dates within the next year.", "endDate");
  }
  if (!isRangeFree(getEffectiveBookings(calendar, now), dates)) {
    return new DomainError("failed-precondition", "A neighbor has booked some of these dates.");
  }
  return null;
}

/** Adds `addedRange` to `ranges`. The result is sorted, with touching ranges merged. */
export function addDateRange(ranges: DateRange[], addedRange: DateRange): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const { startDate, endDate } of sortBy([...ranges, addedRange], ["startDate"])) {
    const previousRange = mergedRanges.at(-1);
    if (!previousRange || startDate > addLocalDays(previousRange.endDate, 1)) {
      mergedRanges.push({ startDate, endDate });
    } else if (endDate > previousRange.endDate) {
      previousRange.endDate = endDate;
    }
  }
  return mergedRanges;
}

/** Removes the dates of `removedRange` from `ranges`, splitting a range where needed. */
export function subtractDateRange(ranges: DateRange[], removedRange: DateRange): DateRange[] {
  return ranges.flatMap((range) => {
    if (!areRangesOverlapping(range, removedRange)) return [range];
    const before = {
      startDate: range.startDate,
      endDate: addLocalDays(removedRange.startDate, -1),
    };
    const after = { startDate: addLocalDays(removedRange.endDate, 1), endDate: range.endDate };
    return [before, after].filter(({ startDate, endDate }) => startDate <= endDate);
  });
}
