import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { idSchema } from "../common/schemas";

export const loanCommands = {
  approveLoan: { input: z.object({ loanId: idSchema }), result: emptyResultSchema },
} satisfies CommandDefinitions;
