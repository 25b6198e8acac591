import { getPickupDeadline, getRatingDeadline } from "./deadlines";
import {
  checkConfirmation,
  checkExtensible,
  checkExtensionRequest,
  checkMeetingProposal,
  checkNoRecord,
  checkRating,
  checkUnresolved,
  type Guard,
} from "./guards";
import type { Loan, LoanEventType, LoanRole, LoanState } from "./loan";

/** Every action, with the event that it adds to the loan's timeline. */
export const ACTION_EVENT_TYPES = {
  approve: "approved",
  decline: "declined",
  cancel: "cancelled",
  expireRequest: "requestExpired",
  expirePickup: "pickupExpired",
  recordPickup: "pickupRecorded",
  confirmPickup: "pickupConfirmed",
  recordReturn: "returnRecorded",
  confirmReturn: "returnConfirmed",
  rate: "rated",
  close: "closed",
  closeUnresolved: "closedUnresolved",
  proposePickupTime: "pickupTimeProposed",
  acceptPickupTime: "pickupTimeAccepted",
  proposeReturnTime: "returnTimeProposed",
  acceptReturnTime: "returnTimeAccepted",
  requestExtension: "extensionRequested",
  approveExtension: "extensionApproved",
  declineExtension: "extensionDeclined",
} satisfies Record<string, LoanEventType>;
export type LoanAction = keyof typeof ACTION_EVENT_TYPES;

export const STAGE_ACTIONS = {
  pickup: {
    record: "recordPickup",
    confirm: "confirmPickup",
    proposeTime: "proposePickupTime",
    acceptTime: "acceptPickupTime",
  },
  return: {
    record: "recordReturn",
    confirm: "confirmReturn",
    proposeTime: "proposeReturnTime",
    acceptTime: "acceptReturnTime",
  },
} as const;

export type LoanActor = LoanRole | "server";

export interface Transition {
  action: LoanAction;
  actors: LoanActor[];
  to: LoanState;
  guard?: Guard;
  /** Makes the row fire by itself at the returned time. Null suspends it. */
  getDueAt?: (loan: Loan) => Date | null;
}

const LENDER: LoanActor[] = ["lender"];
const BORROWER: LoanActor[] = ["borrower"];
const PARTIES: LoanActor[] = ["lender", "borrower"];
const SERVER: LoanActor[] = ["server"];

function getClosingTime(loan: Loan): Date | null {
  return loan.ratedBy.length === PARTIES.length ? loan.updatedAt : getRatingDeadline(loan);
}

/** The life of a loan. The server enforces this table, and the screens offer what it allows. */
export const TRANSITIONS: Record<LoanState, Transition[]> = {
  requested: [
    { action: "approve", actors: LENDER, to: "approved" },
    { action: "decline", actors: [...LENDER, ...SERVER], to: "declined" },
    { action: "cancel", actors: [...PARTIES, ...SERVER], to: "cancelled" },
    { action: "expireRequest", actors: SERVER, to: "cancelled", getDueAt: getPickupDeadline },
  ],
  approved: [
    { action: "recordPickup", actors: PARTIES, to: "approved" },
    { action: "confirmPickup", actors: PARTIES, to: "active", guard: checkConfirmation },
    { action: "cancel", actors: [...PARTIES, ...SERVER], to: "cancelled" },
    { action: "expirePickup", actors: SERVER, to: "cancelled", getDueAt: getPickupDeadline },
    { action: "proposePickupTime", actors: PARTIES, to: "approved", guard: checkNoRecord },
    { action: "acceptPickupTime", actors: PARTIES, to: "approved", guard: checkMeetingProposal },
    { action: "requestExtension", actors: BORROWER, to: "approved", guard: checkExtensible },
    { action: "approveExtension", actors: LENDER, to: "approved", guard: checkExtensionRequest },
    { action: "declineExtension", actors: LENDER, to: "approved", guard: checkExtensionRequest },
    { action: "closeUnresolved", actors: PARTIES, to: "closed", guard: checkUnresolved },
  ],
  active: [
    { action: "recordReturn", actors: PARTIES, to: "active" },
    { action: "confirmReturn", actors: PARTIES, to: "returned", guard: checkConfirmation },
    { action: "proposeReturnTime", actors: PARTIES, to: "active", guard: checkNoRecord },
    { action: "acceptReturnTime", actors: PARTIES, to: "active", guard: checkMeetingProposal },
    { action: "requestExtension", actors: BORROWER, to: "active", guard: checkExtensible },
    { action: "approveExtension", actors: LENDER, to: "active", guard: checkExtensionRequest },
    { action: "declineExtension", actors: LENDER, to: "active", guard: checkExtensionRequest },
    { action: "closeUnresolved", actors: PARTIES, to: "closed", guard: checkUnresolved },
  ],
  returned: [
    { action: "rate", actors: PARTIES, to: "returned", guard: checkRating },
    { action: "close", actors: SERVER, to: "closed", getDueAt: getClosingTime },
  ],
  // Only a loan that ended as unresolved is closed while it can still be rated.
  closed: [{ action: "rate", actors: PARTIES, to: "closed", guard: checkRating }],
  declined: [],
  cancelled: [],
};
