import { LIMITS } from "../limits";
import { LOAN_TOO_LONG_MESSAGE } from "./commands";
import { addFullDays, countOverdueDays, getRatingDeadline } from "./deadlines";
import { getUnconfirmedRecord } from "./handoff";
import type { Loan } from "./loan";
import { getMaxEndDate, getMinExtensionDate } from "./scheduling";

/** Returns the user-facing reason to reject an action, or null to allow it. */
export type Guard = (loan: Loan, actorId: string | null, now: Date) => string | null;

export const checkConfirmation: Guard = (loan, actorId) => {
  const record = getUnconfirmedRecord(loan);
  if (!record) return "Take at least 1 photo of the tool first.";
  return record.recordedBy === actorId ? "You've already confirmed these photos." : null;
};

export const checkNoRecord: Guard = (loan) =>
  getUnconfirmedRecord(loan) ? "This handoff has already been recorded." : null;

export const checkMeetingProposal: Guard = ({ meeting }, actorId, now) => {
  if (!meeting || meeting.isAccepted || meeting.proposedBy === actorId) {
    return "There is no suggested time for you to accept.";
  }
  return meeting.startsAt <= now ? "That time has passed. Suggest a new one." : null;
};

export const checkExtensible: Guard = (loan, _actorId, now) => {
  if (loan.returnRecord) return "The return has already been recorded.";
  const isAtMaxLength = getMinExtensionDate(loan, now) > getMaxEndDate(loan.startDate);
  return isAtMaxLength ? LOAN_TOO_LONG_MESSAGE : null;
};

export const checkExtensionRequest: Guard = (loan) =>
  loan.requestedEndDate ? null : "There is no request for more time to answer.";

export const checkUnresolved: Guard = (loan, actorId, now) => {
  const dayCount = LIMITS.unresolvedAfterDays;
  const record = getUnconfirmedRecord(loan);
  const isUnanswered =
    record?.recordedBy === actorId && addFullDays(record.recordedAt, dayCount) <= now;
  const isLongOverdue = actorId === loan.lenderId && countOverdueDays(loan, now) >= dayCount;
  if (isUnanswered || isLongOverdue) return null;
  return `You can end a loan as unresolved only after waiting ${dayCount} days.`;
};

export const checkRating: Guard = (loan, actorId, now) => {
  if (loan.ratedBy.some((uid) => uid === actorId)) return "You've already rated this loan.";
  const deadline = getRatingDeadline(loan);
  return deadline && now < deadline ? null : "The time to rate this loan has passed.";
};
