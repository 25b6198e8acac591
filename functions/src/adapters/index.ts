import type { MediaAdapters } from "../media/mediaAdapters";
import type { PhotoClassifier } from "../suggestions/photoClassifier";
import type { MailSender } from "./mailSender";
import type { PushSender } from "./pushSender";

/** The external dependencies that an entry point passes to `createFunctions`. */
export interface ServerAdapters extends MediaAdapters {
  mailSender: MailSender;
  pushSender: PushSender;
  photoClassifier: PhotoClassifier;
}
