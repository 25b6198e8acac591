import { compact, forEachAsync, omit } from "es-toolkit";

import { formatDateRange } from "@domain/common/dates";
import { createLink } from "@domain/common/links";
import { getLoanPath } from "@domain/common/paths";
import { describeLoanEvent } from "@domain/loans/events";
import { isLoanInProgress } from "@domain/loans/handoff";
import type { Loan, LoanEvent, LoanEventType } from "@domain/loans/loan";
import { getNextCheckTime } from "@domain/loans/reminders";
import { getAwaitedIds } from "@domain/loans/stateMachine";

import type { TransactionContext } from "../core/transaction";
import { createNotice } from "../notices/createNotice";

/** These follow from the lender's own tool and loans, so the lender needs no notice. */
const BORROWER_ONLY_EVENT_TYPES: LoanEventType[] = ["declined", "toolDelayed", "toolDelayCleared"];

/** Stores `loan` with the derived fields that queries filter on. */
export function writeLoan({ transaction, now }: TransactionContext, loan: Loan): void {
  const document = {
    ...omit(loan, ["id"]),
    awaitedIds: getAwaitedIds(loan, now),
    isInProgress: isLoanInProgress(loan),
    nextCheckAt: getNextCheckTime(loan, now),
  };
  transaction.set(getLoanPath(loan.id), document, { merge: true });
}

/** Tells the parties who did not cause `event` about it. */
export async function announceEvent(
  context: TransactionContext,
  loan: Loan,
  event: LoanEvent,
): Promise<void> {
  const recipientIds = BORROWER_ONLY_EVENT_TYPES.includes(event.type)
    ? [loan.borrowerId]
    : loan.participantIds.filter((uid) => uid !== event.actorId);
  const body = compact([`${loan.toolName}, ${formatDateRange(loan)}`, event.detail]).join(" · ");
  const link = createLink("loan", loan.id);
  await forEachAsync(recipientIds, async (recipientId) => {
    const title = describeLoanEvent(loan, event, recipientId);
    await createNotice(context, recipientId, { category: "loans", title, body, link });
  });
}
