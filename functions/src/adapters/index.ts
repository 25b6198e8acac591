import type { MailSender } from "./mailSender";
import type { PushSender } from "./pushSender";

/** The external dependencies that an entry point passes to `createFunctions`. */
export interface ServerAdapters {
  mailSender: MailSender;
  pushSender: PushSender;
}
