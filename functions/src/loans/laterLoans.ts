import { sortBy } from "es-toolkit";

import { addLocalDays, formatLocalDate, getLocalDate } from "@domain/common/dates";
import { isToolOverdue } from "@domain/loans/availability";
import { isLoanOverdue } from "@domain/loans/deadlines";
import { appendLoanEvent } from "@domain/loans/events";
import type { Loan, LoanEvent, LoanState } from "@domain/loans/loan";
import type { Tool } from "@domain/tools/tool";

import type { TransactionContext } from "../core/transaction";
import { listToolLoans } from "./queries";
import { announceEvent, writeLoan } from "./writeLoan";

async function setToolDelay(
  context: TransactionContext,
  loans: Loan[],
  isToolDelayed: boolean,
  detail = "",
): Promise<void> {
  const type = isToolDelayed ? "toolDelayed" : "toolDelayCleared";
  const event: LoanEvent = { type, actorId: null, detail, createdAt: context.now };
  for (const loan of loans) {
    const events = appendLoanEvent(loan.events, event);
    writeLoan(context, { ...loan, isToolDelayed, events, updatedAt: context.now });
  }
  await Promise.all(loans.map((loan) => announceEvent(context, loan, event)));
}

/** The next approved loan, and any other that starts by tomorrow. */
function selectUpcomingLoans(approvedLoans: Loan[], now: Date): Loan[] {
  return sortBy(approvedLoans, ["startDate"]).filter(
    ({ startDate, timeZone }, index) =>
      index === 0 || startDate <= addLocalDays(getLocalDate(now, timeZone), 1),
  );
}

/** Tells the tool's later borrowers when `loan` is late, is no longer late or ends unresolved. */
export async function updateLaterLoans(
  context: TransactionContext,
  previousLoan: Loan,
  loan: Loan,
): Promise<void> {
  const { now } = context;
  const isNewlyUnresolved = loan.outcome === "unresolved" && previousLoan.outcome === null;
  if (!isNewlyUnresolved && !isLoanOverdue(loan, now) && !isLoanOverdue(previousLoan, now)) return;

  // A delay concerns no request, and writing one could undo its decline in this transaction.
  const states: LoanState[] = isNewlyUnresolved ? ["requested", "approved"] : ["approved"];
  const toolLoans = await listToolLoans(context, loan.toolId, states);
  const laterLoans = toolLoans.filter(({ id }) => id !== loan.id);
  if (isNewlyUnresolved) {
    const detail = "That loan ended unresolved, so the tool may not be available.";
    await setToolDelay(context, laterLoans, true, detail);
  } else if (isLoanOverdue(loan, now)) {
    const unwarnedLoans = selectUpcomingLoans(laterLoans, now).filter(
      (next) => !next.isToolDelayed,
    );
    const detail = `It was due back on ${formatLocalDate(loan.endDate)}.`;
    await setToolDelay(context, unwarnedLoans, true, detail);
  } else {
    const warnedLoans = laterLoans.filter((next) => next.isToolDelayed);
    await setToolDelay(context, warnedLoans, false);
  }
}

/** Resuming `tool` means that its owner has it again, which ends an unresolved loan's warning. */
export async function clearResumedToolDelay(
  context: TransactionContext,
  tool: Tool,
): Promise<void> {
  if (isToolOverdue(tool, context.now)) return;
  const loans = await listToolLoans(context, tool.id, ["requested", "approved"]);
  const warnedLoans = loans.filter((loan) => loan.isToolDelayed);
  await setToolDelay(context, warnedLoans, false);
}
