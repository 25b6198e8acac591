import { attempt } from "es-toolkit";
import { useEffect } from "react";
import { useController } from "react-hook-form";

import type { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";
import { handoffFormSchema } from "@domain/loans/commands";
import { getOtherParty, type Loan } from "@domain/loans/loan";
import { requireTransition } from "@domain/loans/stateMachine";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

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

function getFormTexts(loan: Loan, { stage, mode }: HandoffTarget, viewerId: string) {
  const otherParty = getOtherParty(loan, viewerId);
  if (mode === "objection") {
    return {
      title: "Add your side to the record",
      message: `The ${stage} still completes. Your note and any photos are kept next to the ones that ${otherParty.name} took.`,
      submitLabel: "Confirm with a problem",
    };
  }
  if (loan[`${stage}Record`]?.recordedBy === otherParty.id) {
    return {
      title: `${otherParty.name} already took photos`,
      message:
        "Go back to confirm them, or send yours to be confirmed instead. Both sets stay on the record.",
      submitLabel: "Send mine instead",
    };
  }
  return {
    title: `Take 1 to ${LIMITS.handoffPhotoMaxCount} photos of the tool`,
    message: `Show any wear or damage. ${otherParty.name} confirms them next.`,
    submitLabel: `Confirm ${stage}`,
  };
}

export function HandoffForm({ loan, target }: { loan: Loan; target: HandoffTarget }) {
  const navigation = useAppNavigation();
  const { uid, now } = useLoanViewer(loan);
  const { photoDraft, storedFields, storeFields, clearDraft } = useHandoffDraft(target);
  const submitHandoff = useSubmitHandoff(loan, target);
  const progress = useHandoffUploadProgress(loan.id);
  const isObjection = target.mode === "objection";
  const { title, message, submitLabel } = getFormTexts(loan, target, uid);
  // The loan can be cancelled, or the handoff completed, while the form is open.
  const action = STAGE_ACTIONS[target.stage][isObjection ? "confirm" : "record"];
  const [stateError] = attempt<unknown, DomainError>(() =>
    requireTransition(loan, action, uid, now),
  );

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

  const stateMessage = isSubmitting ? undefined : stateError?.message;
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
        label: submitLabel,
        isLoading: isSubmitting,
        isDisabled: photoDraft.isPicking || stateMessage !== undefined,
        onPress: submit,
      }}
      error={stateMessage ?? submitError}
    >
      <Banner icon="camera" title={title} message={message} />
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
