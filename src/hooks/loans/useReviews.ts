import { createReviewsQuery } from "@/services/loans/loanQueries";

import { usePagedQuery } from "../usePagedQuery";

/** The reviews about `memberId`, newest first. */
export function useReviews(memberId: string) {
  return usePagedQuery((maxCount) => createReviewsQuery(memberId, maxCount));
}
