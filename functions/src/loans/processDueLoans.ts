import { max } from "date-fns/max";

import { createLink } from "@domain/common/links";
import { loanSchema, type Loan } from "@domain/loans/loan";
import { listDueReminders } from "@domain/loans/reminders";
import { applyDeadline } from "@domain/loans/stateMachine";

import type { ScheduledTask } from "../core/handlers";
import { processDocuments } from "../core/processDocuments";
import type { TransactionContext } from "../core/transaction";
import { createNotice } from "../notices/createNotice";
import { saveLoanChange } from "./runLoanAction";

async function processDueLoan(context: TransactionContext, storedLoan: Loan): Promise<void> {
  const loan = applyDeadline(storedLoan, context.now);
  const link = createLink("loan", loan.id);
  for (const { recipientIds, title, body } of listDueReminders(loan, context.now)) {
    for (const recipientId of recipientIds) {
      await createNotice(context, recipientId, { category: "reminders", title, body, link });
    }
  }
  // A concurrent run with an earlier clock must not move `remindedAt` back.
  const remindedAt = max([context.now, loan.remindedAt ?? context.now]);
  await saveLoanChange(context, storedLoan, { ...loan, remindedAt });
}

/** Stores expiries and sends reminders. It reads only the loans that have something due. */
export const processDueLoans: ScheduledTask = (server) => {
  const query = server.db.collection("loans").where("nextCheckAt", "<=", server.getNow());
  // The loans of one tool read and write each other.
  return processDocuments(server, query, loanSchema, processDueLoan, (snapshot) =>
    String(snapshot.get("toolId")),
  );
};
