import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { isBorrowingUnlocked } from "@domain/members/member";
import { EMPTY_TOOL_DRAFT, type ToolDraft } from "@domain/tools/form";

import { Button } from "@/components/ui/Button";
import { useToolEditor } from "@/hooks/tools/useToolEditor";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { showToast } from "@/utils/toast";

import { useAppNavigation } from "../../navigation/stack";
import { ToolForm } from "./ToolForm";

interface AddToolFormProps {
  initialValues: ToolDraft;
  onRestart: (initialValues: ToolDraft) => void;
  onFinish: (toolName: string) => void;
}

function showListedToast(toolName: string) {
  showToast("Tool listed", { body: toolName });
}

function AddToolForm({ initialValues, onRestart, onFinish }: AddToolFormProps) {
  const shouldAddAnother = useRef(false);
  const editor = useToolEditor({
    initialValues,
    onSaved({ name, pickup, pickupDirections }) {
      if (!shouldAddAnother.current) return onFinish(name);
      showListedToast(name);
      onRestart({ ...EMPTY_TOOL_DRAFT, pickup, pickupDirections });
    },
  });

  function saveTool({ addAnother }: { addAnother: boolean }) {
    shouldAddAnother.current = addAnother;
    return editor.form.submit();
  }

  return (
    <ToolForm editor={editor} onDiscarded={() => onRestart(EMPTY_TOOL_DRAFT)}>
      <View className="flex-row gap-2">
        <Button
          label="Save and add another"
          variant="secondary"
          size="small"
          isDisabled={editor.form.isSubmitting || editor.photoDraft.isPicking}
          onPress={() => saveTool({ addAnother: true })}
          className="shrink"
        />
        <Button
          label="Save"
          isLoading={editor.form.isSubmitting}
          isDisabled={editor.photoDraft.isPicking}
          onPress={() => saveTool({ addAnother: false })}
          className="grow"
        />
      </View>
    </ToolForm>
  );
}

export function AddTool({ returnToToolId }: { returnToToolId?: string }) {
  const navigation = useAppNavigation();
  const [isFirstTool] = useState(!isBorrowingUnlocked(useCurrentMember().member));
  const [form, setForm] = useState({ key: 0, initialValues: EMPTY_TOOL_DRAFT });
  const [isFinished, setIsFinished] = useState(false);

  // An effect, so that a save that ends after the member has left the editor does not navigate.
  useEffect(() => {
    if (!isFinished) return;
    const params = isFirstTool ? { isNewlyUnlocked: true } : {};
    if (returnToToolId) navigation.popTo("ToolDetail", { toolId: returnToToolId, ...params });
    else navigation.popTo("Tabs", { screen: "Garage", params });
  }, [isFinished, isFirstTool, returnToToolId, navigation]);

  function finishListing(toolName: string) {
    // A toast would cover the card that the next screen shows for a first tool.
    if (isFirstTool) AccessibilityInfo.announceForAccessibility("Tool listed. Borrowing unlocked.");
    else showListedToast(toolName);
    setIsFinished(true);
  }

  return (
    <AddToolForm
      key={form.key}
      initialValues={form.initialValues}
      onRestart={(initialValues) => setForm({ key: form.key + 1, initialValues })}
      onFinish={finishListing}
    />
  );
}
