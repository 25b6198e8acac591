import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "@/types/adapters";
import { DomainError } from "@domain/common/errors";

export function createMissingFileError(): DomainError {
  return new DomainError("not-found", "That photo is no longer on this phone. Add it again.");
}

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const fileStorage: FileStorage = {
  async saveFile(sourceUri, directory) {
    const source = new File(sourceUri);
    const key = `${directory}/${randomUUID()}${source.extension}`;
    new Directory(Paths.document, directory).create({ intermediates: true, idempotent: true });
    await source.copy(new File(Paths.document, key));
    return key;
  },

  getFileUri(key) {
    const file = new File(Paths.document, key);
    return file.exists ? Promise.resolve(file.uri) : Promise.reject(createMissingFileError());
  },

  deleteFile: async (key) => deleteIfExists(new File(Paths.document, key)),
  deleteDirectory: async (directory) => deleteIfExists(new Directory(Paths.document, directory)),
};
