import { describeNextFreeDay, describeNextReservation } from "@domain/tools/availabilityLabels";

/** Still June 4 in the tool's time zone. */
const NOW = new Date("2030-06-05T01:30:00Z");

function createCalendar({ bookings = [], blockedRanges = [] }) {
  return {
    timeZone: "America/Los_Angeles",
    bookings: bookings.map((booking) => ({ isActive: false, expiresAt: null, ...booking })),
    blockedRanges,
  };
}

const CALENDARS = {
  free: { blockedRanges: [{ startDate: "2030-06-01", endDate: "2030-06-03" }] },
  blocked: {
    blockedRanges: [{ startDate: "2030-06-04", endDate: "2030-06-05" }],
    bookings: [{ startDate: "2030-06-06", endDate: "2030-06-07" }],
  },
  booked: { bookings: [{ startDate: "2030-06-10", endDate: "2030-06-11" }] },
  lent: { bookings: [{ startDate: "2030-06-01", endDate: "2030-06-04", isActive: true }] },
  overdue: { bookings: [{ startDate: "2030-06-01", endDate: "2030-06-02", isActive: true }] },
};

test.each([
  ["free", "Free today"],
  ["blocked", "Next free day: Saturday, June 8"],
  ["booked", "Free today"],
  ["lent", "Next free day: Wednesday, June 5"],
  ["overdue", "Next free day: Wednesday, June 5, if it's back by then"],
])("describeNextFreeDay for the %s calendar is %j", (name, expectedLabel) => {
  expect(describeNextFreeDay(createCalendar(CALENDARS[name]), NOW)).toBe(expectedLabel);
});

test.each([
  ["free", undefined],
  ["blocked", "Blocked June 4–5"],
  ["booked", "Booked June 10–11"],
  ["lent", "Due back June 4"],
  ["overdue", "Was due back June 2"],
])("describeNextReservation for the %s calendar is %j", (name, expectedLabel) => {
  expect(describeNextReservation(createCalendar(CALENDARS[name]), NOW)).toBe(expectedLabel);
});
