import { round, zip } from "es-toolkit";
import { z } from "zod";

import { getDistanceKm } from "@domain/common/geo";
import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { accountSchema, getHomePoint } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";
import { getSosNoticePath, getSosPath, getSosStatus, sosSchema, type Sos } from "@domain/sos/sos";

import type { Job } from "../core/jobs";
import { runTransaction, type TransactionContext } from "../core/transaction";
import { buildNoticeDocument } from "../notices/createNotice";
import { isEitherBlocked } from "../safety/contact";
import { deliverySchema, getDeliveryPath, RECIPIENT_PAGE_SIZE } from "./delivery";
import { buildSosNotice } from "./sosNotices";

/** Reads the profile and account of each of `memberIds` who is still active. */
async function readActiveMembers({ transaction }: TransactionContext, memberIds: string[]) {
  const [members, accounts] = await Promise.all([
    transaction.getAll(memberIds.map(getMemberPath), memberSchema),
    transaction.getAll(memberIds.map(getAccountPath), accountSchema),
  ]);
  return zip(members, accounts).flatMap(([member, account]) =>
    member?.status === "active" && account ? [{ ...member, ...account }] : [],
  );
}

/**
 * Resolves to the number of notices created. Recipients are checked again, since a block,
 * suspension or deletion may have followed their selection.
 */
async function createNotices(context: TransactionContext, sos: Sos, recipientIds: string[]) {
  const { transaction, now } = context;
  const [author] = await readActiveMembers(context, [sos.authorId]);
  if (!author || getSosStatus(sos, now) !== "open") return 0;

  const members = await readActiveMembers(context, recipientIds);
  const recipients = members.filter((member) => !isEitherBlocked(author, member));
  for (const recipient of recipients) {
    const distanceKm = round(getDistanceKm(sos, getHomePoint(recipient)), 1);
    const content = buildSosNotice(sos, author.displayName, distanceKm);
    transaction.create(getSosNoticePath(sos.id, recipient.id), buildNoticeDocument(content, now));
  }
  return recipients.length;
}

/** A page's notices and `nextIndex` commit together, so a repeated job notifies nobody twice. */
async function deliverNextPage(context: TransactionContext, sosId: string) {
  const { transaction } = context;
  const [sos, delivery] = await Promise.all([
    transaction.get(getSosPath(sosId), sosSchema),
    transaction.get(getDeliveryPath(sosId), deliverySchema),
  ]);
  if (!sos || !delivery) return { hasMore: false };

  const pageIds = delivery.recipientIds.slice(delivery.nextIndex).slice(0, RECIPIENT_PAGE_SIZE);
  const skippedCount = pageIds.length - (await createNotices(context, sos, pageIds));
  if (skippedCount > 0) {
    transaction.update(getSosPath(sosId), { recipientCount: sos.recipientCount - skippedCount });
  }
  const nextIndex = delivery.nextIndex + pageIds.length;
  transaction.update(getDeliveryPath(sosId), { nextIndex });
  return { hasMore: nextIndex < delivery.recipientIds.length };
}

export const deliverSosJob: Job<{ sosId: string }> = {
  type: "deliverSos",
  payloadSchema: z.object({ sosId: z.string() }),
  async run(server, { sosId }) {
    while (true) {
      const page = await runTransaction(server, (context) => deliverNextPage(context, sosId));
      if (!page.hasMore) return;
    }
  },
};
