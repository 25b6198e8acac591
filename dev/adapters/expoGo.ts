import { asyncNoop, noop } from "es-toolkit";
import { Paths } from "expo-file-system";

import type { Adapters, MediaStore } from "@/types/adapters";
import type { FunctionsConnection } from "@platform/callFunction";
import { fileStorage } from "@platform/fileStorage";
import { createPlatformAdapters } from "@platform/index";
import { createMapView } from "@platform/map/createMapView";

const MEDIA_DIRECTORY = "media";

/** The production adapters, less what Expo Go lacks: this app's pushes, and Google's map on iOS. */
export function createAdapters(connection: FunctionsConnection): Adapters {
  const adapters = createPlatformAdapters(connection);
  return {
    ...adapters,
    MapView: createMapView(),
    push: {
      ...adapters.push,
      getToken: () => Promise.resolve(null),
      subscribeToTokenChanges: () => noop,
      unregister: asyncNoop,
    },
  };
}

/** Keeps photos in the app's document directory and returns file URLs. */
export function createLocalMediaStore(): MediaStore {
  return {
    async upload(localUri, _path, options) {
      const key = await fileStorage.saveFile(localUri, MEDIA_DIRECTORY);
      options?.onProgress?.(1);
      return fileStorage.getFileUri(key);
    },
    remove: (url) => fileStorage.deleteFile(`${MEDIA_DIRECTORY}/${Paths.basename(url)}`),
  };
}
