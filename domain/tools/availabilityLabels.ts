import { sortBy } from "es-toolkit";

import { formatDateRange, formatLocalDate, getLocalDate } from "../common/dates";
import {
  getEffectiveBookings,
  getNextFreeDate,
  isToolOverdue,
  type ToolCalendar,
} from "../loans/availability";
import { getCurrentBlockedRanges } from "./blockedRanges";

/** For a borrower: "Free today" or "Next free day: Saturday, June 8". */
export function describeNextFreeDay(calendar: ToolCalendar, now: Date): string {
  const nextFreeDate = getNextFreeDate(calendar, now);
  if (nextFreeDate === getLocalDate(now, calendar.timeZone)) return "Free today";
  const label = `Next free day: ${formatLocalDate(nextFreeDate, "EEEE, MMMM d")}`;
  return isToolOverdue(calendar, now) ? `${label}, if it's back by then` : label;
}

/** For the owner: the current loan, or else the earliest booked or blocked dates. */
export function describeNextReservation(calendar: ToolCalendar, now: Date): string | undefined {
  const activeBooking = calendar.bookings.find(({ isActive }) => isActive);
  if (activeBooking) {
    const prefix = isToolOverdue(calendar, now) ? "Was due back" : "Due back";
    return `${prefix} ${formatLocalDate(activeBooking.endDate)}`;
  }
  const reservations = [
    ...getEffectiveBookings(calendar, now).map((range) => ({ ...range, prefix: "Booked" })),
    ...getCurrentBlockedRanges(calendar, now).map((range) => ({ ...range, prefix: "Blocked" })),
  ];
  const [reservation] = sortBy(reservations, ["startDate"]);
  return reservation && `${reservation.prefix} ${formatDateRange(reservation)}`;
}
