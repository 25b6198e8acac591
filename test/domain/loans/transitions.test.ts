import { subDays } from "date-fns/subDays";

import { DomainError } from "@domain/common/errors";
import { loanStateSchema } from "@domain/loans/loan";
import { applyAction, applyDeadline, getAvailableActions } from "@domain/loans/stateMachine";
import { ACTION_EVENT_TYPES } from "@domain/loans/transitions";

import { buildLoan, buildRecord, NOW } from "./fixtures";

/** Every allowed combination as [state, action, actors, next state]. All others are rejected. */
const EXPECTED_TRANSITIONS = [
  ["requested", "approve", "lender", "approved"],
  ["requested", "decline", "lender server", "declined"],
  ["requested", "cancel", "lender borrower server", "cancelled"],
  ["requested", "expireRequest", "server", "cancelled"],
  ["approved", "recordPickup", "lender borrower", "approved"],
  ["approved", "confirmPickup", "lender borrower", "active"],
  ["approved", "cancel", "lender borrower server", "cancelled"],
  ["approved", "expirePickup", "server", "cancelled"],
  ["approved", "proposePickupTime", "lender borrower", "approved"],
  ["approved", "acceptPickupTime", "lender borrower", "approved"],
  ["approved", "requestExtension", "borrower", "approved"],
  ["approved", "approveExtension", "lender", "approved"],
  ["approved", "declineExtension", "lender", "approved"],
  ["approved", "closeUnresolved", "lender borrower", "closed"],
  ["active", "recordReturn", "lender borrower", "active"],
  ["active", "confirmReturn", "lender borrower", "returned"],
  ["active", "proposeReturnTime", "lender borrower", "active"],
  ["active", "acceptReturnTime", "lender borrower", "active"],
  ["active", "requestExtension", "borrower", "active"],
  ["active", "approveExtension", "lender", "active"],
  ["active", "declineExtension", "lender", "active"],
  ["active", "closeUnresolved", "lender borrower", "closed"],
  ["returned", "rate", "lender borrower", "returned"],
  ["returned", "close", "server", "closed"],
  ["closed", "rate", "lender borrower", "closed"],
];

/** A loan in `state` on which the guard of `action` passes for `actor`. */
function buildEligibleLoan(state, action, actor) {
  const otherParty = actor === "lender" ? "borrower" : "lender";
  const records = {
    confirmPickup: buildRecord(otherParty),
    confirmReturn: buildRecord(otherParty),
    closeUnresolved: buildRecord(actor, subDays(NOW, 15)),
  };
  return buildLoan({
    state,
    pickupRecord: records[action],
    returnRecord: records[action],
    meeting: { startsAt: "2030-06-02T17:00:00Z", proposedBy: otherParty, isAccepted: false },
    requestedEndDate: "2030-06-05",
    endedAt: NOW,
  });
}

describe.each(loanStateSchema.options)("in the state %s", (state) => {
  describe.each(["lender", "borrower", "server"])("the %s", (actor) => {
    const actorId = actor === "server" ? null : actor;

    for (const action of Object.keys(ACTION_EVENT_TYPES)) {
      const loan = buildEligibleLoan(state, action, actor);
      const expectedState = EXPECTED_TRANSITIONS.find(
        (row) => row[0] === state && row[1] === action && row[2].includes(actor),
      )?.[3];

      if (expectedState) {
        test(`can ${action}, which leads to ${expectedState}`, () => {
          expect(applyAction(loan, action, actorId, NOW).state).toBe(expectedState);
        });
      } else {
        test(`cannot ${action}`, () => {
          expect(() => applyAction(loan, action, actorId, NOW)).toThrow(DomainError);
        });
      }
    }
  });
});

describe("getAvailableActions", () => {
  test("offers each party of a request its own actions", () => {
    expect(getAvailableActions(buildLoan(), "lender", NOW)).toEqual([
      "approve",
      "decline",
      "cancel",
    ]);
    expect(getAvailableActions(buildLoan(), "borrower", NOW)).toEqual(["cancel"]);
  });

  const longOverdue = { state: "active", startDate: "2030-05-10", endDate: "2030-05-18" };

  test.each([
    ["confirmPickup", "lender", "without photos", { state: "approved" }],
    [
      "confirmPickup",
      "lender",
      "who took the photos",
      { state: "approved", pickupRecord: buildRecord("lender") },
    ],
    [
      "proposeReturnTime",
      "lender",
      "after the photos",
      { state: "active", returnRecord: buildRecord("borrower") },
    ],
    ["acceptPickupTime", "lender", "without a proposal", { state: "approved" }],
    ["requestExtension", "borrower", "at 14 days", { state: "active", endDate: "2030-06-15" }],
    ["approveExtension", "lender", "without a request", { state: "active" }],
    ["closeUnresolved", "lender", "at 13 days overdue", { ...longOverdue, endDate: "2030-05-19" }],
    ["closeUnresolved", "borrower", "who is 14 days overdue", longOverdue],
    [
      "closeUnresolved",
      "lender",
      "who is the silent party",
      { state: "approved", pickupRecord: buildRecord("borrower", subDays(NOW, 15)) },
    ],
    ["rate", "lender", "who has rated", { state: "returned", endedAt: NOW, ratedBy: ["lender"] }],
    ["rate", "lender", "after 14 days", { state: "closed", endedAt: subDays(NOW, 15) }],
  ])("withholds %s from a %s %s", (action, uid, _condition, overrides) => {
    expect(getAvailableActions(buildLoan(overrides), uid, NOW)).not.toContain(action);
  });
});

describe("applyDeadline", () => {
  const deadline = new Date("2030-06-03T07:00:00Z");

  test("returns the same loan before the deadline", () => {
    const loan = buildLoan({ state: "approved" });

    expect(applyDeadline(loan, new Date(deadline - 1))).toBe(loan);
  });

  test("dates the expiry at the deadline, however late it is applied", () => {
    const loan = applyDeadline(buildLoan({ state: "approved" }), new Date("2030-07-01"));

    expect(loan).toMatchObject({
      state: "cancelled",
      events: [{ type: "pickupExpired", createdAt: deadline }],
    });
  });
});

test("a full timeline keeps the steps between states", () => {
  let loan = applyAction(buildLoan(), "approve", "lender", NOW);
  for (let index = 0; index < 100; index += 1) {
    loan = applyAction(loan, "proposePickupTime", "lender", NOW);
  }

  expect(loan.events).toHaveLength(40);
  expect(loan.events[0].type).toBe("approved");
});
