import { useMutation } from "@tanstack/react-query";

import { parseInput } from "@domain/common/errors";
import { getLoanPath } from "@domain/common/paths";
import { handoffPhotoUrlsSchema } from "@domain/loans/commands";
import type { HandoffStage, Loan } from "@domain/loans/loan";
import { createLoanPhotoPath } from "@domain/photos/paths";

import { useServices } from "@/context/ServicesContext";
import type { HandoffFields, HandoffTarget } from "@/types/handoff";
import { showErrorToast } from "@/utils/toast";

import { useOutbox } from "../useOutbox";

function getItemFields(loan: Loan, subject: string) {
  return {
    orderingKey: getLoanPath(loan.id),
    title: `Your ${subject} for ${loan.toolName}`,
    imageUrl: loan.toolPhotoUrl,
  };
}

function createConfirmation(loan: Loan, stage: HandoffStage, problem?: HandoffFields) {
  return {
    ...getItemFields(loan, `${stage} confirmation`),
    command: "confirmHandoff",
    input: { loanId: loan.id, stage, photoUrls: loan[`${stage}Photos`], problem },
  } as const;
}

/** Confirms, through the outbox, the photos that `loan` shows for a stage. */
export function useConfirmHandoff(loan: Loan) {
  const outbox = useOutbox();
  return useMutation({
    mutationFn: (stage: HandoffStage) => outbox.submitCommand(createConfirmation(loan, stage)),
    onError: showErrorToast,
  });
}

/** Returns a function that sends a handoff form, with its local photos, through the outbox. */
export function useSubmitHandoff(loan: Loan, { loanId, stage, mode }: HandoffTarget) {
  const { createId } = useServices();
  const outbox = useOutbox();

  return function submitHandoff(fields: HandoffFields, photoUris: string[]) {
    const photos = photoUris.map((uri) => ({
      uri,
      path: createLoanPhotoPath(loanId, `${createId()}.jpg`),
    }));
    if (mode === "objection") {
      const confirmation = createConfirmation(loan, stage, fields);
      return outbox.submitCommand({ ...confirmation, photos, photosField: "problem.photoUrls" });
    }
    // The outbox replaces these paths with the URLs of the uploaded photos.
    const photoUrls = parseInput(
      handoffPhotoUrlsSchema,
      photos.map(({ path }) => path),
    );
    return outbox.submitCommand({
      ...getItemFields(loan, `${stage} photos`),
      command: "recordHandoff",
      input: { ...fields, loanId, stage, photoUrls },
      photos,
    });
  };
}
