import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { PhotoDraft, type PhotoDraftOptions } from "@/services/photos/photoDraft";
import type { DraftPhoto, PhotoSource } from "@/types/photos";
import { showErrorToast } from "@/utils/toast";

import { useIsNavigationReady } from "./useIsNavigationReady";
import { useStoredState } from "./useStoredState";

const routesSchema = z.array(z.object({ name: z.string(), params: z.looseObject({}).optional() }));

/** The screens above the tabs, stored while a picker is open, when Android may kill the app. */
function usePickerRoutes() {
  return useStoredState("photoPickerRoutes", routesSchema);
}

/** Reopens the form whose picker was open when the app was killed. Its draft adds the new photo. */
export function useReopenPhotoForm(): void {
  const navigation = useNavigation();
  const isNavigationReady = useIsNavigationReady();
  const [routes, storeRoutes] = usePickerRoutes();

  useEffect(() => {
    if (!routes || !isNavigationReady) return;
    storeRoutes(undefined);
    for (const { name, params } of routes)
      navigation.dispatch(CommonActions.navigate(name, params));
  }, [routes, storeRoutes, isNavigationReady, navigation]);
}

export type PhotoDraftControls = ReturnType<typeof usePhotoDraft>;

/** A form's photos, which survive a restart. `options` are read once, when the caller mounts. */
export function usePhotoDraft(options: PhotoDraftOptions) {
  const { adapters } = useServices();
  const session = useSession();
  const navigation = useNavigation();
  const [, storeRoutes] = usePickerRoutes();
  const [draft] = useState(() => new PhotoDraft(adapters, session, options));
  const state = useStore(draft.store);

  useEffect(() => {
    draft.restore().catch(showErrorToast);
  }, [draft]);

  async function pickPhotos(source: PhotoSource) {
    storeRoutes(routesSchema.parse(navigation.getState()?.routes.slice(1)));
    await draft.pickPhotos(source).catch(showErrorToast);
    storeRoutes(undefined);
  }

  return {
    ...state,
    wasStored: draft.wasStored,
    isFull: state.photos.length >= options.maxCount,
    pickPhotos,
    removePhoto: (photo: DraftPhoto) => draft.removePhoto(photo).catch(showErrorToast),
    movePhoto: (photo: DraftPhoto, targetIndex: number) =>
      draft.movePhoto(photo, targetIndex).catch(showErrorToast),
    clearPhotos: () => draft.clear().catch(showErrorToast),
    openSettings: () => adapters.systemSettings.open().catch(showErrorToast),
  };
}
