import { useEffect } from "react";
import { useController } from "react-hook-form";

import { LIMITS } from "@domain/limits";
import { handoffFormSchema } from "@domain/loans/commands";
import type { Loan } from "@domain/loans/loan";

import { ConditionRecord } from "@/components/loans/ConditionRecord";
import { PartsChecklist } from "@/components/loans/PartsChecklist";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { Banner } from "@/components/ui/Banner";
import { FormField } from "@/components/ui/FormField";
import { Screen } from "@/components/ui/Screen";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useSubmitHandoff } from "@/hooks/loans/useHandoffCommands";
import { useHandoffDraft } from "@/hooks/loans/useHandoffDraft";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useHandoffUploadProgress } from "@/hooks/loans/useUnsentLoanItems";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { handoffFieldsSchema, type HandoffTarget } from "@/types/handoff";

import { useAppNavigation } from "../navigation/stack";

function getInstructions(
  loan: Loan,
  { stage, mode }: HandoffTarget,
  otherParty: { id: string; name: string },
) {
  if (mode === "objection") {
    return {
      title: "Add your side to the record",
      message: `The ${stage} still completes. Your note and any photos are kept next to the ones that ${otherParty.name} took.`,
    };
  }
  const isReplacing = loan[`${stage}Record`]?.recordedBy === otherParty.id;
  return {
    title: `Take 1 to ${LIMITS.handoffPhotoMaxCount} photos of the tool`,
    message: isReplacing
      ? `They replace the ones that ${otherParty.name} took. To confirm those instead, go back.`
      : `Show any wear or damage. ${otherParty.name} confirms them next.`,
  };
}

export function HandoffForm({ loan, target }: { loan: Loan; target: HandoffTarget }) {
  const navigation = useAppNavigation();
  const { uid, otherParty } = useLoanViewer(loan);
  const { photoDraft, storedFields, storeFields, clearDraft } = useHandoffDraft(target);
  const submitHandoff = useSubmitHandoff(loan, target);
  const progress = useHandoffUploadProgress(loan.id);
  const isObjection = target.mode === "objection";

  const { control, subscribe, clearErrors, submit, submitError, isSubmitting } = useSchemaForm({
    schema: handoffFormSchema,
    defaultValues: storedFields ?? {
      note: "",
      missingParts: (loan.returnRecord ?? loan.pickupRecord)?.missingParts ?? [],
      hasProblem: isObjection,
    },
    async onSubmit(fields) {
      await submitHandoff(
        fields,
        photoDraft.photos.map(({ uri }) => uri),
      );
      if (navigation.isFocused()) navigation.goBack();
      await clearDraft();
    },
  });
  const hasProblem = useController({ control, name: "hasProblem", rules: { deps: "note" } }).field;
  const missingParts = useController({ control, name: "missingParts" }).field;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) =>
          type === "change" && storeFields(handoffFieldsSchema.parse(values)),
      }),
    [subscribe, storeFields],
  );
  useEffect(() => clearErrors("root"), [clearErrors, photoDraft.photos]);

  const noteField = (
    <FormField
      control={control}
      name="note"
      label={hasProblem.value ? "What's the problem?" : "Note (optional)"}
      placeholder="Scratches, a dull blade, anything worth noting"
      characterLimit={LIMITS.handoffNoteMaxLength}
      multiline
    />
  );

  return (
    <Screen
      contentClassName="gap-4 p-4"
      action={{
        label: isObjection ? "Confirm with a problem" : `Confirm ${target.stage}`,
        isLoading: isSubmitting,
        isDisabled: photoDraft.isPicking,
        onPress: submit,
      }}
      error={submitError}
    >
      <Banner icon="camera" {...getInstructions(loan, target, otherParty)} />
      {isObjection && noteField}
      <PhotoGrid
        draft={photoDraft}
        sources={["camera"]}
        getUploadState={() => (isSubmitting ? { status: "uploading", progress } : undefined)}
      />
      <PartsChecklist
        parts={loan.toolParts}
        missingParts={missingParts.value ?? []}
        onChange={missingParts.onChange}
      />
      {!isObjection && (
        <>
          <ToggleRow
            role="switch"
            label="There's a problem"
            description={`It's marked on the record, and the ${target.stage} still goes ahead.`}
            isChecked={hasProblem.value ?? false}
            onChange={hasProblem.onChange}
          />
          {noteField}
        </>
      )}
      <ConditionRecord loan={loan} viewerId={uid} />
    </Screen>
  );
}
