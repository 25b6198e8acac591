import { useState } from "react";
import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { IconButton } from "@/components/ui/IconButton";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";

import { useAppNavigation } from "../navigation/stack";

export function MemberMenu({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openReport() {
    setIsOpen(false);
    navigation.navigate("Report", {
      targetType: "user",
      targetId: member.id,
      targetName: member.displayName,
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setIsOpen(true)}
        className="border border-border"
      />
      <Sheet isVisible={isOpen} title={member.displayName} onClose={() => setIsOpen(false)}>
        <View>
          <ListRow
            title="Report"
            leading={<IconCircle icon="flag-outline" tone="warning" />}
            onPress={openReport}
          />
        </View>
      </Sheet>
    </>
  );
}
