import type { CommandDefinitions } from "../common/command";

export const sosCommands = {} satisfies CommandDefinitions;
