import { getAdjacentMonth, getMonthWeeks, selectRangeDate } from "@/utils/calendar";

test.each([
  ["2026-02-01", 4, "2026-02-01", "2026-02-28"],
  ["2027-01-01", 6, "2026-12-27", "2027-02-06"],
])("getMonthWeeks covers %s with %i weeks", (monthStart, weekCount, firstDate, lastDate) => {
  const dates = getMonthWeeks(monthStart).flat();
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([weekCount * 7, firstDate, lastDate]);
});

test.each([
  ["2027-01-01", -1, "2026-12-01"],
  ["2027-02-01", 1, "2027-03-01"],
])("getAdjacentMonth moves %s by %i", (monthStart, direction, expectedMonth) => {
  expect(getAdjacentMonth(monthStart, direction)).toBe(expectedMonth);
});

describe("selectRangeDate", () => {
  const startDate = "2030-06-05";

  test("ends the range at a later date", () => {
    expect(selectRangeDate({ startDate }, "2030-06-07")).toEqual({
      startDate,
      endDate: "2030-06-07",
    });
  });

  test("restarts the range at an earlier date", () => {
    expect(selectRangeDate({ startDate }, "2030-06-01")).toEqual({ startDate: "2030-06-01" });
  });

  test("restarts a complete range", () => {
    expect(selectRangeDate({ startDate, endDate: startDate }, "2030-06-09")).toEqual({
      startDate: "2030-06-09",
    });
  });
});
