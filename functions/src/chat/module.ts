import type { ServerModule } from "../core/serverModule";
import { markConversationRead } from "./markConversationRead";
import { openDirectThread } from "./threads";

export const chatModule = {
  commands: { openDirectThread, markConversationRead },
} satisfies ServerModule;
