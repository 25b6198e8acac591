import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { idSchema } from "../common/schemas";
import { conversationRefSchema } from "./conversation";

export const chatCommands = {
  openDirectThread: {
    input: z.object({ memberId: idSchema }),
    result: z.object({ threadId: z.string() }),
  },
  markConversationRead: { input: conversationRefSchema, result: emptyResultSchema },
} satisfies CommandDefinitions;
