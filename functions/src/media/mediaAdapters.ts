import type { FileStore } from "./fileStore";

export interface MediaAdapters {
  fileStore: FileStore;
  /** The public address of the `media` function. Every issued photo URL starts with it. */
  mediaUrl: string;
  /** Whether commands accept a photo `url` that the `media` function did not issue. */
  isExternalPhotoAllowed: (url: string) => boolean;
}
