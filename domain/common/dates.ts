import { formatInTimeZone, fromZonedTime } from "date-fns-tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { z } from "zod";

// Not @date-fns/tz, which needs a `timeZoneName` option that Hermes lacks.
export { formatInTimeZone };

/** A calendar date as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export const localDateSchema = z.iso.date("Choose a date.");
export type LocalDate = z.infer<typeof localDateSchema>;

/** An inclusive range of calendar dates. */
export const dateRangeSchema = z.object({ startDate: localDateSchema, endDate: localDateSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

const LOCAL_DATE_PATTERN = "yyyy-MM-dd";

/** `date` at noon in the runtime's own time zone, for calendar arithmetic and formatting. */
function createCalendarDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatInTimeZone(instant, timeZone, LOCAL_DATE_PATTERN);
}

/** The instant at which a clock in `timeZone` shows `hour`:`minute` on `date`. */
export function getInstant(date: LocalDate, timeZone: string, hour = 0, minute = 0): Date {
  const time = [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
  return fromZonedTime(`${date}T${time}`, timeZone);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(createCalendarDate(date), dayCount), LOCAL_DATE_PATTERN);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(createCalendarDate(endDate), createCalendarDate(startDate));
}

export function areRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function formatLocalDate(date: LocalDate, pattern = "MMMM d"): string {
  return format(createCalendarDate(date), pattern);
}

/** "June 5", "August 30–31" or "August 30 – September 2". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = formatLocalDate(startDate);
  if (startDate === endDate) return start;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${start}–${formatLocalDate(endDate, "d")}`
    : `${start} – ${formatLocalDate(endDate)}`;
}

/** "Sat, June 5 at 9:00 AM" in `timeZone`. */
export function formatDateTime(instant: Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "EEE, MMMM d 'at' h:mm a");
}
