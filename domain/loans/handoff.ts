import type { HandoffRecord, HandoffStage, Loan } from "./loan";

/** The handoff that an approved or active loan is heading for. */
export function getNextStage(loan: Loan): HandoffStage {
  return loan.state === "active" ? "return" : "pickup";
}

/** The record that one party has made and the other has yet to confirm. */
export function getUnconfirmedRecord(loan: Loan): HandoffRecord | null {
  if (loan.state === "approved") return loan.pickupRecord;
  return loan.state === "active" ? loan.returnRecord : null;
}

/** Whether the borrower has the tool, or may have it because pickup photos exist. */
export function isLoanInProgress(loan: Loan): boolean {
  return loan.state === "active" || (loan.state === "approved" && loan.pickupPhotos.length > 0);
}
