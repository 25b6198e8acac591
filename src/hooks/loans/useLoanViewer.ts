import { getLoanRole, getOtherParty, type Loan } from "@domain/loans/loan";
import { getAvailableActions } from "@domain/loans/stateMachine";

import { useSession } from "@/context/SessionContext";

import { useNow } from "../useNow";
import { useUnsentHandoffs } from "./useUnsentLoanItems";

export type LoanViewer = ReturnType<typeof useLoanViewer>;

/** The signed-in member's side of `loan`, with the actions that the state table allows them. */
export function useLoanViewer(loan: Loan) {
  const { uid } = useSession();
  const now = useNow();
  return {
    uid,
    now,
    role: getLoanRole(loan, uid),
    otherParty: getOtherParty(loan, uid),
    actions: new Set(getAvailableActions(loan, uid, now)),
    hasWaitingHandoff: useUnsentHandoffs(loan.id).some(({ rejection }) => rejection === null),
  };
}
