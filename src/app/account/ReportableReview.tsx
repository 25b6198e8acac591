import type { Review } from "@domain/loans/review";

import { ReviewRow } from "@/components/loans/ReviewRow";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { useAppNavigation } from "../navigation/stack";

/** A review that everyone but its author can report. */
export function ReportableReview({ review }: { review: Review }) {
  const navigation = useAppNavigation();
  const isOwnReview = useCurrentMember().member.id === review.authorId;

  function openReport() {
    navigation.navigate("Report", {
      targetType: "review",
      targetId: review.id,
      targetName: `Review by ${review.authorName}`,
    });
  }

  return <ReviewRow review={review} onReport={isOwnReview ? undefined : openReport} />;
}
