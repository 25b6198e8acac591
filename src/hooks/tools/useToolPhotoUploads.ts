import { queryOptions, useQueries, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { createToolPhotoPath } from "@domain/photos/paths";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { uploadPhoto } from "@/services/core/uploadPhoto";
import type { DraftPhoto, UploadState } from "@/types/photos";
import { getErrorMessage } from "@/utils/errors";
import { NetworkError } from "@/utils/networkError";

import { useIsOnline } from "../useIsOnline";

/** Uploads each local photo of `photos` in the background, and resumes after time offline. */
export function useToolPhotoUploads(photos: DraftPhoto[]) {
  const services = useServices();
  const { uid } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [progressById, setProgressById] = useState<Record<string, number>>({});

  function createUploadQuery({ id, uri, isLocal }: DraftPhoto) {
    // The same path and bytes give the same URL, so an upload after a restart stores no copy.
    const path = createToolPhotoPath(uid, id.slice(id.lastIndexOf("/") + 1));
    const onProgress = (progress: number) =>
      setProgressById((previous) => ({ ...previous, [id]: progress }));
    return queryOptions({
      queryKey: [uid, "toolPhotoUpload", id],
      queryFn: ({ signal }) => uploadPhoto(services, uri, path, { signal, onProgress }),
      initialData: isLocal ? undefined : uri,
      enabled: isOnline,
      staleTime: Infinity,
      gcTime: 0,
    });
  }

  const results = useQueries({ queries: photos.map(createUploadQuery) });
  const getUrl = (photo: DraftPhoto) => results[photos.indexOf(photo)]?.data;

  /** Returns undefined once `photo` is uploaded. */
  function getUploadState(photo: DraftPhoto): UploadState | undefined {
    const result = results[photos.indexOf(photo)];
    if (!result || result.isSuccess) return undefined;
    if (!isOnline) return { status: "offline" };
    if (result.isError) return { status: "failed", message: getErrorMessage(result.error) };
    return { status: "uploading", progress: progressById[photo.id] ?? 0 };
  }

  function discardUpload(photo: DraftPhoto) {
    const url = getUrl(photo);
    if (photo.isLocal && url) services.adapters.mediaStore.remove(url).catch(services.reportError);
  }

  /** Waits for the running uploads and retries the failed ones. */
  async function waitForUrls(): Promise<string[]> {
    if (!isOnline) throw new NetworkError();
    return Promise.all(photos.map((photo) => queryClient.fetchQuery(createUploadQuery(photo))));
  }

  return {
    getUrl,
    getUploadState,
    discardUpload,
    retryUploads: () =>
      Promise.all(photos.map((photo) => queryClient.prefetchQuery(createUploadQuery(photo)))),
    waitForUrls,
  };
}
