import type { CommandDefinitions } from "../common/command";

export const alertCommands = {} satisfies CommandDefinitions;
