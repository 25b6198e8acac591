import { chunk } from "es-toolkit";
import { z } from "zod";

import { getSosNoticePath, getSosPath } from "@domain/sos/sos";

import { parseDocument } from "../core/documents";
import type { Server } from "../core/server";

export const RECIPIENT_PAGE_SIZE = 200;

/** `sosRequests/{id}/delivery/recipients`, which only the server reads. */
export const deliverySchema = z.object({
  recipientIds: z.array(z.string()),
  /** The index in `recipientIds` at which delivery resumes. */
  nextIndex: z.number(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export function getDeliveryPath(sosId: string): string {
  return `${getSosPath(sosId)}/delivery/recipients`;
}

/** The path of each recipient's notice, in pages. A skipped recipient has no document there. */
export async function listNoticePathPages({ db }: Server, sosId: string): Promise<string[][]> {
  const snapshot = await db.doc(getDeliveryPath(sosId)).get();
  if (!snapshot.exists) return [];
  const { recipientIds } = parseDocument(snapshot, deliverySchema);
  const paths = recipientIds.map((uid) => getSosNoticePath(sosId, uid));
  return chunk(paths, RECIPIENT_PAGE_SIZE);
}
