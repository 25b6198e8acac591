import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { idSchema } from "../common/schemas";
import { LIMITS } from "../limits";
import { createPublicTextSchema } from "../safety/publicText";

const sosRefSchema = z.object({ sosId: idSchema });

export const sosCommands = {
  sendSos: {
    input: z.object({
      title: createPublicTextSchema({
        maxLength: LIMITS.sosTitleMaxLength,
        requiredMessage: "Say what you need.",
      }),
      details: createPublicTextSchema({
        maxLength: LIMITS.sosDetailsMaxLength,
        isMultiline: true,
      }).default(""),
      hours: z.int(`Choose 1 to ${LIMITS.sosMaxHours} hours.`).min(1).max(LIMITS.sosMaxHours),
    }),
    result: z.object({ sosId: z.string(), recipientCount: z.number() }),
  },
  closeSos: { input: sosRefSchema, result: emptyResultSchema },
  replyToSos: { input: sosRefSchema, result: z.object({ threadId: z.string() }) },
} satisfies CommandDefinitions;
