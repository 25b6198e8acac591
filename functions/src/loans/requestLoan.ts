import { createConversation } from "@domain/chat/conversation";
import { areRangesOverlapping, formatDateRange, type DateRange } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import { getToolPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { getStartDateBounds, TOOL_UNAVAILABLE_MESSAGE } from "@domain/loans/availability";
import { loanSchema, OPEN_LOAN_STATES, type Loan, type LoanEvent } from "@domain/loans/loan";
import { isBorrowingUnlocked } from "@domain/members/member";
import { toolSchema, type Tool } from "@domain/tools/tool";

import type { CommandHandler, MemberContext } from "../core/handlers";
import { consumeRateLimit } from "../core/rateLimit";
import { retainToolPhotoForLoan } from "../media/photoReferences";
import { readContactableMember } from "../safety/contact";
import { requireFreeDates } from "./bookings";
import { createToolLoansQuery, listUnexpiredLoans } from "./queries";
import { announceEvent, writeLoan } from "./writeLoan";

async function readBorrowableTool(context: MemberContext, toolId: string): Promise<Tool> {
  const tool = await context.transaction.get(getToolPath(toolId), toolSchema);
  if (!tool || tool.status === "paused") {
    throw new DomainError("failed-precondition", TOOL_UNAVAILABLE_MESSAGE);
  }
  if (tool.ownerId === context.member.id) {
    throw new DomainError("failed-precondition", "You can't request your own tool.");
  }
  if (!isBorrowingUnlocked(context.member)) {
    throw new DomainError("failed-precondition", "List a tool to unlock borrowing.");
  }
  return tool;
}

function requireValidStartDate(tool: Tool, { startDate }: DateRange, now: Date): void {
  const { minDate, maxDate } = getStartDateBounds(tool.timeZone, now);
  if (startDate < minDate) {
    throw new DomainError("invalid-argument", "That start date has passed.", "startDate");
  }
  if (startDate > maxDate) {
    throw new DomainError("invalid-argument", "Choose a start date within a year.", "startDate");
  }
}

/** The caller's open loan for exactly `dates`. Throws for one that overlaps them only in part. */
async function findDuplicateLoan(
  context: MemberContext,
  toolId: string,
  dates: DateRange,
): Promise<Loan | undefined> {
  const query = createToolLoansQuery(context, toolId, OPEN_LOAN_STATES);
  const loans = await listUnexpiredLoans(
    context,
    query.where("borrowerId", "==", context.member.id),
  );
  const loan = loans.find((candidate) => areRangesOverlapping(candidate, dates));
  if (!loan || (loan.startDate === dates.startDate && loan.endDate === dates.endDate)) return loan;
  const message = `You've already asked for this tool for ${formatDateRange(loan)}.`;
  throw new DomainError("already-exists", message, "endDate");
}

/** Counts outside the transaction, so that concurrent requests for one tool do not contend. */
async function requireRequestCapacity(context: MemberContext, toolId: string): Promise<void> {
  const snapshot = await createToolLoansQuery(context, toolId, ["requested"]).count().get();
  if (snapshot.data().count >= LIMITS.openRequestsPerToolMaxCount) {
    const message = "This tool has too many requests waiting. Try again later.";
    throw new DomainError("resource-exhausted", message);
  }
}

export const requestLoan: CommandHandler<"requestLoan"> = async (context, input) => {
  const { db, member, now } = context;
  const tool = await readBorrowableTool(context, input.toolId);
  requireValidStartDate(tool, input, now);
  const [lender, duplicateLoan] = await Promise.all([
    readContactableMember(context, tool.ownerId),
    findDuplicateLoan(context, tool.id, input),
  ]);
  if (duplicateLoan) return { loanId: duplicateLoan.id };
  requireFreeDates(tool, input, now);

  const event: LoanEvent = {
    type: "requested",
    actorId: member.id,
    detail: input.message,
    createdAt: now,
  };
  const loan = loanSchema.parse({
    ...input,
    ...createConversation([lender.id, member.id]),
    id: db.collection("loans").doc().id,
    toolName: tool.name,
    toolPhotoUrl: tool.photoUrls[0],
    toolParts: tool.parts,
    timeZone: tool.timeZone,
    lenderId: lender.id,
    lenderName: lender.displayName,
    borrowerId: member.id,
    borrowerName: member.displayName,
    state: "requested",
    events: [event],
    createdAt: now,
    updatedAt: now,
  } satisfies Partial<Loan>);

  writeLoan(context, loan);
  retainToolPhotoForLoan(context, loan.toolPhotoUrl);
  await Promise.all([
    requireRequestCapacity(context, tool.id),
    consumeRateLimit(context, "loanRequest", member.id),
    announceEvent(context, loan, event),
  ]);
  return { loanId: loan.id };
};
