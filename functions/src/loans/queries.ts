import type { Query } from "firebase-admin/firestore";

import { getLoanPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { loanSchema, type Loan, type LoanState } from "@domain/loans/loan";
import { applyDeadline } from "@domain/loans/stateMachine";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction, type TransactionContext } from "../core/transaction";

const OPEN_LOANS_PER_TOOL_MAX_COUNT =
  LIMITS.openRequestsPerToolMaxCount + LIMITS.toolBookingMaxCount;

export function createToolLoansQuery({ db }: Server, toolId: string, states: LoanState[]): Query {
  return db.collection("loans").where("toolId", "==", toolId).where("state", "in", states);
}

export function createMemberLoansQuery({ db }: Server, uid: string): Query {
  return db.collection("loans").where("participantIds", "array-contains", uid);
}

/** The open loans of one tool that `query` matches, less those whose deadline has passed. */
export async function listUnexpiredLoans(
  { transaction, now }: TransactionContext,
  query: Query,
): Promise<Loan[]> {
  const loans = await transaction.list(query, loanSchema, OPEN_LOANS_PER_TOOL_MAX_COUNT);
  return loans.filter((loan) => applyDeadline(loan, now).state === loan.state);
}

export function listToolLoans(
  context: TransactionContext,
  toolId: string,
  states: LoanState[],
): Promise<Loan[]> {
  return listUnexpiredLoans(context, createToolLoansQuery(context, toolId, states));
}

/**
 * Runs `callback` in a transaction of its own for each loan that `query` matches. One loan's
 * failure stops no other; the errors are thrown together at the end.
 */
export async function processLoans(
  server: Server,
  query: Query,
  callback: (context: TransactionContext, loan: Loan) => Promise<void>,
): Promise<void> {
  const errors: Error[] = [];
  for await (const page of iteratePages(query)) {
    for (const { id } of page) {
      await runTransaction(server, async (context) => {
        const loan = await context.transaction.get(getLoanPath(id), loanSchema);
        if (loan) await callback(context, loan);
      }).catch((cause) => errors.push(new Error(`Processing loan ${id} failed.`, { cause })));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, errors.join(" "));
}
