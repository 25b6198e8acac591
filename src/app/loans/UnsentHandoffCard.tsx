import { useMutation } from "@tanstack/react-query";

import { handoffStageSchema, type Loan } from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useReplaceHandoffDraft } from "@/hooks/loans/useHandoffDraft";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useUnsentPhotoUris } from "@/hooks/loans/useUnsentLoanItems";
import { useOutbox } from "@/hooks/useOutbox";
import { handoffFieldsSchema, type HandoffFields, type HandoffTarget } from "@/types/handoff";
import type { CommandItem } from "@/types/outbox";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";
import { UnsentItemStatus } from "../system/UnsentItemStatus";

/** A handoff record or confirmation that is still in the outbox. */
export function UnsentHandoffCard({ loan, item }: { loan: Loan; item: CommandItem }) {
  const isRecord = item.command === "recordHandoff";
  const stage = handoffStageSchema.parse(item.input.stage);
  const target: HandoffTarget = { loanId: loan.id, stage, mode: isRecord ? "record" : "objection" };
  const fields = handoffFieldsSchema.safeParse(isRecord ? item.input : item.input.problem).data;

  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { actions } = useLoanViewer(loan);
  const replaceDraft = useReplaceHandoffDraft(target);
  const photoUris = useUnsentPhotoUris(item);
  const isEditable = fields && actions.has(STAGE_ACTIONS[stage][isRecord ? "record" : "confirm"]);

  const moveToForm = useMutation({
    async mutationFn(draft: { fields: HandoffFields; photoUris: string[] }) {
      await replaceDraft(draft.fields, draft.photoUris);
      await outbox.discardItem(item.id);
      navigation.navigate("Handoff", target);
    },
    onError: showErrorToast,
  });

  function editItem() {
    if (fields && photoUris && !moveToForm.isPending) moveToForm.mutate({ fields, photoUris });
  }

  return (
    <Card>
      <Text variant="bodyStrong">{item.title}</Text>
      {photoUris && photoUris.length > 0 && <PhotoStrip urls={photoUris} label="Unsent photo" />}
      {fields && fields.note !== "" && <Text variant="small">{fields.note}</Text>}
      <UnsentItemStatus item={item} onEdit={isEditable ? editItem : undefined} />
    </Card>
  );
}
