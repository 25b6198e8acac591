import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { getPickupPoint, type Tool } from "@domain/tools/tool";

import { Screen } from "@/components/ui/Screen";
import type { ToolEditor } from "@/hooks/tools/useToolEditor";

import { DetailFields } from "./DetailFields";
import { DraftBanner } from "./DraftBanner";
import { OptionalFields } from "./OptionalFields";
import { PhotosField } from "./PhotosField";
import { PickupField } from "./PickupField";

interface ToolFormProps extends PropsWithChildren {
  editor: ToolEditor;
  /** The tool being edited. */
  tool?: Tool;
  onDiscarded: () => void;
}

/** The fields of Add tool and Edit tool. `children` are the buttons that save them. */
export function ToolForm({ editor, tool, onDiscarded, children }: ToolFormProps) {
  const { submitError, isSubmitting, formState } = editor.form;
  const hasFieldErrors =
    editor.photoError !== undefined || Object.keys(formState.errors).length > 0;

  function discardDraft() {
    editor.discardDraft();
    onDiscarded();
  }

  return (
    <Screen
      footer={children}
      error={submitError ?? (hasFieldErrors ? "Check the marked fields." : undefined)}
    >
      <View className="gap-5" style={{ pointerEvents: isSubmitting ? "none" : "auto" }}>
        {editor.isResumed && <DraftBanner onDiscard={discardDraft} />}
        <PhotosField editor={editor} />
        <DetailFields editor={editor} />
        <PickupField editor={editor} storedPoint={tool && getPickupPoint(tool)} />
        <OptionalFields editor={editor} />
      </View>
    </Screen>
  );
}
