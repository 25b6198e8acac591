import { useState } from "react";

import { LIMITS } from "@domain/limits";
import { loanCommands } from "@domain/loans/commands";
import { isLoanInProgress } from "@domain/loans/handoff";
import type { Loan } from "@domain/loans/loan";

import { Dialog } from "@/components/ui/Dialog";
import { FormField } from "@/components/ui/FormField";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useCommand } from "@/hooks/useCommand";
import { useSchemaForm } from "@/hooks/useSchemaForm";

const DIALOG_TEXTS = {
  declineLoan: {
    title: "Decline this request?",
    message: "It's fine to say no. A few words help your neighbor plan.",
    label: "Decline request",
  },
  cancelLoan: {
    title: "Cancel this request?",
    message: "We'll let your neighbor know.",
    label: "Yes, cancel it",
  },
  closeLoanUnresolved: {
    title: "End as unresolved?",
    message: `The loan closes without a return, the tool is paused and a report is filed. You can both still rate for ${LIMITS.ratingWindowDays} days.`,
    label: "End the loan",
  },
};

interface EndLoanDialogProps {
  loan: Loan;
  command: keyof typeof DIALOG_TEXTS;
  onClose: () => void;
}

export function EndLoanDialog({ loan, command, onClose }: EndLoanDialogProps) {
  const { title, message, label } = DIALOG_TEXTS[command];
  const endLoan = useCommand(command);
  const [isToolWithLender, setIsToolWithLender] = useState(false);
  const requiresStatement = command === "cancelLoan" && isLoanInProgress(loan);
  const form = useSchemaForm({
    schema: loanCommands.declineLoan.input,
    defaultValues: { loanId: loan.id, reason: "" },
    async onSubmit(input) {
      await endLoan.mutateAsync({ ...input, isToolWithLender });
      onClose();
    },
  });

  return (
    <Dialog
      isVisible
      title={title}
      message={message}
      error={form.submitError}
      action={{
        label,
        variant: "danger",
        isLoading: form.isSubmitting,
        isDisabled: requiresStatement && !isToolWithLender,
        onPress: form.submit,
      }}
      cancelLabel="Go back"
      onClose={onClose}
    >
      {requiresStatement && (
        <ToggleRow
          role="checkbox"
          label="The tool did not change hands"
          description="The pickup photos stay on the record."
          isChecked={isToolWithLender}
          onChange={setIsToolWithLender}
        />
      )}
      <FormField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        characterLimit={LIMITS.loanReasonMaxLength}
        returnKeyType="done"
      />
    </Dialog>
  );
}
