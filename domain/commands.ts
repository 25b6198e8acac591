import { z } from "zod";

import { alertCommands } from "./alerts/commands";
import { chatCommands } from "./chat/commands";
import { emptyResultSchema } from "./common/command";
import { loanCommands } from "./loans/commands";
import { memberCommands } from "./members/commands";
import { noticeCommands } from "./notices/commands";
import { safetyCommands } from "./safety/commands";
import { sosCommands } from "./sos/commands";
import { toolCommands } from "./tools/commands";

/** Every command of the `api` function, declared once for the app and the server. */
export const COMMANDS = {
  /** Tells the app that the server is reachable. */
  ping: { input: z.object({}), result: emptyResultSchema, access: "public" as const },
  ...memberCommands,
  ...toolCommands,
  ...loanCommands,
  ...chatCommands,
  ...sosCommands,
  ...noticeCommands,
  ...safetyCommands,
  ...alertCommands,
};

export type Commands = typeof COMMANDS;
export type CommandName = keyof Commands;
/** What a caller sends. */
export type CommandInput<Name extends CommandName> = z.input<Commands[Name]["input"]>;
/** What a handler receives: validated, normalized and with defaults applied. */
export type ParsedCommandInput<Name extends CommandName> = z.output<Commands[Name]["input"]>;
export type CommandResult<Name extends CommandName> = z.output<Commands[Name]["result"]>;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];
