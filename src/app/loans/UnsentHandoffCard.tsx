import { handoffStageSchema, type Loan } from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { Card } from "@/components/ui/Card";
import { OutboxStatus } from "@/components/ui/OutboxStatus";
import { Text } from "@/components/ui/Text";
import { useHandoffDraft } from "@/hooks/loans/useHandoffDraft";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useUnsentPhotoUris } from "@/hooks/loans/useUnsentLoanItems";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutbox } from "@/hooks/useOutbox";
import { handoffFieldsSchema, type HandoffTarget } from "@/types/handoff";
import type { CommandItem } from "@/types/outbox";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";

/** A handoff record or confirmation that is still in the outbox. */
export function UnsentHandoffCard({ loan, item }: { loan: Loan; item: CommandItem }) {
  const isRecord = item.command === "recordHandoff";
  const stage = handoffStageSchema.parse(item.input.stage);
  const target: HandoffTarget = { loanId: loan.id, stage, mode: isRecord ? "record" : "objection" };
  const fields = handoffFieldsSchema.safeParse(isRecord ? item.input : item.input.problem).data;

  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { actions } = useLoanViewer(loan);
  const { photoDraft, storeFields } = useHandoffDraft(target);
  const photoUris = useUnsentPhotoUris(item);
  const isEditable =
    fields && photoUris && actions.has(STAGE_ACTIONS[stage][isRecord ? "record" : "confirm"]);

  async function moveItemToForm(uris: string[]) {
    await photoDraft.addFiles(uris);
    storeFields(fields);
    await outbox.discardItem(item.id);
    navigation.navigate("Handoff", target);
  }

  return (
    <Card>
      <Text variant="bodyStrong">{item.title}</Text>
      {photoUris && photoUris.length > 0 && <PhotoStrip urls={photoUris} label="Unsent photo" />}
      {fields && fields.note !== "" && <Text variant="small">{fields.note}</Text>}
      <OutboxStatus
        item={item}
        isOnline={isOnline}
        onRetry={() => outbox.retryItem(item.id)}
        onDiscard={() => outbox.discardItem(item.id)}
        onEdit={isEditable ? () => moveItemToForm(photoUris).catch(showErrorToast) : undefined}
      />
    </Card>
  );
}
