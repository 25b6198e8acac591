import { LIMITS } from "@domain/limits";

import { useSession } from "@/context/SessionContext";
import { PhotoDraft } from "@/services/photos/photoDraft";
import { handoffFieldsSchema, type HandoffFields, type HandoffTarget } from "@/types/handoff";

import { useAdapters } from "../useAdapters";
import { usePhotoDraft } from "../usePhotoDraft";
import { useStoredState } from "../useStoredState";

function getDraftOptions({ loanId, stage, mode }: HandoffTarget) {
  return { key: `handoff-${loanId}-${stage}-${mode}`, maxCount: LIMITS.handoffPhotoMaxCount };
}

/** The photos and fields of a handoff form, which survive a restart. */
export function useHandoffDraft(target: HandoffTarget) {
  const options = getDraftOptions(target);
  const photoDraft = usePhotoDraft(options);
  const [storedFields, storeFields] = useStoredState(options.key, handoffFieldsSchema);

  async function clearDraft() {
    storeFields(undefined);
    await photoDraft.clearPhotos();
  }

  return { photoDraft, storedFields, storeFields, clearDraft };
}

/** Returns a function that replaces the stored draft of `target`, whose form must be closed. */
export function useReplaceHandoffDraft(target: HandoffTarget) {
  const adapters = useAdapters();
  const session = useSession();
  const options = getDraftOptions(target);
  const [, storeFields] = useStoredState(options.key, handoffFieldsSchema);

  return async function replaceDraft(fields: HandoffFields, photoUris: string[]) {
    const photoDraft = new PhotoDraft(adapters, session, options);
    await photoDraft.clear();
    await photoDraft.addFiles(photoUris);
    storeFields(fields);
  };
}
