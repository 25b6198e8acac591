import { View } from "react-native";

import { formatCount } from "@domain/common/text";
import type { Member } from "@domain/members/member";

import { formatRating } from "@/utils/rating";

import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const STAR_VALUES = [5, 4, 3, 2, 1];

/** The average rating beside the star distribution. `member` must have at least one review. */
export function RatingBreakdown({ member }: { member: Member }) {
  return (
    <Card className="flex-row items-center">
      <View accessible className="items-center px-2">
        <Text variant="display">{formatRating(member.ratingAvg)}</Text>
        <Text variant="caption" color="muted">
          out of 5
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        {STAR_VALUES.map((stars) => {
          const reviewCount = member.starCounts[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, "star")}: ${formatCount(reviewCount, "review")}`}
              className="flex-row items-center gap-1"
            >
              <Text variant="caption" color="muted" className="min-w-4 text-center">
                {stars}
              </Text>
              <Icon isInline name="star" size={11} color="accent" />
              <View className="ml-1 h-2 flex-1 overflow-hidden rounded-full bg-subtle">
                <View
                  className="h-full rounded-full bg-accent"
                  style={{ width: `${(100 * reviewCount) / member.ratingCount}%` }}
                />
              </View>
              <Text variant="caption" color="muted" className="min-w-6 text-right">
                {reviewCount}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
