import { z } from "zod";

import { timestampSchema } from "../common/schemas";
import { conversationSchema } from "./conversation";

/** `threads/{id}`: a conversation that belongs to no loan. Lists omit it until it has a message. */
export const threadSchema = conversationSchema.extend({
  id: z.string(),
  participantNames: z.record(z.string(), z.string()),
  /** The request that a helper's thread answers, or null in a direct thread. */
  sos: z.object({ id: z.string(), title: z.string() }).nullable(),
  createdAt: timestampSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export function getThreadPath(threadId: string): string {
  return `threads/${threadId}`;
}

/** The same for either order of the arguments, so a pair of members has one direct thread. */
export function getDirectThreadId(firstId: string, secondId: string): string {
  return `direct_${[firstId, secondId].sort().join("_")}`;
}

export function getSosThreadId(sosId: string, helperId: string): string {
  return `sos_${sosId}_${helperId}`;
}
