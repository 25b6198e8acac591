import type { FileStore } from "../media/fileStore";
import type { PhotoClassifier } from "../suggestions/photoClassifier";
import type { MailSender } from "./mailSender";
import type { PushSender } from "./pushSender";

/** The external dependencies that an entry point passes to `createFunctions`. */
export interface ServerAdapters {
  fileStore: FileStore;
  /** The public address of the `media` function. Every issued photo URL starts with it. */
  mediaUrl: string;
  /** Whether commands accept a photo `url` that the `media` function did not issue. */
  isExternalPhotoAllowed: (url: string) => boolean;
  mailSender: MailSender;
  pushSender: PushSender;
  photoClassifier: PhotoClassifier;
}
