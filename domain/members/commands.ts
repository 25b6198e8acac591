import type { CommandDefinitions } from "../common/command";

export const memberCommands = {} satisfies CommandDefinitions;
