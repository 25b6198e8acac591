import type { Tool } from "@domain/tools/tool";

import { IconButton } from "@/components/ui/IconButton";
import { useSavedRemoval, useSavedTool } from "@/hooks/discovery/useSaved";
import { useCommand } from "@/hooks/useCommand";
import { showErrorToast, showToast } from "@/utils/toast";

export function SaveToolButton({ tool }: { tool: Tool }) {
  const { data: savedTool } = useSavedTool(tool.id);
  const addSavedTool = useCommand("addSavedTool", { onError: showErrorToast });
  const { removeTool } = useSavedRemoval();

  function saveTool() {
    const body = tool.status === "onLoan" ? "We'll tell you when it's back." : undefined;
    addSavedTool.mutate(
      { toolId: tool.id },
      { onSuccess: () => showToast("Saved to your Garage", { body }) },
    );
  }

  return savedTool ? (
    <IconButton
      icon="bookmark"
      label="Remove from saved"
      color="primary-strong"
      onPress={() => removeTool(tool.id)}
    />
  ) : (
    <IconButton
      icon="bookmark-outline"
      label="Save for later"
      isDisabled={addSavedTool.isPending}
      onPress={saveTool}
    />
  );
}
