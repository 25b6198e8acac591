import type { CommandDefinitions } from "../common/command";

export const chatCommands = {} satisfies CommandDefinitions;
