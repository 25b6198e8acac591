import { format } from "date-fns/format";
import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";

/** A member's record, as counted by the server. */
export function TrustSummary({ member }: { member: Member }) {
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <StatTile value={member.lentCount} label="Lent" />
        <StatTile value={member.borrowedCount} label="Borrowed" />
        <StatTile value={member.onTimeReturnCount} label="Back on time" />
      </View>
      <Text variant="caption" color="muted" className="text-center">
        Member since {format(member.createdAt, "MMMM yyyy")}
      </Text>
    </View>
  );
}
