import { z } from "zod";

import { timestampSchema } from "../common/schemas";

/** Each category has its own push toggle in Settings. */
export const noticeCategorySchema = z.enum([
  "loans",
  "reminders",
  "messages",
  "sos",
  "alerts",
  "community",
]);
export type NoticeCategory = z.infer<typeof noticeCategorySchema>;

/** `users/{uid}/notices/{id}` */
export const noticeSchema = z.object({
  id: z.string(),
  category: noticeCategorySchema,
  title: z.string(),
  body: z.string(),
  /** A path from `createLink`. */
  link: z.string(),
  /** The recipient's copy of an SOS, since only its author can read the request itself. */
  sos: z
    .object({
      id: z.string(),
      authorId: z.string(),
      authorName: z.string(),
      title: z.string(),
      details: z.string(),
      distanceKm: z.number(),
      isOpen: z.boolean(),
      expiresAt: timestampSchema,
    })
    .optional(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeContent = Omit<Notice, "id" | "isRead" | "createdAt">;
