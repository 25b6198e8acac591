import { zip } from "es-toolkit";
import { z } from "zod";

import { createLink } from "@domain/common/links";
import { getMemberPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";
import type { NoticeContent } from "@domain/notices/notice";
import { getSosPath, sosNoticeSchema, sosSchema, type Sos } from "@domain/sos/sos";

import type { Job } from "../core/jobs";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { listNoticePathPages } from "./delivery";

export function buildSosNotice(sos: Sos, authorName: string, distanceKm: number): NoticeContent {
  const { id, authorId, title, details, expiresAt } = sos;
  const isOpen = sos.status === "open";
  return {
    category: "sos",
    title: `${authorName} ${isOpen ? "needs" : "needed"} a hand`,
    body: title,
    link: createLink("sos", id),
    sos: { id, authorId, authorName, title, details, distanceKm, isOpen, expiresAt },
  };
}

/** Reads the request in each page's transaction, so a slower, earlier job writes nothing stale. */
async function syncNotices({ transaction }: TransactionContext, sosId: string, paths: string[]) {
  const [sos, notices] = await Promise.all([
    transaction.get(getSosPath(sosId), sosSchema),
    transaction.getAll(paths, sosNoticeSchema),
  ]);
  const author = sos && (await transaction.get(getMemberPath(sos.authorId), memberSchema));
  if (!author) return;

  for (const [path, notice] of zip(paths, notices)) {
    if (!notice) continue;
    transaction.update(path, buildSosNotice(sos, author.displayName, notice.sos.distanceKm));
  }
}

/** Copies a request's status and its author's name to each notice. An update sends no push. */
export const syncSosNoticesJob: Job<{ sosId: string }> = {
  type: "syncSosNotices",
  payloadSchema: z.object({ sosId: z.string() }),
  async run(server, { sosId }) {
    for (const paths of await listNoticePathPages(server, sosId)) {
      await runTransaction(server, (context) => syncNotices(context, sosId, paths));
    }
  },
};
