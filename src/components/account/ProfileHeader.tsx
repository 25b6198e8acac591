import { View } from "react-native";

import { formatCount } from "@domain/common/text";
import type { Member } from "@domain/members/member";

import { formatRating, formatRatingSummary } from "@/utils/rating";

import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** A longer name gets a smaller type size. */
const TITLE_MAX_LENGTH = 18;
const ROW_CLASSES = "flex-row items-center gap-1.5";

interface ProfileHeaderProps {
  member: Member;
  onPressRating?: () => void;
}

function RatingRow({ member: { ratingAvg, ratingCount }, onPressRating }: ProfileHeaderProps) {
  if (ratingCount === 0) {
    return (
      <View className={ROW_CLASSES}>
        <Icon isInline name="star-outline" size={16} color="muted" />
        <Text variant="small" color="muted" className="shrink">
          {formatRatingSummary(ratingAvg, ratingCount)}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens the ratings and reviews"
      disabled={!onPressRating}
      onPress={onPressRating}
      className={`-my-3 py-3 ${ROW_CLASSES}`}
    >
      <Icon isInline name="star" size={16} color="accent" />
      <Text variant="label" className="shrink">
        {formatRating(ratingAvg)} · {formatCount(ratingCount, "review")}
      </Text>
      {onPressRating && <Icon isInline name="chevron-forward" size={14} color="muted" />}
    </Touchable>
  );
}

export function ProfileHeader({ member, onPressRating }: ProfileHeaderProps) {
  const { displayName, zip } = member;

  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={displayName} size="large" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={displayName.length > TITLE_MAX_LENGTH ? "heading" : "title"}>
          {displayName}
        </Text>
        <View className={ROW_CLASSES}>
          <Icon isInline name="location-outline" size={16} color="muted" />
          <Text variant="small" color="muted" className="shrink">
            Lives in {zip}
          </Text>
        </View>
        <RatingRow member={member} onPressRating={onPressRating} />
      </View>
    </View>
  );
}
