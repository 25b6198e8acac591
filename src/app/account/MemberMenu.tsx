import { useState } from "react";
import { View } from "react-native";

import type { Member } from "@domain/members/member";

import { IconButton } from "@/components/ui/IconButton";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useIsBlocked } from "@/hooks/neighbors/useIsBlocked";

import { useAppNavigation } from "../navigation/stack";
import { BlockDialog } from "../neighbors/BlockDialog";

export function MemberMenu({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const isBlocked = useIsBlocked(member.id);
  const [overlay, setOverlay] = useState<"menu" | "blockDialog" | null>(null);
  const closeOverlay = () => setOverlay(null);

  function openReport() {
    closeOverlay();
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
        onPress={() => setOverlay("menu")}
        className="border border-border"
      />
      <Sheet isVisible={overlay === "menu"} title={member.displayName} onClose={closeOverlay}>
        <View>
          <ListRow
            title="Report"
            leading={<IconCircle icon="flag-outline" tone="warning" />}
            onPress={openReport}
          />
          <ListRow
            title={isBlocked ? "Unblock" : "Block"}
            leading={<IconCircle icon="ban-outline" tone="danger" />}
            onPress={() => setOverlay("blockDialog")}
          />
        </View>
      </Sheet>
      {overlay === "blockDialog" && <BlockDialog member={member} onClose={closeOverlay} />}
    </>
  );
}
