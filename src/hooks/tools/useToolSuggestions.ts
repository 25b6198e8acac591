import { omit, pick } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { UseFormSetValue } from "react-hook-form";
import { z } from "zod";

import { suggestionSchema, type SuggestedTool, type Suggestion } from "@domain/photos/suggestion";
import { completeToolName } from "@domain/tools/catalog";
import { EMPTY_TOOL_DRAFT, type ToolDraft } from "@domain/tools/form";
import { matchCatalogEntry } from "@domain/tools/matchCatalog";

import { useStoredState } from "../useStoredState";
import { usePhotoSuggestion } from "./usePhotoSuggestion";

const SUGGESTIBLE_FIELDS = ["name", "category", "description"] as const;
type SuggestibleField = (typeof SUGGESTIBLE_FIELDS)[number];

/** The values last filled in, and the photo whose suggestion must not be applied again. */
const appliedSuggestionSchema = suggestionSchema
  .pick({ name: true, category: true, description: true })
  .extend({ photoUrl: z.string().optional() });

interface ToolSuggestionOptions {
  draftKey: string;
  photoId: string | undefined;
  /** Undefined until the photo is uploaded. */
  photoUrl: string | undefined;
  values: ToolDraft;
  setValue: UseFormSetValue<ToolDraft>;
}

function listGuesses({
  name,
  category,
  description = "",
  alternatives,
}: Suggestion): SuggestedTool[] {
  return name && category ? [{ name, category, description }, ...alternatives] : alternatives;
}

/** Fills the editor from the photo and from the catalog, and never replaces the member's input. */
export function useToolSuggestions({
  draftKey,
  photoId,
  photoUrl,
  values,
  setValue,
}: ToolSuggestionOptions) {
  const { suggestion, isLoading } = usePhotoSuggestion(photoUrl);
  const [applied, storeApplied] = useStoredState(`${draftKey}/suggestion`, appliedSuggestionSchema);
  const [completions, setCompletions] = useState<SuggestedTool[] | null>(null);
  const touchedFields = useRef(new Set<SuggestibleField>());

  // Typed text is always kept. A focus protects an empty field only while the photo is processed.
  useEffect(() => touchedFields.current.clear(), [photoId]);

  function isSuggested(field: SuggestibleField): boolean {
    return values[field] === applied?.[field];
  }

  /** Fills the fields that are empty or still hold a suggestion, and returns the filled values. */
  function fillFields(tool: Partial<SuggestedTool>): Partial<SuggestedTool> {
    const fields = SUGGESTIBLE_FIELDS.filter(
      (field) => tool[field] && (!values[field] || isSuggested(field)),
    );
    for (const field of fields) setValue(field, tool[field] ?? null, { shouldValidate: true });
    return pick(tool, fields);
  }

  const applyPhotoSuggestion = useEffectEvent(() => {
    if (!suggestion || photoUrl === applied?.photoUrl) return;
    // A name that stays in the form outranks the photo, so that the fields describe one tool.
    const isNameReplaced = isSuggested("name") && suggestion.name !== undefined;
    const namedTool = isNameReplaced ? undefined : matchCatalogEntry(values.name);
    const tool: Partial<SuggestedTool> = namedTool ?? suggestion;
    storeApplied({ ...applied, ...fillFields(omit(tool, [...touchedFields.current])), photoUrl });
  });
  useEffect(() => applyPhotoSuggestion(), [suggestion]);

  function handleNameChange(name: string) {
    const entry = matchCatalogEntry(name);
    const description = isSuggested("description") ? entry?.description : undefined;
    storeApplied({
      ...applied,
      ...fillFields({ category: entry?.category, description }),
      name: undefined,
    });
    setCompletions(name ? completeToolName(name) : null);
  }

  function chooseTool({ name, category, description }: SuggestedTool) {
    setValue("name", name, { shouldValidate: true });
    storeApplied({ ...applied, ...fillFields({ category, description }), name: undefined });
    setCompletions(completions && []);
  }

  function clearSuggestedFields() {
    for (const field of SUGGESTIBLE_FIELDS.filter(isSuggested)) {
      setValue(field, EMPTY_TOOL_DRAFT[field]);
    }
    storeApplied({ photoUrl: applied?.photoUrl });
  }

  const nameOptions = completions ?? (suggestion ? listGuesses(suggestion) : []);
  return {
    isLoading,
    nameOptions: nameOptions.filter(({ name }) => name !== values.name),
    isSuggested,
    hasSuggestedFields: SUGGESTIBLE_FIELDS.some(isSuggested),
    handleNameChange,
    chooseTool,
    clearSuggestedFields,
    markTouched: (field: SuggestibleField) => touchedFields.current.add(field),
    reset: () => storeApplied(undefined),
  };
}
