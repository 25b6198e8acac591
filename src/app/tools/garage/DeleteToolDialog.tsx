import { compact } from "es-toolkit";

import type { Tool } from "@domain/tools/tool";

import { Dialog } from "@/components/ui/Dialog";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { showToast } from "@/utils/toast";

export function DeleteToolDialog({ tool, onClose }: { tool: Tool; onClose: () => void }) {
  const { member } = useCurrentMember();
  const deleteTool = useCommand("deleteTool");
  const sentences = [
    "This can't be undone. Any waiting requests will be declined.",
    tool.bookings.length > 0 && "Loans you've already approved will go on.",
    member.toolCount === 1 &&
      "It's your only tool, so you'll need to list another to borrow again.",
  ];

  function handleSuccess() {
    showToast("Tool deleted");
    onClose();
  }

  return (
    <Dialog
      isVisible
      title={`Delete ${tool.name}?`}
      message={compact(sentences).join(" ")}
      error={deleteTool.errorMessage}
      action={{
        label: "Delete",
        variant: "danger",
        isLoading: deleteTool.isPending,
        onPress: () => deleteTool.mutate({ toolId: tool.id }, { onSuccess: handleSuccess }),
      }}
      onClose={onClose}
    />
  );
}
