import { z } from "zod";

import { COMMAND_NAMES, type CommandInput, type CommandName } from "@domain/commands";
import { timestampSchema } from "@domain/common/schemas";

const baseItemSchema = z.object({
  /** Also the id of the command or message, which makes every resend a no-op. */
  id: z.string(),
  /** Items with the same key are sent one at a time, by `sequence`. */
  orderingKey: z.string(),
  sequence: z.number(),
  createdAt: timestampSchema,
  /** The user-facing reason why the item was rejected. Null while it waits to be sent. */
  rejection: z.string().nullable(),
});

const messageItemSchema = baseItemSchema.extend({
  kind: z.literal("message"),
  conversationPath: z.string(),
  text: z.string(),
});

const commandItemSchema = baseItemSchema.extend({
  kind: z.literal("command"),
  command: z.enum(COMMAND_NAMES),
  input: z.record(z.string(), z.unknown()),
  title: z.string(),
  imageUrl: z.string().optional(),
  photosField: z.string(),
  photos: z.array(z.object({ fileKey: z.string(), path: z.string(), url: z.string().nullable() })),
});

export const outboxItemSchema = z.discriminatedUnion("kind", [
  messageItemSchema,
  commandItemSchema,
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type MessageItem = z.infer<typeof messageItemSchema>;
export type CommandItem = z.infer<typeof commandItemSchema>;

export interface CommandDraft<Name extends CommandName> {
  command: Name;
  input: CommandInput<Name>;
  orderingKey: string;
  /** Names the item wherever unsent items are listed, such as "Request for Step ladder". */
  title: string;
  imageUrl?: string;
  /** Local photos to upload first. */
  photos?: { uri: string; path: string }[];
  /** The dotted path in `input` that receives the URLs of `photos`. The default is "photoUrls". */
  photosField?: string;
}
