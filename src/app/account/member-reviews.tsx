import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { useReviews } from "@/hooks/loans/useReviews";

import type { ScreenProps } from "../navigation/stack";
import { ReportableReview } from "./ReportableReview";

export function MemberReviewsScreen({ route }: ScreenProps<"MemberReviews">) {
  const reviews = useReviews(route.params.memberId);
  return (
    <QueryList
      query={reviews}
      keyExtractor={(review) => review.id}
      renderItem={({ item: review }) => <ReportableReview review={review} />}
      emptyState={
        <EmptyState
          illustration="reviews"
          title="No reviews yet"
          message="Reviews appear here after a first loan."
        />
      }
    />
  );
}
