import { LIMITS } from "@domain/limits";

import { handoffFieldsSchema, type HandoffTarget } from "@/types/handoff";

import { usePhotoDraft } from "../usePhotoDraft";
import { useStoredState } from "../useStoredState";

/** The photos and fields of a handoff form. They survive the app being ended. */
export function useHandoffDraft({ loanId, stage, mode }: HandoffTarget) {
  const key = `handoff-${loanId}-${stage}-${mode}`;
  const photoDraft = usePhotoDraft({ key, maxCount: LIMITS.handoffPhotoMaxCount });
  const [storedFields, storeFields] = useStoredState(key, handoffFieldsSchema);

  async function clearDraft() {
    storeFields(undefined);
    await photoDraft.clearPhotos();
  }

  return { photoDraft, storedFields, storeFields, clearDraft };
}
