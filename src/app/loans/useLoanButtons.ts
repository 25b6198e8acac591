import { compact } from "es-toolkit";

import { addLocalDays, countDaysBetween, getLocalDate } from "@domain/common/dates";
import { getNextStage, getUnconfirmedRecord } from "@domain/loans/handoff";
import { OPEN_LOAN_STATES, type Loan } from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import type { ButtonProps } from "@/components/ui/Button";
import { useConfirmHandoff } from "@/hooks/loans/useHandoffCommands";
import { useCommand } from "@/hooks/useCommand";
import type { HandoffTarget } from "@/types/handoff";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";
import type { LoanActionProps } from "./LoanOverlay";

/** The same length and message, from the same start date or from today if that has passed. */
function getRepeatedRequest(loan: Loan, now: Date) {
  const today = getLocalDate(now, loan.timeZone);
  const startDate = loan.startDate > today ? loan.startDate : today;
  const endDate = addLocalDays(startDate, countDaysBetween(loan.startDate, loan.endDate));
  return { toolId: loan.toolId, initialValues: { startDate, endDate, message: loan.message } };
}

/** The footer's buttons: the main actions that the state table allows the viewer. */
export function useLoanButtons({ loan, viewer, openOverlay }: LoanActionProps): ButtonProps[] {
  const navigation = useAppNavigation();
  const { now, role, otherParty, actions, hasWaitingHandoff } = viewer;
  const approval = useCommand("approveLoan", { onError: showErrorToast });
  const confirmation = useConfirmHandoff(loan);

  const loanId = loan.id;
  const stage = getNextStage(loan);
  const hasRecord = getUnconfirmedRecord(loan) !== null;
  const isHandoffOpen = !hasWaitingHandoff || confirmation.isPending;
  const canRecord = isHandoffOpen && actions.has(STAGE_ACTIONS[stage].record);
  const canConfirm = isHandoffOpen && actions.has(STAGE_ACTIONS[stage].confirm);
  const canRepeat =
    role === "borrower" && !OPEN_LOAN_STATES.includes(loan.state) && loan.outcome !== "unresolved";

  function openHandoff(mode: HandoffTarget["mode"]) {
    navigation.navigate("Handoff", { loanId, stage, mode });
  }

  return compact<ButtonProps | false>([
    actions.has("decline") && {
      label: "Decline",
      variant: "outline",
      onPress: () => openOverlay("declineLoan"),
    },
    actions.has("approve") && {
      label: "Approve",
      isLoading: approval.isPending,
      onPress: () => approval.mutate({ loanId }),
    },
    canRecord &&
      !hasRecord && {
        label: `Record ${stage}`,
        icon: "camera-outline",
        onPress: () => openHandoff("record"),
      },
    canConfirm && {
      label: "Problem",
      accessibilityLabel: "Problem: confirm with your own note",
      variant: "outline",
      onPress: () => openHandoff("objection"),
    },
    canConfirm && {
      label: `Confirm ${stage}`,
      isLoading: confirmation.isPending,
      onPress: () => confirmation.mutate(stage),
    },
    canRepeat && {
      label: loan.outcome ? "Borrow again" : "Ask again",
      variant: actions.has("rate") ? "outline" : "primary",
      onPress: () => navigation.navigate("RequestForm", getRepeatedRequest(loan, now)),
    },
    actions.has("rate") && {
      label: "Rate",
      accessibilityLabel: `Rate ${otherParty.name}`,
      icon: "star-outline",
      onPress: () => navigation.navigate("Rate", { loanId }),
    },
  ]);
}
