import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { useAppNavigation } from "../navigation/stack";

interface MemberLinkProps extends PropsWithChildren {
  memberId: string;
  name: string;
}

/** A member's avatar and name, which open their profile. `children` go beneath the name. */
export function MemberLink({ memberId, name, children }: MemberLinkProps) {
  const navigation = useAppNavigation();

  return (
    <Touchable
      accessibilityHint="Opens their profile"
      onPress={() => navigation.navigate("Member", { memberId })}
      className="flex-1 flex-row items-center gap-3"
    >
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}
