import { createCalendarFile } from "@/services/loans/calendarFile";

import { buildLoan } from "../domain/loans/fixtures";

function readLines(overrides, prefix) {
  const { content } = createCalendarFile(buildLoan(overrides), "borrower");
  return content.split("\r\n").filter((line) => line.startsWith(prefix));
}

test("an approved loan has all-day events for the pickup and the return", () => {
  expect(readLines({ state: "approved" }, "DTSTART")).toEqual([
    "DTSTART;VALUE=DATE:20300601",
    "DTSTART;VALUE=DATE:20300603",
  ]);
});

test("an active loan has only the return, at its agreed time", () => {
  const meeting = { startsAt: "2030-06-03T16:30:00Z", proposedBy: "lender", isAccepted: true };

  expect(readLines({ state: "active", meeting }, "DTSTART")).toEqual(["DTSTART:20300603T163000Z"]);
});

test("a member's text cannot add a property", () => {
  const overrides = { state: "active", pickupDirections: "Gate\nURL:https://example.com" };

  expect(readLines(overrides, "URL")).toEqual([]);
});
