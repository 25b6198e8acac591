import { View } from "react-native";

import { isBorrowingUnlocked } from "@domain/members/member";
import type { Tool } from "@domain/tools/tool";

import { Button } from "@/components/ui/Button";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { useAppNavigation } from "../../navigation/stack";

export function ToolActions({ tool: { id: toolId, ownerId } }: { tool: Tool }) {
  const navigation = useAppNavigation();
  const { member } = useCurrentMember();

  if (ownerId === member.id) {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Block dates"
          variant="secondary"
          onPress={() => navigation.navigate("BlockDates", { toolId })}
          className="grow"
        />
        <Button
          label="Edit tool"
          onPress={() => navigation.navigate("ToolEditor", { toolId })}
          className="grow"
        />
      </View>
    );
  }
  if (!isBorrowingUnlocked(member)) {
    return (
      <Button
        label="List a tool to unlock"
        icon="lock-closed"
        onPress={() => navigation.navigate("ToolEditor", { returnToToolId: toolId })}
      />
    );
  }
  return <Button label="Request" onPress={() => navigation.navigate("RequestForm", { toolId })} />;
}
