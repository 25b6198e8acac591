import { isEqual } from "es-toolkit";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { LIMITS } from "@domain/limits";
import { saveToolInputSchema } from "@domain/tools/commands";
import { toolDraftSchema, toolFormSchema, type ToolDraft } from "@domain/tools/form";
import type { Tool } from "@domain/tools/tool";

import type { DraftPhoto } from "@/types/photos";

import { useCommand } from "../useCommand";
import { usePhotoDraft } from "../usePhotoDraft";
import { useSchemaForm } from "../useSchemaForm";
import { useStoredState } from "../useStoredState";
import { useToolPhotoUploads } from "./useToolPhotoUploads";
import { useToolSuggestions } from "./useToolSuggestions";

interface ToolEditorOptions {
  /** The tool to edit. Omit it for a new one. */
  tool?: Tool;
  initialValues: ToolDraft;
  onSaved: (values: ToolDraft) => void;
}

export type ToolEditor = ReturnType<typeof useToolEditor>;

/** The state of the Add / Edit tool form. It is stored as a draft until saved or discarded. */
export function useToolEditor(options: ToolEditorOptions) {
  const { tool, onSaved } = options;
  const draftKey = `tool-${tool?.id ?? "new"}`;
  const [initialValues] = useState(options.initialValues);
  const latestUrls = tool?.photoUrls ?? [];
  const [initialUrls] = useState<string[]>(latestUrls);

  const saveTool = useCommand("saveTool", { storageKey: draftKey });
  const [storedValues, storeValues] = useStoredState(`${draftKey}/values`, toolDraftSchema);
  const photoDraft = usePhotoDraft({
    key: draftKey,
    maxCount: LIMITS.toolPhotoMaxCount,
    initialUrls,
  });
  const [isResumed] = useState(storedValues !== undefined || photoDraft.wasStored);
  const uploads = useToolPhotoUploads(photoDraft.photos);
  const photoIds = photoDraft.photos.map(({ id }) => id);
  const photoError =
    saveToolInputSchema.shape.photoUrls.safeParse(photoIds).error?.issues[0]?.message;

  const form = useSchemaForm({
    schema: toolFormSchema,
    defaultValues: storedValues ?? initialValues,
    async onSubmit(fields) {
      if (photoError) return;
      Keyboard.dismiss();
      await saveTool.mutateAsync({
        ...fields,
        toolId: tool?.id,
        photoUrls: await uploads.waitForUrls(),
      });
      discardDraft();
      onSaved(form.getValues());
    },
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: ToolDraft) => formValues,
  });
  const hasChangedValues = !isEqual(values, initialValues);
  useEffect(() => {
    storeValues(hasChangedValues ? values : undefined);
  }, [hasChangedValues, values, storeValues]);

  const [coverPhoto] = photoDraft.photos;
  const suggestions = useToolSuggestions({
    draftKey,
    photoId: coverPhoto?.id,
    photoUrl: !tool && coverPhoto ? uploads.getUrl(coverPhoto) : undefined,
    values,
    setValue: form.setValue,
  });

  function removePhoto(photo: DraftPhoto) {
    uploads.discardUpload(photo);
    return photoDraft.removePhoto(photo);
  }

  function discardDraft() {
    storeValues(undefined);
    suggestions.reset();
    void photoDraft.clearPhotos();
  }

  return {
    form,
    values,
    photoDraft: { ...photoDraft, removePhoto },
    uploads,
    suggestions,
    photoError: form.formState.isSubmitted && !saveTool.isSuccess ? photoError : undefined,
    hasChanges: hasChangedValues || (photoDraft.isRestored && !isEqual(photoIds, initialUrls)),
    /** The tool has changed since the form was filled from it. */
    isOutdated: !isEqual([initialValues, initialUrls], [options.initialValues, latestUrls]),
    isResumed,
    discardDraft,
  };
}
