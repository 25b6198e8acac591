import { compact } from "es-toolkit";
import { useState } from "react";

import type { Tool } from "@domain/tools/tool";

import { OwnToolRow, type RowAction } from "@/components/tools/OwnToolRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { useMemberTools } from "@/hooks/tools/useTools";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useNow } from "@/hooks/useNow";
import { showErrorToast, showToast } from "@/utils/toast";

import { useAppNavigation } from "../../navigation/stack";
import { DeleteToolDialog } from "./DeleteToolDialog";
import { OwnToolListHeader } from "./OwnToolListHeader";

export function OwnToolList({ isNewlyUnlocked }: { isNewlyUnlocked: boolean }) {
  const navigation = useAppNavigation();
  const { member } = useCurrentMember();
  const toolsQuery = useMemberTools(member.id, { includePaused: true });
  const setToolPaused = useCommand("setToolPaused");
  const now = useNow();
  const [toolToDelete, setToolToDelete] = useState<Tool | null>(null);

  function setPaused(toolId: string, paused: boolean) {
    const message = paused ? "Hidden from neighbors until you resume it" : "Listed again";
    setToolPaused.mutateAsync({ toolId, paused }).then(() => showToast(message), showErrorToast);
  }

  function renderTool({ item: tool }: { item: Tool }) {
    const params = { toolId: tool.id };
    const isPaused = tool.status === "paused";
    return (
      <OwnToolRow
        tool={tool}
        now={now}
        onPress={() => navigation.navigate("ToolDetail", params)}
        actions={compact<RowAction | false>([
          {
            icon: "create-outline",
            label: "Edit",
            onPress: () => navigation.navigate("ToolEditor", params),
          },
          {
            icon: "calendar-outline",
            label: "Block dates",
            onPress: () => navigation.navigate("BlockDates", params),
          },
          tool.status !== "onLoan" && {
            icon: isPaused ? "play-circle-outline" : "pause-circle-outline",
            label: isPaused ? "Resume" : "Pause",
            isLoading: setToolPaused.isPending && setToolPaused.variables.toolId === tool.id,
            onPress: () => setPaused(tool.id, !isPaused),
          },
          {
            icon: "trash-outline",
            label: "Delete",
            color: "danger",
            onPress: () => setToolToDelete(tool),
          },
        ])}
      />
    );
  }

  return (
    <>
      <QueryList
        query={toolsQuery}
        keyExtractor={(tool) => tool.id}
        renderItem={renderTool}
        ListHeaderComponent={<OwnToolListHeader isNewlyUnlocked={isNewlyUnlocked} />}
        emptyState={
          <EmptyState
            illustration="garage"
            title="Your garage is empty"
            message="List one tool to unlock borrowing. One photo is all it takes."
          >
            <Button
              label="List your first tool"
              variant="secondary"
              onPress={() => navigation.navigate("ToolEditor")}
            />
          </EmptyState>
        }
      />
      {toolToDelete && (
        <DeleteToolDialog tool={toolToDelete} onClose={() => setToolToDelete(null)} />
      )}
    </>
  );
}
