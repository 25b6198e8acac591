import { maxBy, sortBy, uniqBy } from "es-toolkit";
import {
  and,
  collection,
  or,
  orderBy,
  query,
  where,
  type QueryFilterConstraint,
} from "firebase/firestore";
import { z } from "zod";

import { getLoanPath } from "@domain/common/paths";
import {
  loanRoleSchema,
  loanSchema,
  OPEN_LOAN_STATES,
  type Loan,
  type LoanRole,
  type LoanState,
} from "@domain/loans/loan";
import { reviewSchema } from "@domain/loans/review";

import { createCollectionQuery, createDocumentQuery } from "../core/dataQuery";
import type { OfflineCache } from "../core/offlineCache";

const LIST_KEY_PREFIX = "loanLists/";
/** A badge shows any larger count as "9+". */
export const SHORT_LIST_MAX_COUNT = 10;

/** Most recently changed first. */
function createLoanListQuery(key: string, maxCount: number, filters: QueryFilterConstraint[]) {
  return createCollectionQuery({
    key: LIST_KEY_PREFIX + key,
    schema: loanSchema,
    maxCount,
    buildQuery: (db) =>
      query(collection(db, "loans"), and(...filters), orderBy("updatedAt", "desc")),
  });
}

export function createLoanQuery(loanId: string) {
  return createDocumentQuery(getLoanPath(loanId), loanSchema);
}

export function createRoleLoansQuery(
  uid: string,
  role: LoanRole,
  states: LoanState[],
  maxCount: number,
) {
  return createLoanListQuery(`${role}/${states.join()}`, maxCount, [
    where(`${role}Id`, "==", uid),
    where("state", "in", states),
  ]);
}

/** The loans in which `uid` owes an answer or has unread messages, in `role` or in either role. */
export function createAttentionLoansQuery(uid: string, role?: LoanRole) {
  const roles = role ? [role] : loanRoleSchema.options;
  return createLoanListQuery(`${roles.join()}/attention`, SHORT_LIST_MAX_COUNT, [
    or(...roles.map((name) => where(`${name}Id`, "==", uid))),
    or(where("awaitedIds", "array-contains", uid), where("unreadBy", "array-contains", uid)),
  ]);
}

/** The loans whose next step is a handoff. */
export function createHandoffLoansQuery(uid: string) {
  return createLoanListQuery("handoffs", SHORT_LIST_MAX_COUNT, [
    where("participantIds", "array-contains", uid),
    where("state", "in", ["approved", "active"]),
  ]);
}

export function createOpenToolLoansQuery(borrowerId: string, toolId: string) {
  return createLoanListQuery(`tool/${toolId}`, SHORT_LIST_MAX_COUNT, [
    where("borrowerId", "==", borrowerId),
    where("toolId", "==", toolId),
    where("state", "in", OPEN_LOAN_STATES),
  ]);
}

export function createReviewsQuery(subjectId: string, maxCount: number) {
  return createCollectionQuery({
    key: `reviews/${subjectId}`,
    schema: reviewSchema,
    maxCount,
    buildQuery: (db) =>
      query(
        collection(db, "reviews"),
        where("subjectId", "==", subjectId),
        orderBy("createdAt", "desc"),
      ),
  });
}

/** The newest copy of each loan that the cached lists hold, most recently changed first. */
export function readCachedLoans(offlineCache: OfflineCache): Loan[] {
  const copies = offlineCache.readAll(LIST_KEY_PREFIX, z.array(loanSchema)).flat();
  return uniqBy(sortBy(copies, [({ updatedAt }) => -updatedAt.getTime()]), ({ id }) => id);
}

/** The newest copy of one loan in the cached lists. It skips the validation of the other loans. */
export function findCachedLoan(offlineCache: OfflineCache, loanId: string): Loan | undefined {
  const copySchema = z
    .array(z.looseObject({ id: z.string() }))
    .transform((loans): unknown => loans.find(({ id }) => id === loanId))
    .pipe(loanSchema);
  const copies = offlineCache.readAll(LIST_KEY_PREFIX, copySchema);
  return maxBy(copies, ({ updatedAt }) => updatedAt.getTime());
}
