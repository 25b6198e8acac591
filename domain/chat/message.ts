import { z } from "zod";

import { timestampSchema } from "../common/schemas";
import { createTextSchema } from "../common/text";
import { LIMITS } from "../limits";

export const messageTextSchema = createTextSchema({
  maxLength: LIMITS.messageMaxLength,
  requiredMessage: "Write a message first.",
  isMultiline: true,
});

/** `{loans|threads}/{conversationId}/messages/{id}` */
export const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  sentAt: timestampSchema,
  /** Empty until the server has counted the message; then the sender, and later the recipient. */
  readBy: z.array(z.string()).default([]),
});
export type Message = z.infer<typeof messageSchema>;
