import type { ServerModule } from "../core/serverModule";
import { registerPushToken, unregisterPushToken } from "./pushTokens";

export const noticeModule = {
  commands: { registerPushToken, unregisterPushToken },
} satisfies ServerModule;
