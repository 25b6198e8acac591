import { DomainError } from "@domain/common/errors";
import { getPickupDirectionsPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { isToolOverdue } from "@domain/loans/availability";
import { pickupDirectionsSchema } from "@domain/tools/pickupDirections";

import type { CommandHandler } from "../core/handlers";
import { readContactableMember } from "../safety/contact";
import { readCompetingCalendar, requireFreeDates } from "./bookings";
import { declineOverlappingRequests } from "./declineRequests";
import { runLoanAction } from "./runLoanAction";

export const approveLoan: CommandHandler<"approveLoan"> = (context, { loanId, reason }) =>
  runLoanAction(context, loanId, "approve", async (loan) => {
    const [calendar, directions] = await Promise.all([
      readCompetingCalendar(context, loan),
      context.transaction.get(getPickupDirectionsPath(loan.toolId), pickupDirectionsSchema),
      readContactableMember(context, loan.borrowerId),
    ]);
    requireFreeDates(calendar, loan, context.now);
    if (calendar.bookings.length >= LIMITS.toolBookingMaxCount) {
      const message = `A tool can have at most ${LIMITS.toolBookingMaxCount} approved loans.`;
      throw new DomainError("resource-exhausted", message);
    }
    await declineOverlappingRequests(context, loan, loan);

    const isToolDelayed = isToolOverdue(calendar, context.now);
    return { detail: reason, changes: { pickupDirections: directions?.text ?? "", isToolDelayed } };
  });

export const declineLoan: CommandHandler<"declineLoan"> = (context, { loanId, reason }) =>
  runLoanAction(context, loanId, "decline", () => ({ detail: reason }));
