import { DomainError } from "../common/errors";
import { appendLoanEvent } from "./events";
import { getLoanRole, OPEN_LOAN_STATES, type Loan, type LoanState } from "./loan";
import {
  ACTION_EVENT_TYPES,
  TRANSITIONS,
  type LoanAction,
  type LoanActor,
  type Transition,
} from "./transitions";

/** What an action does besides changing the state. */
export interface LoanUpdate {
  changes?: Partial<Loan>;
  detail?: string;
  hasProblem?: boolean;
}

/** The actions with which a party answers the other. */
const RESPONSE_ACTIONS: LoanAction[] = [
  "approve",
  "confirmPickup",
  "confirmReturn",
  "acceptPickupTime",
  "acceptReturnTime",
  "approveExtension",
  "rate",
];

const WRONG_STATE_MESSAGES: Record<LoanState, string> = {
  requested: "This request hasn't been approved yet.",
  approved: "This request is approved and waiting for pickup.",
  declined: "This request was declined.",
  cancelled: "This request was cancelled.",
  active: "This tool has been picked up and is still on loan.",
  returned: "This tool has already been returned.",
  closed: "This loan is closed.",
};

function getActor(loan: Loan, actorId: string | null): LoanActor {
  return actorId === null ? "server" : getLoanRole(loan, actorId);
}

/** Why a declined or cancelled loan ended. Empty when a party gave no reason. */
export function getEndReason(loan: Loan): string {
  const event = loan.events.at(-1);
  if (event?.type === "requestExpired") return "It wasn't answered in time.";
  if (event?.type === "pickupExpired") return "The tool wasn't picked up in time.";
  return event?.type === "declined" || event?.type === "cancelled" ? event.detail : "";
}

/** The row that lets `actorId` (null for the server) take `action`. Throws when there is none. */
export function requireTransition(
  loan: Loan,
  action: LoanAction,
  actorId: string | null,
  now: Date,
): Transition {
  const transition = TRANSITIONS[loan.state].find((row) => row.action === action);
  if (!transition) {
    const message = `${WRONG_STATE_MESSAGES[loan.state]} ${getEndReason(loan)}`.trim();
    throw new DomainError("failed-precondition", message);
  }
  if (!transition.actors.includes(getActor(loan, actorId))) {
    throw new DomainError("permission-denied", `Only the ${transition.actors[0]} can do that.`);
  }
  const rejection = transition.guard?.(loan, actorId, now);
  if (rejection) throw new DomainError("failed-precondition", rejection);
  return transition;
}

function isAllowed({ actors, guard }: Transition, loan: Loan, uid: string, now: Date): boolean {
  return actors.includes(getLoanRole(loan, uid)) && !guard?.(loan, uid, now);
}

export function getAvailableActions(loan: Loan, uid: string, now: Date): LoanAction[] {
  return TRANSITIONS[loan.state]
    .filter((row) => isAllowed(row, loan, uid, now))
    .map(({ action }) => action);
}

export function getAwaitedIds(loan: Loan, now: Date): string[] {
  const rows = TRANSITIONS[loan.state].filter(({ action }) => RESPONSE_ACTIONS.includes(action));
  return loan.participantIds.filter((uid) => rows.some((row) => isAllowed(row, loan, uid, now)));
}

/** Clears the fields that do not carry over into `state`. */
function enterState(loan: Loan, state: LoanState): Loan {
  if (state === loan.state) return loan;
  const nextLoan = { ...loan, state, meeting: null, isToolDelayed: false };
  if (OPEN_LOAN_STATES.includes(state)) return nextLoan;
  return { ...nextLoan, pickupDirections: "", requestedEndDate: null };
}

/** Returns the loan after `actorId` (null for the server) takes `action` at `now`. */
export function applyAction(
  loan: Loan,
  action: LoanAction,
  actorId: string | null,
  now: Date,
  { changes, detail = "", hasProblem }: LoanUpdate = {},
): Loan {
  const { to } = requireTransition(loan, action, actorId, now);
  const event = { type: ACTION_EVENT_TYPES[action], actorId, detail, hasProblem, createdAt: now };
  const events = appendLoanEvent(loan.events, event);
  return { ...enterState(loan, to), ...changes, events, updatedAt: now };
}

/** The timed row that will fire unless a party acts first. */
export function getScheduledAction(loan: Loan): { action: LoanAction; dueAt: Date } | null {
  for (const { action, getDueAt } of TRANSITIONS[loan.state]) {
    const dueAt = getDueAt?.(loan);
    if (dueAt) return { action, dueAt };
  }
  return null;
}

/** The loan as it stands at `now`, whether or not the schedule has stored its expiry yet. */
export function applyDeadline(loan: Loan, now: Date): Loan {
  const scheduled = getScheduledAction(loan);
  if (!scheduled || scheduled.dueAt > now) return loan;
  return applyAction(loan, scheduled.action, null, scheduled.dueAt);
}
