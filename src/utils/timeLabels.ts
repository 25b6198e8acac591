import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";

export function formatClockTime(time: Date): string {
  return format(time, "h:mm a");
}

/** "Today", "Yesterday", "Jun 5" or "Jun 5, 2029". */
export function formatDay(time: Date, now: Date): string {
  const ageDays = differenceInCalendarDays(now, time);
  if (ageDays === 0) return "Today";
  if (ageDays === 1) return "Yesterday";
  return format(time, isSameYear(time, now) ? "MMM d" : "MMM d, yyyy");
}

/** The clock time for today, and the day otherwise. */
export function formatTimeOrDay(time: Date, now: Date): string {
  return isSameDay(time, now) ? formatClockTime(time) : formatDay(time, now);
}
