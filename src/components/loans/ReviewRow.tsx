import { format } from "date-fns/format";
import { range } from "es-toolkit";
import { View } from "react-native";

import { formatCount } from "@domain/common/text";
import type { Review } from "@domain/loans/review";

import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

export function ReviewRow({ review, onReport }: { review: Review; onReport?: () => void }) {
  const authorAction = review.role === "lender" ? "Borrowed" : "Lent";

  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.authorName} size="small" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{review.authorName}</Text>
          <View
            accessible
            role="img"
            aria-label={formatCount(review.stars, "star")}
            className="flex-row gap-0.5"
          >
            {range(5).map((index) => (
              <Icon
                key={index}
                name={index < review.stars ? "star" : "star-outline"}
                size={14}
                color="accent"
              />
            ))}
          </View>
        </View>
        {onReport && (
          <IconButton
            icon="flag-outline"
            label={`Report the review by ${review.authorName}`}
            color="outline"
            onPress={onReport}
            className="-mr-2"
          />
        )}
      </View>
      {review.text !== "" && <Text variant="small">{review.text}</Text>}
      <Text variant="caption" color="muted">
        {authorAction} {review.toolName} · {format(review.createdAt, "MMM yyyy")}
      </Text>
    </View>
  );
}
