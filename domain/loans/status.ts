import { formatDateTime, formatInTimeZone, formatLocalDate, type LocalDate } from "../common/dates";
import { formatCount } from "../common/text";
import { countOverdueDays, getPickupDeadline, getRatingDeadline } from "./deadlines";
import { getNextStage, getUnconfirmedRecord } from "./handoff";
import { getOtherParty, type Loan, type LoanState } from "./loan";
import { getAvailableActions, getEndReason } from "./stateMachine";
import { STAGE_ACTIONS } from "./transitions";

/** The state as members see it: an unresolved loan never reads as an ordinary closed one. */
export type LoanStatus = LoanState | "overdue" | "unresolved";

export function getLoanStatus(loan: Loan, now: Date): LoanStatus {
  if (loan.outcome === "unresolved") return "unresolved";
  return countOverdueDays(loan, now) > 0 ? "overdue" : loan.state;
}

/** An end date or a handoff time that the other party has asked for. */
export type Proposal = { endDate: LocalDate } | { startsAt: Date };

/** Whose turn it is, and by when. */
export interface NextStep {
  title: string;
  detail: string;
  /** Set when the step is to answer it. */
  proposal?: Proposal;
}

interface ViewerContext {
  loan: Loan;
  now: Date;
  viewerId: string;
  isLender: boolean;
  otherName: string;
}

function formatPickupDeadline(loan: Loan): string {
  const deadline = getPickupDeadline(loan);
  // "Saturday at 11:59 PM" is unambiguous where "Sunday at 12:00 AM" is not.
  return deadline ? formatDateTime(new Date(deadline.getTime() - 1), loan.timeZone) : "";
}

function describeRequested({ loan, isLender, otherName }: ViewerContext): NextStep {
  return {
    title: isLender ? "Your turn: answer the request" : `Waiting for ${otherName} to answer`,
    detail: `The request expires ${formatPickupDeadline(loan)}.`,
  };
}

function describeApproved({ loan, isLender, otherName }: ViewerContext): NextStep {
  if (loan.isToolDelayed) {
    return {
      title: "The tool is not back yet",
      detail: `An earlier loan is running late. Pickup is possible once it's back, until ${formatPickupDeadline(loan)}.`,
    };
  }
  return {
    title: isLender ? `Next: hand it to ${otherName}` : `Next: pick it up from ${otherName}`,
    detail: `Record the pickup by ${formatPickupDeadline(loan)}, or the loan is cancelled.`,
  };
}

function describeActive({ loan, now, isLender, otherName }: ViewerContext): NextStep {
  const overdueDayCount = countOverdueDays(loan, now);
  const dueDate = formatLocalDate(loan.endDate, "EEEE, MMMM d");
  return {
    title: isLender ? `Waiting for ${otherName} to return it` : `Next: return it to ${otherName}`,
    detail:
      overdueDayCount > 0
        ? `${formatCount(overdueDayCount, "day")} late. It was due back ${dueDate}.`
        : `It's due back ${dueDate}.`,
  };
}

function describeEnded({ loan, now, viewerId, otherName }: ViewerContext): NextStep {
  const isUnresolved = loan.outcome === "unresolved";
  const deadline = getRatingDeadline(loan);
  const lastDay = deadline ? formatInTimeZone(deadline, loan.timeZone, "MMMM d") : "";
  if (getAvailableActions(loan, viewerId, now).includes("rate")) {
    const outcome = isUnresolved ? "This loan ended unresolved." : "The tool is back.";
    return {
      title: `Your turn: rate ${otherName}`,
      detail: `${outcome} Ratings close ${lastDay}.`,
    };
  }
  if (isUnresolved) {
    return { title: "This loan ended unresolved", detail: "A handoff was never confirmed." };
  }
  return loan.state === "returned"
    ? { title: `Waiting for ${otherName} to rate`, detail: `The loan closes by ${lastDay}.` }
    : { title: "All done", detail: "Thanks for being a good neighbor." };
}

const STATE_DESCRIBERS: Record<LoanState, (context: ViewerContext) => NextStep> = {
  requested: describeRequested,
  approved: describeApproved,
  active: describeActive,
  returned: describeEnded,
  closed: describeEnded,
  declined: ({ loan }) => ({ title: "This request was declined", detail: getEndReason(loan) }),
  cancelled: ({ loan }) => ({ title: "This request was cancelled", detail: getEndReason(loan) }),
};

/** An answer that the viewer owes on an approved or active loan. */
function describeOwedAnswer({ loan, now, viewerId, otherName }: ViewerContext): NextStep | null {
  const { requestedEndDate, meeting } = loan;
  const actions = getAvailableActions(loan, viewerId, now);
  const stage = getNextStage(loan);
  if (actions.includes(STAGE_ACTIONS[stage].confirm)) {
    return {
      title: `Your turn: confirm the ${stage}`,
      detail: "Check that the photos show the tool as it is.",
    };
  }
  if (requestedEndDate && actions.includes("approveExtension")) {
    return {
      title: `Your turn: ${otherName} needs more time`,
      detail: `Until ${formatLocalDate(requestedEndDate)}, instead of ${formatLocalDate(loan.endDate)}.`,
      proposal: { endDate: requestedEndDate },
    };
  }
  if (meeting && actions.includes(STAGE_ACTIONS[stage].acceptTime)) {
    return {
      title: `Your turn: agree on a ${stage} time`,
      detail: `${otherName} suggested ${formatDateTime(meeting.startsAt, loan.timeZone)}.`,
      proposal: { startsAt: meeting.startsAt },
    };
  }
  return null;
}

function describeAwaitedConfirmation({ loan, otherName }: ViewerContext): NextStep | null {
  if (!getUnconfirmedRecord(loan)) return null;
  return {
    title: `Waiting for ${otherName} to confirm the ${getNextStage(loan)}`,
    detail: "Your photos count as your confirmation.",
  };
}

export function describeNextStep(loan: Loan, viewerId: string, now: Date): NextStep {
  const otherName = getOtherParty(loan, viewerId).name;
  const context = { loan, now, viewerId, isLender: loan.lenderId === viewerId, otherName };
  return (
    describeOwedAnswer(context) ??
    describeAwaitedConfirmation(context) ??
    STATE_DESCRIBERS[loan.state](context)
  );
}
