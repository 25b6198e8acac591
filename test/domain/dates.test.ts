import {
  addLocalDays,
  countDaysBetween,
  formatDateRange,
  getInstant,
  getLocalDate,
  localDateSchema,
} from "@domain/common/dates";

const LOS_ANGELES = "America/Los_Angeles";

test("getLocalDate uses the given time zone", () => {
  expect(getLocalDate(new Date("2030-06-05T01:30:00Z"), LOS_ANGELES)).toBe("2030-06-04");
});

test.each([
  ["2030-03-10", "2030-03-10T08:00:00.000Z"],
  ["2030-03-11", "2030-03-11T07:00:00.000Z"],
])("getInstant follows daylight saving time on %s", (date, expectedInstant) => {
  expect(getInstant(date, LOS_ANGELES).toISOString()).toBe(expectedInstant);
});

test.each([
  ["2030-03-10", "2030-03-10T14:30:00.000Z"],
  ["2030-11-03", "2030-11-03T15:30:00.000Z"],
])("getInstant uses the new offset on the morning of %s", (date, expectedInstant) => {
  expect(getInstant(date, LOS_ANGELES, 7, 30).toISOString()).toBe(expectedInstant);
});

test("addLocalDays crosses a leap day", () => {
  expect(addLocalDays("2032-02-28", 2)).toBe("2032-03-01");
});

test("countDaysBetween counts calendar days across a clock change", () => {
  expect(countDaysBetween("2030-03-09", "2030-03-23")).toBe(14);
});

test("localDateSchema rejects a day that does not exist", () => {
  expect(localDateSchema.safeParse("2030-02-29").success).toBe(false);
});

test.each([
  ["2030-06-05", "2030-06-05", "June 5"],
  ["2030-08-30", "2030-08-31", "August 30–31"],
  ["2030-08-30", "2030-09-02", "August 30 – September 2"],
])("formatDateRange words %s to %s", (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});
