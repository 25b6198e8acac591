import type { CommandDefinitions } from "../common/command";

export const toolCommands = {} satisfies CommandDefinitions;
