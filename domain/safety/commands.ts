import type { CommandDefinitions } from "../common/command";

export const safetyCommands = {} satisfies CommandDefinitions;
