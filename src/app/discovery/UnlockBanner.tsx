import { View } from "react-native";

import { isBorrowingUnlocked } from "@domain/members/member";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { useAppNavigation } from "../navigation/stack";

export function UnlockBanner() {
  const navigation = useAppNavigation();
  const { member } = useCurrentMember();
  if (isBorrowingUnlocked(member)) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate("ToolEditor")}
      className="flex-row items-center gap-3 rounded-2xl bg-warning-soft p-3.5"
    >
      <Icon name="lock-closed" color="warning" />
      <View className="flex-1">
        <Text variant="label" color="warning">
          Lend one, borrow any
        </Text>
        <Text variant="small">Your first tool unlocks borrowing.</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}
