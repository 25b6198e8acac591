import { difference, range, uniq, windowed } from "es-toolkit";
import fc from "fast-check";

import { addLocalDays, countDaysBetween } from "@domain/common/dates";
import { addDateRange, subtractDateRange } from "@domain/tools/blockedRanges";

const dateRangeArbitrary = fc.tuple(fc.nat(40), fc.nat(8)).map(([startOffset, dayCount]) => {
  const startDate = addLocalDays("2030-12-10", startOffset);
  return { startDate, endDate: addLocalDays(startDate, dayCount) };
});

function listDates(dateRanges) {
  const dates = dateRanges.flatMap(({ startDate, endDate }) =>
    range(countDaysBetween(startDate, endDate) + 1).map((offset) =>
      addLocalDays(startDate, offset),
    ),
  );
  return uniq(dates).sort();
}

const mergeRanges = (dateRanges) => dateRanges.reduce(addDateRange, []);

test("addDateRange covers exactly the added dates", () => {
  fc.assert(
    fc.property(fc.array(dateRangeArbitrary), (dateRanges) => {
      expect(listDates(mergeRanges(dateRanges))).toEqual(listDates(dateRanges));
    }),
  );
});

test("addDateRange leaves at least one free day between ranges", () => {
  fc.assert(
    fc.property(fc.array(dateRangeArbitrary), (dateRanges) => {
      for (const [first, second] of windowed(mergeRanges(dateRanges), 2)) {
        expect(countDaysBetween(first.endDate, second.startDate)).toBeGreaterThan(1);
      }
    }),
  );
});

test("subtractDateRange removes exactly the given dates", () => {
  fc.assert(
    fc.property(fc.array(dateRangeArbitrary), dateRangeArbitrary, (dateRanges, removedRange) => {
      expect(listDates(subtractDateRange(dateRanges, removedRange))).toEqual(
        difference(listDates(dateRanges), listDates([removedRange])),
      );
    }),
  );
});
