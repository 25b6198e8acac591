import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { pushTokenSchema } from "./pushToken";

export const noticeCommands = {
  registerPushToken: { input: pushTokenSchema, result: emptyResultSchema },
  unregisterPushToken: { input: pushTokenSchema.pick({ token: true }), result: emptyResultSchema },
} satisfies CommandDefinitions;
