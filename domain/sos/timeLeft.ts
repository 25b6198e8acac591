import { minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

/** "45 min" within the last hour, and the nearest hour, such as "3 hr", before it. */
export function formatTimeLeft(expiresAt: Date, now: Date): string {
  const minuteCount = differenceInMinutes(expiresAt, now, { roundingMethod: "ceil" });
  return minuteCount < minutesInHour
    ? `${minuteCount} min`
    : `${Math.round(minuteCount / minutesInHour)} hr`;
}
