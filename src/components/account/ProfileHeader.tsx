import { View } from "react-native";

import { formatCount } from "@domain/common/text";
import type { Member } from "@domain/members/member";

import { formatRating, formatRatingSummary } from "@/utils/rating";

import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A longer name gets a smaller type size. */
const TITLE_MAX_LENGTH = 18;

export function ProfileHeader({ member }: { member: Member }) {
  const { displayName, zip, ratingAvg, ratingCount } = member;
  const ratingSummary = formatRatingSummary(ratingAvg, ratingCount);
  const isRated = ratingCount > 0;

  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={displayName} size="large" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={displayName.length > TITLE_MAX_LENGTH ? "heading" : "title"}>
          {displayName}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon
            name={isRated ? "star" : "star-outline"}
            size={16}
            color={isRated ? "accent" : "muted"}
          />
          <Text variant="label" color={isRated ? "foreground" : "muted"} className="shrink">
            {isRated
              ? `${formatRating(ratingAvg)} · ${formatCount(ratingCount, "review")}`
              : ratingSummary}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="location-outline" size={16} color="muted" />
          <Text variant="small" color="muted" className="shrink">
            Lives in {zip}
          </Text>
        </View>
      </View>
    </View>
  );
}
