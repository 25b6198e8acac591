import { describeNextStep, getLoanStatus } from "@domain/loans/status";

import { buildLoan, buildRecord, NOW } from "./fixtures";

test.each([
  ["active", "2030-06-04T06:59:00Z"],
  ["overdue", "2030-06-04T07:00:00Z"],
])("a loan that ends on June 3 in Portland is %s at %s", (expected, now) => {
  expect(getLoanStatus(buildLoan({ state: "active" }), new Date(now))).toBe(expected);
});

test("an unresolved loan does not read as closed", () => {
  expect(getLoanStatus(buildLoan({ state: "closed", outcome: "unresolved" }), NOW)).toBe(
    "unresolved",
  );
});

test.each([
  [{ state: "requested" }, "Your turn: answer the request", "Waiting for Lena to answer"],
  [
    { state: "approved", pickupRecord: buildRecord("lender") },
    "Waiting for Ben to confirm the pickup",
    "Your turn: confirm the pickup",
  ],
  [
    { state: "returned", endedAt: NOW, ratedBy: ["borrower"] },
    "Your turn: rate Ben",
    "Waiting for Lena to rate",
  ],
])("both parties read whose turn it is (%#)", (overrides, lenderTitle, borrowerTitle) => {
  const loan = buildLoan(overrides);

  expect(describeNextStep(loan, "lender", NOW).title).toBe(lenderTitle);
  expect(describeNextStep(loan, "borrower", NOW).title).toBe(borrowerTitle);
});

test("the pickup deadline is shown on the tool's clock", () => {
  const { detail } = describeNextStep(buildLoan({ state: "approved" }), "borrower", NOW);

  expect(detail).toContain("Sun, June 2 at 11:59 PM");
});
