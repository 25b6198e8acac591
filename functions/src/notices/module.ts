import type { ServerModule } from "../core/serverModule";
import { retryDuePushes } from "./pushRetries";
import { registerPushToken, unregisterPushToken } from "./pushTokens";

export const noticeModule = {
  commands: { registerPushToken, unregisterPushToken },
  scheduledTasks: [retryDuePushes],
} satisfies ServerModule;
