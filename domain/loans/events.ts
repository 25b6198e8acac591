import { getPartyLabel, type LoanEvent, type LoanEventType, type LoanParties } from "./loan";

const EVENT_MAX_COUNT = 40;

/** `actor` is "You", the other party's name, or null for the server. */
const EVENT_TITLES: Record<LoanEventType, (actor: string | null) => string> = {
  requested: (actor) => `${actor} asked to borrow`,
  approved: (actor) => `${actor} approved the request`,
  declined: (actor) => (actor ? `${actor} declined the request` : "The request was declined"),
  cancelled: (actor) => (actor ? `${actor} cancelled the request` : "The request was cancelled"),
  requestExpired: () => "The request expired without an answer",
  pickupExpired: () => "Cancelled: the tool wasn't picked up in time",
  pickupRecorded: (actor) => `${actor} recorded the pickup`,
  pickupConfirmed: (actor) => `${actor} confirmed the pickup`,
  returnRecorded: (actor) => `${actor} recorded the return`,
  returnConfirmed: (actor) => `${actor} confirmed the return`,
  rated: (actor) => `${actor} left a rating`,
  closed: () => "The loan is closed",
  closedUnresolved: (actor) => `${actor} ended the loan as unresolved`,
  pickupTimeProposed: (actor) => `${actor} suggested a pickup time`,
  pickupTimeAccepted: (actor) => `${actor} accepted the pickup time`,
  returnTimeProposed: (actor) => `${actor} suggested a return time`,
  returnTimeAccepted: (actor) => `${actor} accepted the return time`,
  extensionRequested: (actor) => `${actor} asked for more time`,
  extensionApproved: (actor) => `${actor} approved more time`,
  extensionDeclined: (actor) => `${actor} declined more time`,
  toolDelayed: () => "The tool is not back from an earlier loan",
  toolDelayCleared: () => "The tool is no longer late",
};

/** Events that can repeat without limit, unlike the steps from one state to the next. */
const REPEATABLE_EVENT_PATTERN = /Recorded$|Time|^extension|^toolDelay/;

/** The sentence that `viewerId` reads for `event`. `event.detail` is its second line. */
export function describeLoanEvent(loan: LoanParties, event: LoanEvent, viewerId: string): string {
  const actor = event.actorId && getPartyLabel(loan, event.actorId, viewerId);
  const title = EVENT_TITLES[event.type](actor);
  return event.hasProblem ? `${title} with a problem` : title;
}

/** Appends `event`. A full list first drops its oldest repeatable event. */
export function appendLoanEvent(events: LoanEvent[], event: LoanEvent): LoanEvent[] {
  if (events.length < EVENT_MAX_COUNT) return [...events, event];
  const droppedEvent = events.find(({ type }) => REPEATABLE_EVENT_PATTERN.test(type));
  return [...events.filter((candidate) => candidate !== droppedEvent), event];
}
