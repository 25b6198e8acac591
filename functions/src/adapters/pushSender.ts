import { z } from "zod";

import { timestampSchema } from "@domain/common/schemas";
import type { PushToken } from "@domain/notices/pushToken";

export const pushContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({ link: z.string(), noticeId: z.string(), recipientId: z.string() }),
  /** When the service discards a push that it could not deliver. */
  expiresAt: timestampSchema,
});
export type PushContent = z.infer<typeof pushContentSchema>;

/** "invalidToken": the token is permanently unusable. "unavailable": a later retry may succeed. */
export type PushResult = "sent" | "invalidToken" | "unavailable";

export interface PushSender {
  /** Rejects on any other failure, such as wrong credentials. */
  send(push: PushToken & PushContent): Promise<PushResult>;
}
