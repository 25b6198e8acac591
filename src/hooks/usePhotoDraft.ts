import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { PhotoDraft, type PhotoDraftOptions } from "@/services/photos/photoDraft";
import type { DraftPhoto, PhotoSource } from "@/types/photos";
import { showErrorToast } from "@/utils/toast";

export type PhotoDraftControls = ReturnType<typeof usePhotoDraft>;

/** A form's photos, which survive a restart. `options` are read once, when the caller mounts. */
export function usePhotoDraft(options: PhotoDraftOptions) {
  const { adapters } = useServices();
  const session = useSession();
  const [draft] = useState(() => new PhotoDraft(adapters, session, options));
  const state = useStore(draft.store);

  useEffect(() => {
    draft.restore().catch(showErrorToast);
  }, [draft]);

  return {
    ...state,
    wasStored: draft.wasStored,
    isFull: state.photos.length >= options.maxCount,
    addFiles: (uris: string[]) => draft.addFiles(uris),
    pickPhotos: (source: PhotoSource) => draft.pickPhotos(source).catch(showErrorToast),
    removePhoto: (photo: DraftPhoto) => draft.removePhoto(photo).catch(showErrorToast),
    movePhoto: (photo: DraftPhoto, targetIndex: number) =>
      draft.movePhoto(photo, targetIndex).catch(showErrorToast),
    clearPhotos: () => draft.clear().catch(showErrorToast),
    openSettings: () => adapters.systemSettings.open().catch(showErrorToast),
  };
}
