import { z } from "zod";

import { getNoticesPath } from "../common/paths";
import { timestampSchema } from "../common/schemas";
import { noticeSchema } from "../notices/notice";

export const SOS_COLLECTION = "sosRequests";

/** `sosRequests/{id}`, which only its author reads. `lat` and `lng` are their public point. */
export const sosSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  title: z.string(),
  details: z.string(),
  lat: z.number(),
  lng: z.number(),
  status: z.enum(["open", "closed", "expired"]),
  recipientCount: z.number(),
  replyCount: z.number(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Sos = z.infer<typeof sosSchema>;
export type SosStatus = Sos["status"];

/** The notice that holds a recipient's copy of a request. */
export const sosNoticeSchema = noticeSchema.required({ sos: true });
export type SosNotice = z.infer<typeof sosNoticeSchema>;

export function getSosPath(sosId: string): string {
  return `${SOS_COLLECTION}/${sosId}`;
}

export function getSosNoticePath(sosId: string, recipientId: string): string {
  return `${getNoticesPath(recipientId)}/sos_${sosId}`;
}

/** The stored status lags `expiresAt` until the schedule runs, so every reader uses this one. */
export function getSosStatus({ status, expiresAt }: Sos, now: Date): SosStatus {
  return status === "open" && expiresAt <= now ? "expired" : status;
}

export function isSosNoticeOpen({ sos }: SosNotice, now: Date): boolean {
  return sos.isOpen && now < sos.expiresAt;
}
