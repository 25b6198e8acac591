import fc from "fast-check";

import { addLocalDays } from "@domain/common/dates";
import {
  findNearestFreeRanges,
  getNextFreeDate,
  getUnavailableRanges,
  isRangeFree,
} from "@domain/loans/availability";

import { NOW } from "./fixtures";

/** A range that starts `startOffset` days after June 1 and ends `dayCount` days later. */
function buildRange(startOffset, dayCount) {
  const startDate = addLocalDays("2030-06-01", startOffset);
  return { startDate, endDate: addLocalDays(startDate, dayCount) };
}

function buildCalendar({ bookings = [], blockedRanges = [] }) {
  return { bookings, blockedRanges, timeZone: "America/Los_Angeles" };
}

test("an overdue booking holds the tool through today", () => {
  const bookings = [{ ...buildRange(-5, 2), isActive: true, expiresAt: null }];

  expect(getUnavailableRanges(buildCalendar({ bookings }), NOW)).toEqual([buildRange(-5, 5)]);
});

test("a booking past its pickup deadline holds nothing", () => {
  const bookings = [{ ...buildRange(-3, 10), isActive: false, expiresAt: NOW }];

  expect(getUnavailableRanges(buildCalendar({ bookings }), NOW)).toEqual([]);
});

test("the next free date skips adjacent ranges in any order", () => {
  const blockedRanges = [buildRange(2, 1), buildRange(0, 1), buildRange(5, 0)];

  expect(getNextFreeDate(buildCalendar({ blockedRanges }), NOW)).toBe("2030-06-05");
});

test("the nearest free ranges match a day-by-day search", () => {
  const offsets = fc.tuple(fc.nat(30), fc.nat(6));
  fc.assert(
    fc.property(
      fc.array(offsets, { maxLength: 5 }),
      offsets,
      (blockedOffsets, [start, dayCount]) => {
        const blockedRanges = [[start, 0], ...blockedOffsets].map((pair) => buildRange(...pair));
        const requestedRange = buildRange(start, dayCount);
        const freeRanges = Array.from({ length: 40 }, (_, offset) =>
          buildRange(offset, dayCount),
        ).filter((range) => isRangeFree(blockedRanges, range));
        const expected = [
          freeRanges.findLast(({ startDate }) => startDate < requestedRange.startDate),
          freeRanges.find(({ startDate }) => startDate > requestedRange.startDate),
        ].filter(Boolean);

        expect(
          findNearestFreeRanges(buildCalendar({ blockedRanges }), requestedRange, NOW),
        ).toEqual(expected);
      },
    ),
  );
});
