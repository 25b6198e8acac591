import type { CommandDefinitions } from "../common/command";

export const noticeCommands = {} satisfies CommandDefinitions;
