import { ToolGrid } from "@/components/tools/ToolGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { useMemberTools } from "@/hooks/tools/useTools";

import type { ScreenProps } from "../navigation/stack";

export function MemberToolsScreen({ navigation, route }: ScreenProps<"MemberTools">) {
  const tools = useMemberTools(route.params.memberId);
  return (
    <ToolGrid
      query={tools}
      isOwnerHidden
      onPressTool={(tool) => navigation.push("ToolDetail", { toolId: tool.id })}
      emptyState={
        <EmptyState
          illustration="garage"
          title="No tools listed"
          message="Check back another day."
        />
      }
    />
  );
}
