import { randomUUID } from "node:crypto";

import { DomainError } from "@domain/common/errors";

/** AsyncStorage over the map `values`. */
export function createKeyValueStore(values = new Map()) {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A `FileStorage` over the map `files`, in which a file's key is also its URI. */
export function createFileStorage(files) {
  return {
    async saveFile(sourceUri, directory) {
      const key = `${directory}/${randomUUID()}.jpg`;
      files.set(key, files.get(sourceUri));
      return key;
    },
    async getFileUri(key) {
      if (!files.has(key)) throw new DomainError("not-found", "That photo is no longer here.");
      return key;
    },
    deleteFile: async (key) => files.delete(key),
    async deleteDirectory(directory) {
      for (const key of files.keys()) if (key.startsWith(`${directory}/`)) files.delete(key);
    },
  };
}
