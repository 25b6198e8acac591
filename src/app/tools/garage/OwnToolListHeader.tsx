import { View } from "react-native";

import { BorrowingUnlockedCard } from "@/components/tools/BorrowingUnlockedCard";
import { StatRow } from "@/components/ui/StatRow";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { PushPermissionPrompt } from "../../chat/PushPermissionPrompt";

export function OwnToolListHeader({ isNewlyUnlocked }: { isNewlyUnlocked: boolean }) {
  const { toolCount, lentCount, borrowedCount } = useCurrentMember().member;
  if (toolCount === 0) return null;

  const stats = [
    { value: toolCount, label: "Listed" },
    { value: lentCount, label: "Lent" },
    { value: borrowedCount, label: "Borrowed" },
  ];
  return (
    <View className="gap-3 pb-3">
      {isNewlyUnlocked ? <BorrowingUnlockedCard /> : <StatRow stats={stats} />}
      <PushPermissionPrompt reason="Hear right away when a neighbor asks to borrow." />
    </View>
  );
}
