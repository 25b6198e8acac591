import { useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";

import { isBorrowingUnlocked } from "@domain/members/member";
import { EMPTY_TOOL_DRAFT, type ToolDraft } from "@domain/tools/form";

import { Celebration } from "@/components/art/Celebration";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useToolEditor } from "@/hooks/tools/useToolEditor";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { showToast } from "@/utils/toast";

import { useAppNavigation } from "../../navigation/stack";
import { ToolForm } from "./ToolForm";

const CELEBRATION_DURATION_MS = 1800;

interface AddToolFormProps {
  initialValues: ToolDraft;
  onRestart: (initialValues: ToolDraft) => void;
  onFinish: () => void;
}

function AddToolForm({ initialValues, onRestart, onFinish }: AddToolFormProps) {
  const shouldAddAnother = useRef(false);
  const editor = useToolEditor({
    initialValues,
    onSaved({ name, pickup, pickupDirections }) {
      showToast("Tool listed", { body: name });
      if (shouldAddAnother.current) onRestart({ ...EMPTY_TOOL_DRAFT, pickup, pickupDirections });
      else onFinish();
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

  const leaveEditor = useEffectEvent(() => {
    if (returnToToolId) navigation.popTo("ToolDetail", { toolId: returnToToolId });
    else navigation.popTo("Tabs", { screen: "Garage" });
  });
  useEffect(() => {
    if (!isFinished) return;
    const timer = setTimeout(leaveEditor, isFirstTool ? CELEBRATION_DURATION_MS : 0);
    return () => clearTimeout(timer);
  }, [isFinished, isFirstTool]);

  if (isFinished) return isFirstTool && <BorrowingUnlocked />;
  return (
    <AddToolForm
      key={form.key}
      initialValues={form.initialValues}
      onRestart={(initialValues) => setForm({ key: form.key + 1, initialValues })}
      onFinish={() => setIsFinished(true)}
    />
  );
}

function BorrowingUnlocked() {
  return (
    <Screen contentClassName="items-center justify-center gap-2 p-6">
      <Celebration name="toolListed" size={200} />
      <Text role="heading" variant="title" className="text-center">
        Borrowing unlocked
      </Text>
      <Text color="muted" className="text-center">
        Thanks for sharing. You can now ask to borrow any tool.
      </Text>
    </Screen>
  );
}
