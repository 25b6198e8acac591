import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { EmptySection } from "@/components/account/EmptySection";
import { RatingBreakdown } from "@/components/account/RatingBreakdown";
import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Section } from "@/components/ui/Section";
import { useReviews } from "@/hooks/loans/useReviews";

import { useAppNavigation } from "../navigation/stack";
import { ReportableReview } from "./ReportableReview";

const PREVIEW_COUNT = 3;

export function ProfileReviews({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const reviews = useReviews(member.id);

  if (member.ratingCount === 0) {
    return (
      <Section title="Reviews">
        <EmptySection illustration="reviews" message="Reviews appear here after a first loan." />
      </Section>
    );
  }

  return (
    <Section title="Reviews">
      <RatingBreakdown member={member} />
      <View>
        {reviews.data?.slice(0, PREVIEW_COUNT).map((review) => (
          <ReportableReview key={review.id} review={review} />
        ))}
        {!reviews.data && <QueryFallback query={reviews} />}
      </View>
      {member.ratingCount > PREVIEW_COUNT && (
        <Button
          label="See all reviews"
          variant="outline"
          size="small"
          onPress={() => navigation.push("MemberReviews", { memberId: member.id })}
        />
      )}
    </Section>
  );
}
