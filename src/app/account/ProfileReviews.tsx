import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { EmptySection } from "@/components/account/EmptySection";
import { RatingBreakdown } from "@/components/account/RatingBreakdown";
import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useReviews } from "@/hooks/loans/useReviews";

import { ReportableReview } from "./ReportableReview";

const PREVIEW_COUNT = 3;

export function ProfileReviews({ member, onSeeAll }: { member: Member; onSeeAll: () => void }) {
  const reviews = useReviews(member.id);

  if (member.ratingCount === 0) {
    return (
      <EmptySection illustration="reviews" message="Reviews appear here after a first loan." />
    );
  }

  return (
    <>
      <RatingBreakdown member={member} />
      <View>
        {reviews.data?.slice(0, PREVIEW_COUNT).map((review) => (
          <ReportableReview key={review.id} review={review} />
        ))}
        {!reviews.data && <QueryFallback query={reviews} />}
      </View>
      {member.ratingCount > PREVIEW_COUNT && (
        <Button label="See all reviews" variant="outline" size="small" onPress={onSeeAll} />
      )}
    </>
  );
}
