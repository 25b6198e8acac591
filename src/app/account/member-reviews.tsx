import { RatingBreakdown } from "@/components/account/RatingBreakdown";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { useMember } from "@/hooks/account/useMember";
import { useReviews } from "@/hooks/loans/useReviews";

import type { ScreenProps } from "../navigation/stack";
import { ReportableReview } from "./ReportableReview";

export function MemberReviewsScreen({ route }: ScreenProps<"MemberReviews">) {
  const { memberId } = route.params;
  const { data: member } = useMember(memberId);
  const reviews = useReviews(memberId);

  return (
    <QueryList
      query={reviews}
      ListHeaderComponent={member?.ratingCount ? <RatingBreakdown member={member} /> : null}
      ListHeaderComponentStyle={{ paddingBottom: 8 }}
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
