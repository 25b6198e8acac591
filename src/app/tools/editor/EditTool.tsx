import { useEffect, useState } from "react";

import { createToolDraft } from "@domain/tools/form";
import type { Tool } from "@domain/tools/tool";

import { Button } from "@/components/ui/Button";
import { useToolEditor } from "@/hooks/tools/useToolEditor";
import { usePickupDirections, useTool } from "@/hooks/tools/useTools";
import { showToast } from "@/utils/toast";

import { DiscardChangesGuard } from "../../navigation/DiscardChangesGuard";
import { useAppNavigation } from "../../navigation/stack";
import { ToolFallback } from "../ToolFallback";
import { ToolForm } from "./ToolForm";

function EditToolForm({ tool, pickupDirections }: { tool: Tool; pickupDirections?: string }) {
  const navigation = useAppNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const editor = useToolEditor({
    tool,
    initialValues: createToolDraft(tool, pickupDirections),
    onSaved() {
      showToast("Changes saved");
      setIsFinished(true);
    },
  });

  // An effect, so that the guard is released before the navigation.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <>
      <ToolForm editor={editor} tool={tool} onDiscarded={() => setIsFinished(true)}>
        <Button label="Save" isLoading={editor.form.isSubmitting} onPress={editor.form.submit} />
      </ToolForm>
      <DiscardChangesGuard
        hasChanges={editor.hasChanges && !isFinished}
        onDiscard={editor.discardDraft}
      />
    </>
  );
}

export function EditTool({ toolId }: { toolId: string }) {
  const toolQuery = useTool(toolId);
  const directionsQuery = usePickupDirections(toolId);

  if (!toolQuery.data) return <ToolFallback query={toolQuery} />;
  if (directionsQuery.data === undefined) return <ToolFallback query={directionsQuery} />;
  return <EditToolForm tool={toolQuery.data} pickupDirections={directionsQuery.data?.text} />;
}
