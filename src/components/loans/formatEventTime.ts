import { formatInTimeZone } from "@domain/common/dates";

/** "Jun 5, 9:00 AM" in `timeZone`. It differs on purpose from the format of a planned handoff. */
export function formatEventTime(instant: Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "MMM d, h:mm a");
}
