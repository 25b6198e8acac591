import type { ParsedCommandInput } from "@domain/commands";
import { formatDateTime, getInstant } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import type { Loan } from "@domain/loans/loan";
import { getMeetingDates } from "@domain/loans/scheduling";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import type { CommandHandler } from "../core/handlers";
import { readCompetingCalendar } from "./bookings";
import { requireValidPickupDate } from "./pickup";
import { runLoanAction } from "./runLoanAction";

function getStartTime(loan: Loan, { date, time }: ParsedCommandInput<"proposeHandoffTime">): Date {
  const [hour, minute] = time.split(":").map(Number);
  return getInstant(date, loan.timeZone, hour, minute);
}

export const proposeHandoffTime: CommandHandler<"proposeHandoffTime"> = (context, input) =>
  runLoanAction(context, input.loanId, STAGE_ACTIONS[input.stage].proposeTime, async (loan) => {
    const { member, now } = context;
    const startsAt = getStartTime(loan, input);
    if (startsAt <= now) throw new DomainError("invalid-argument", "That time has passed.", "time");
    if (!getMeetingDates(loan, now).includes(input.date)) {
      throw new DomainError("invalid-argument", "That day doesn't fit the loan's dates.", "date");
    }
    if (input.stage === "pickup") {
      requireValidPickupDate(loan, await readCompetingCalendar(context, loan), input.date, now);
    }
    return {
      changes: { meeting: { startsAt, proposedBy: member.id, isAccepted: false } },
      detail: formatDateTime(startsAt, loan.timeZone),
    };
  });

export const acceptHandoffTime: CommandHandler<"acceptHandoffTime"> = (context, input) =>
  runLoanAction(context, input.loanId, STAGE_ACTIONS[input.stage].acceptTime, (loan) => {
    const startsAt = getStartTime(loan, input);
    if (loan.meeting?.startsAt.getTime() !== startsAt.getTime()) {
      throw new DomainError("failed-precondition", "The suggested time has changed.");
    }
    return {
      changes: { meeting: { ...loan.meeting, isAccepted: true } },
      detail: formatDateTime(startsAt, loan.timeZone),
    };
  });
