import type { ServerModule } from "../core/serverModule";
import { deliverSosJob } from "./deliverSos";
import { closeSos, expireSosRequests } from "./endSos";
import { replyToSos } from "./replyToSos";
import { sendSos } from "./sendSos";
import { syncSosNoticesJob } from "./sosNotices";

export const sosModule = {
  commands: { sendSos, closeSos, replyToSos },
  jobs: [deliverSosJob, syncSosNoticesJob],
  scheduledTasks: [expireSosRequests],
} satisfies ServerModule;
