import { FieldValue } from "firebase-admin/firestore";

import { getMemberPath } from "@domain/common/paths";
import { getReturnDeadline } from "@domain/loans/deadlines";
import { getOtherParty, type Loan } from "@domain/loans/loan";
import { getNeighborsPath } from "@domain/loans/neighbor";

import type { TransactionContext } from "../core/transaction";

function addNeighbors({ transaction, now }: TransactionContext, loan: Loan): void {
  for (const uid of loan.participantIds) {
    const otherParty = getOtherParty(loan, uid);
    const neighbor = {
      displayName: otherParty.name,
      loanCount: FieldValue.increment(1),
      lastToolName: loan.toolName,
      lastLoanAt: now,
    };
    transaction.set(`${getNeighborsPath(uid)}/${otherParty.id}`, neighbor, { merge: true });
  }
}

/** The time of the photos counts, so that a slow confirmation does not make a borrower late. */
function isReturnedOnTime(loan: Loan): boolean {
  if (loan.outcome !== "returned" || !loan.returnRecord) return false;
  return loan.returnRecord.recordedAt < getReturnDeadline(loan);
}

function incrementTrustCounts({ transaction }: TransactionContext, loan: Loan): void {
  transaction.update(getMemberPath(loan.lenderId), { lentCount: FieldValue.increment(1) });
  transaction.update(getMemberPath(loan.borrowerId), {
    borrowedCount: FieldValue.increment(1),
    onTimeReturnCount: FieldValue.increment(isReturnedOnTime(loan) ? 1 : 0),
  });
}

/** The parties become neighbors when a loan turns active, and it is counted when it ends. */
export function updateMemberHistory(
  context: TransactionContext,
  previousLoan: Loan,
  loan: Loan,
): void {
  if (previousLoan.state === loan.state) return;
  if (loan.state === "active") addNeighbors(context, loan);
  if (previousLoan.state === "active") incrementTrustCounts(context, loan);
}
