import { View } from "react-native";

import { formatRating, formatRatingSummary } from "@/utils/rating";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function RatingLabel({ average, count }: { average: number; count: number }) {
  if (count === 0) {
    return (
      <Text variant="caption" color="muted">
        {formatRatingSummary(average, count)}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={formatRatingSummary(average, count)}
      className="flex-row items-center gap-1"
    >
      <Icon isInline name="star" size={13} color="accent" />
      <Text variant="captionStrong">{formatRating(average)}</Text>
      <Text variant="caption" color="muted">
        ({count})
      </Text>
    </View>
  );
}
