import { format } from "date-fns/format";
import { compact } from "es-toolkit";
import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { StatRow } from "../ui/StatRow";
import { Text } from "../ui/Text";

/** A member's record, as counted by the server. */
export function TrustSummary({ member }: { member: Member }) {
  return (
    <View className="gap-2">
      <StatRow
        stats={compact([
          { value: member.lentCount, label: "Lent" },
          { value: member.borrowedCount, label: "Borrowed" },
          member.borrowedCount > 0 && { value: member.onTimeReturnCount, label: "Back on time" },
        ])}
      />
      <Text variant="caption" color="muted" className="text-center">
        Member since {format(member.createdAt, "MMMM yyyy")}
      </Text>
    </View>
  );
}
