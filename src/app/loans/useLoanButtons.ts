import { compact } from "es-toolkit";

import { addLocalDays, countDaysBetween, getLocalDate } from "@domain/common/dates";
import { getNextStage, getUnconfirmedRecord } from "@domain/loans/handoff";
import { OPEN_LOAN_STATES, type Loan } from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import type { ButtonProps } from "@/components/ui/Button";
import { useConfirmHandoff } from "@/hooks/loans/useHandoffCommands";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useCommand } from "@/hooks/useCommand";
import type { HandoffTarget } from "@/types/handoff";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";

/** The commands that ask for more input in a dialog or sheet. */
export type OverlayCommand =
  "declineLoan" | "cancelLoan" | "closeLoanUnresolved" | "requestExtension";

/** The same length and message, from the same start date or from today if that has passed. */
function getRepeatedRequest(loan: Loan, now: Date) {
  const today = getLocalDate(now, loan.timeZone);
  const startDate = loan.startDate > today ? loan.startDate : today;
  const endDate = addLocalDays(startDate, countDaysBetween(loan.startDate, loan.endDate));
  return { toolId: loan.toolId, initialValues: { startDate, endDate, message: loan.message } };
}

/** Turns the actions that the state table allows into the footer's buttons and the rarer ones. */
export function useLoanButtons(loan: Loan, openOverlay: (command: OverlayCommand) => void) {
  const navigation = useAppNavigation();
  const { now, role, otherParty, actions, hasWaitingHandoff } = useLoanViewer(loan);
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

  const footerButtons = compact<ButtonProps | false>([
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

  const otherButtons = compact<ButtonProps | false>([
    canRecord &&
      hasRecord && {
        label: "Take new photos",
        icon: "camera-outline",
        onPress: () => openHandoff("record"),
      },
    actions.has("requestExtension") && {
      label: "Ask for more time",
      icon: "hourglass-outline",
      onPress: () => openOverlay("requestExtension"),
    },
    actions.has("closeUnresolved") && {
      label: "End as unresolved",
      variant: "dangerText",
      onPress: () => openOverlay("closeLoanUnresolved"),
    },
    actions.has("cancel") &&
      !actions.has("decline") && {
        label: "Cancel request",
        variant: "dangerText",
        onPress: () => openOverlay("cancelLoan"),
      },
  ]);

  return { footerButtons, otherButtons };
}
