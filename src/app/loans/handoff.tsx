import type { ScreenProps } from "../navigation/stack";
import { HandoffForm } from "./HandoffForm";
import { LoanLoader } from "./LoanLoader";

export function HandoffScreen({ route: { params } }: ScreenProps<"Handoff">) {
  return (
    <LoanLoader loanId={params.loanId}>
      {(loan) => <HandoffForm loan={loan} target={params} />}
    </LoanLoader>
  );
}
