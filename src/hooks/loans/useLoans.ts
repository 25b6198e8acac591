import { compact, differenceBy, maxBy } from "es-toolkit";
import { useMemo } from "react";

import { OPEN_LOAN_STATES, type Loan, type LoanRole, type LoanState } from "@domain/loans/loan";
import { applyDeadline } from "@domain/loans/stateMachine";

import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import {
  createAttentionLoansQuery,
  createHandoffLoansQuery,
  createLoanQuery,
  createOpenToolLoansQuery,
  createRoleLoansQuery,
  findCachedLoan,
  readCachedLoans,
  SHORT_LIST_MAX_COUNT,
} from "@/services/loans/loanQueries";
import type { PagedQueryResult, QueryResult } from "@/types/data";

import { useNow } from "../useNow";
import { usePagedQuery } from "../usePagedQuery";

const CURRENT_STATES: LoanState[] = [...OPEN_LOAN_STATES, "returned"];
const PAST_STATES: LoanState[] = ["closed", "declined", "cancelled"];

/**
 * Until the server answers, `data` is the newest cached copy, so a loan that was seen only in a
 * list opens at once and offline. It is null when the loan is not the member's.
 */
export function useLoan(loanId: string): QueryResult<Loan | null> {
  const { offlineCache } = useSession();
  const now = useNow();
  const result = useLiveQuery(createLoanQuery(loanId));
  const listCopy = useMemo(() => findCachedLoan(offlineCache, loanId), [offlineCache, loanId]);

  const loan = result.isSynced
    ? result.data
    : maxBy(compact([result.data, listCopy]), ({ updatedAt }) => updatedAt.getTime());
  return loan ? { ...result, status: "ready", data: applyDeadline(loan, now) } : result;
}

/** The member's loans in `role`. Past loans follow once every current one is loaded. */
export function useRoleLoans(role: LoanRole): PagedQueryResult<Loan> {
  const { uid, offlineCache } = useSession();
  const now = useNow();
  const current = usePagedQuery((count) => createRoleLoansQuery(uid, role, CURRENT_STATES, count));
  const past = usePagedQuery((count) => createRoleLoansQuery(uid, role, PAST_STATES, count));

  if (current.status === "offline") {
    // This list was never cached, but the badge's and the handoffs' lists hold its urgent loans.
    const loans = readCachedLoans(offlineCache).filter((loan) => loan[`${role}Id`] === uid);
    const data = loans.map((loan) => applyDeadline(loan, now));
    return data.length > 0 ? { ...current, status: "ready", data } : current;
  }
  if (!current.data) return current;
  if (current.data.length === 0) return past;
  const pastLoans = current.hasMore ? [] : (past.data ?? []);
  // The two listeners report a loan's move between them one after the other.
  const currentLoans = differenceBy(current.data, pastLoans, ({ id }) => id);
  return {
    ...(current.hasMore ? current : past),
    status: "ready",
    data: [...currentLoans.map((loan) => applyDeadline(loan, now)), ...pastLoans],
  };
}

/** The member's open requests for, and loans of, another member's tool. */
export function useOpenLoansForTool(toolId: string): QueryResult<Loan[]> {
  const { uid } = useSession();
  const now = useNow();
  const result = useLiveQuery(createOpenToolLoansQuery(uid, toolId));
  const data = result.data?.filter((loan) =>
    OPEN_LOAN_STATES.includes(applyDeadline(loan, now).state),
  );
  return { ...result, data };
}

/** The first few loans that wait for the member's answer or have unread messages. */
export function useAttentionLoans(): Loan[] {
  return useLiveQuery(createAttentionLoansQuery(useSession().uid)).data ?? [];
}

/** The number of such loans in `role`. It needs its own query only when the shared list is full. */
export function useAttentionCount(role: LoanRole): number {
  const { uid } = useSession();
  const loans = useAttentionLoans();
  const isListFull = loans.length === SHORT_LIST_MAX_COUNT;
  const roleLoans = useLiveQuery(isListFull ? createAttentionLoansQuery(uid, role) : null).data;
  return (roleLoans ?? loans.filter((loan) => loan[`${role}Id`] === uid)).length;
}

/** Keeps the loans that await a handoff in the offline cache, whichever screens were opened. */
export function usePrefetchHandoffLoans(): void {
  useLiveQuery(createHandoffLoansQuery(useSession().uid));
}
