import { compact, isEqual } from "es-toolkit";

import type { DateRange } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import {
  DATES_UNAVAILABLE_MESSAGE,
  getUnavailableRanges,
  isRangeFree,
  omitBooking,
  type ToolCalendar,
} from "@domain/loans/availability";
import { getPickupDeadline } from "@domain/loans/deadlines";
import type { Loan } from "@domain/loans/loan";
import {
  getListedStatus,
  getStatusFields,
  toolSchema,
  type Booking,
  type Tool,
  type ToolStatus,
} from "@domain/tools/tool";

import { toolBackAlertsJob } from "../alerts/savedTools";
import { enqueueJob } from "../core/jobs";
import type { TransactionContext } from "../core/transaction";
import { listToolLoans } from "./queries";

function createBooking(loan: Loan): Booking | null {
  if (loan.state !== "approved" && loan.state !== "active") return null;
  return {
    loanId: loan.id,
    startDate: loan.startDate,
    endDate: loan.endDate,
    isActive: loan.state === "active",
    expiresAt: getPickupDeadline(loan),
  };
}

/** A deleted tool's loans go on, so its calendar is rebuilt from them. */
async function readCalendar(context: TransactionContext, loan: Loan): Promise<ToolCalendar> {
  const tool = await context.transaction.get(getToolPath(loan.toolId), toolSchema);
  if (tool) return tool;
  const loans = await listToolLoans(context, loan.toolId, ["approved", "active"]);
  return {
    bookings: compact(loans.map(createBooking)),
    blockedRanges: [],
    timeZone: loan.timeZone,
  };
}

/** The calendar of the loan's tool, without the loan's own booking. */
export async function readCompetingCalendar(
  context: TransactionContext,
  loan: Loan,
): Promise<ToolCalendar> {
  return omitBooking(await readCalendar(context, loan), loan.id);
}

export function requireFreeDates(calendar: ToolCalendar, dates: DateRange, now: Date): void {
  if (!isRangeFree(getUnavailableRanges(calendar, now), dates)) {
    throw new DomainError("failed-precondition", DATES_UNAVAILABLE_MESSAGE, "endDate");
  }
}

function getToolStatus(tool: Tool, bookings: Booking[], loan: Loan): ToolStatus {
  if (tool.status === "paused" || loan.outcome === "unresolved") return "paused";
  return getListedStatus(bookings);
}

/** Mirrors a change of `loan` in its tool's bookings and status. */
export async function syncBooking(
  context: TransactionContext,
  previousLoan: Loan,
  loan: Loan,
): Promise<void> {
  const { transaction, now } = context;
  const booking = createBooking(loan);
  if (isEqual(booking, createBooking(previousLoan))) return;
  const tool = await transaction.get(getToolPath(loan.toolId), toolSchema);
  if (!tool) return;

  const bookings = compact([...omitBooking(tool, loan.id).bookings, booking]);
  const status = getToolStatus(tool, bookings, loan);
  transaction.update(getToolPath(tool.id), {
    bookings,
    ...getStatusFields(status),
    // Reinstating a suspended owner must not undo this pause.
    ...(loan.outcome === "unresolved" && { isPausedBySuspension: false }),
    updatedAt: now,
  });
  if (tool.status === "onLoan" && status === "available") {
    enqueueJob(context, toolBackAlertsJob, { toolId: tool.id, borrowerId: loan.borrowerId });
  }
}
