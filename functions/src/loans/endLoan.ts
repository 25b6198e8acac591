import { DomainError } from "@domain/common/errors";
import { getOtherParty } from "@domain/loans/loan";

import type { CommandHandler } from "../core/handlers";
import { runLoanAction } from "./runLoanAction";

export const cancelLoan: CommandHandler<"cancelLoan"> = (context, input) =>
  runLoanAction(context, input.loanId, "cancel", (loan) => {
    if (loan.pickupPhotos.length > 0 && !input.isToolWithLender) {
      const message =
        "Pickup photos were taken. To cancel, confirm that the tool didn't change hands.";
      throw new DomainError("failed-precondition", message, "isToolWithLender");
    }
    return { detail: input.reason };
  });

export const closeLoanUnresolved: CommandHandler<"closeLoanUnresolved"> = (context, input) =>
  runLoanAction(context, input.loanId, "closeUnresolved", (loan) => {
    const { transaction, member, now } = context;
    transaction.create(`reports/unresolved_${loan.id}`, {
      reporterId: member.id,
      targetType: "user",
      targetId: getOtherParty(loan, member.id).id,
      reason: `Loan ${loan.id} (${loan.toolName}) ended as unresolved. ${input.reason}`.trim(),
      createdAt: now,
    });
    return { detail: input.reason, changes: { outcome: "unresolved", endedAt: now } };
  });
