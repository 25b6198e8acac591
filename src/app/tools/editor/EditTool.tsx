import { useEffect, useReducer, useState } from "react";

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

interface EditToolFormProps {
  tool: Tool;
  pickupDirections?: string;
  onReload: () => void;
}

function EditToolForm({ tool, pickupDirections, onReload }: EditToolFormProps) {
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

  // The form opens from the offline cache, which the server's answer may supersede.
  const shouldReload = editor.isOutdated && !editor.hasChanges;
  useEffect(() => {
    if (shouldReload) onReload();
  }, [shouldReload, onReload]);

  // An effect, so that the guard is released before the navigation.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <>
      <ToolForm editor={editor} tool={tool} onDiscarded={onReload}>
        <Button
          label="Save"
          isLoading={editor.form.isSubmitting}
          isDisabled={editor.photoDraft.isPicking}
          onPress={editor.form.submit}
        />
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
  const [formKey, reloadForm] = useReducer((key: number) => key + 1, 0);

  if (!toolQuery.data) return <ToolFallback query={toolQuery} />;
  if (directionsQuery.data === undefined) return <ToolFallback query={directionsQuery} />;
  return (
    <EditToolForm
      key={formKey}
      onReload={reloadForm}
      tool={toolQuery.data}
      pickupDirections={directionsQuery.data?.text}
    />
  );
}
