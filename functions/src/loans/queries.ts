import type { Query } from "firebase-admin/firestore";

import { LIMITS } from "@domain/limits";
import { loanSchema, type Loan, type LoanState } from "@domain/loans/loan";
import { applyDeadline } from "@domain/loans/stateMachine";

import type { Server } from "../core/server";
import type { TransactionContext } from "../core/transaction";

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
