import type { Loan } from "@domain/loans/loan";

import type { LoanViewer } from "@/hooks/loans/useLoanViewer";

import { EndLoanDialog } from "./EndLoanDialog";
import { ExtensionSheet } from "./ExtensionSheet";
import { MeetingSheet } from "./MeetingSheet";

/** The commands that ask for more input in a dialog or sheet. */
export type OverlayCommand =
  "proposeHandoffTime" | "requestExtension" | "declineLoan" | "cancelLoan" | "closeLoanUnresolved";

/** The props of each part of Request detail that offers actions. */
export interface LoanActionProps {
  loan: Loan;
  viewer: LoanViewer;
  openOverlay: (command: OverlayCommand) => void;
}

interface LoanOverlayProps {
  loan: Loan;
  command: OverlayCommand;
  onClose: () => void;
}

export function LoanOverlay({ command, ...props }: LoanOverlayProps) {
  if (command === "proposeHandoffTime") return <MeetingSheet {...props} />;
  if (command === "requestExtension") return <ExtensionSheet {...props} />;
  return <EndLoanDialog command={command} {...props} />;
}
