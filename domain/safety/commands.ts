import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { idSchema } from "../common/schemas";

const memberRefSchema = z.object({ memberId: idSchema });

export const safetyCommands = {
  blockMember: { input: memberRefSchema, result: emptyResultSchema },
  unblockMember: { input: memberRefSchema, result: emptyResultSchema },
} satisfies CommandDefinitions;
