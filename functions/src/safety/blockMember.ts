import { FieldValue } from "firebase-admin/firestore";

import { DomainError } from "@domain/common/errors";
import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { memberSchema } from "@domain/members/member";
import { getSosNoticePath } from "@domain/sos/sos";

import type { CommandHandler } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import type { TransactionContext } from "../core/transaction";
import { cancelBlockedLoansJob } from "../loans/cancelMemberLoans";
import { readAccount } from "../members/readAccount";
import { findOpenSos } from "../sos/queries";

async function deleteOpenSosNotice(
  context: TransactionContext,
  authorId: string,
  recipientId: string,
): Promise<void> {
  const sos = await findOpenSos(context, authorId);
  if (sos) context.transaction.delete(getSosNoticePath(sos.id, recipientId));
}

export const blockMember: CommandHandler<"blockMember"> = async (context, { memberId }) => {
  const { transaction, member } = context;
  if (memberId === member.id) {
    throw new DomainError("invalid-argument", "You can't block yourself.");
  }
  const [{ blockedIds }, target] = await Promise.all([
    readAccount(context, member.id),
    transaction.get(getMemberPath(memberId), memberSchema),
  ]);
  if (!target) throw new DomainError("not-found", "This member isn't on Overfence.");
  if (blockedIds.includes(memberId)) return {};
  if (blockedIds.length >= LIMITS.blockedMemberMaxCount) {
    const message = `You can block up to ${LIMITS.blockedMemberMaxCount} members. Unblock one in Settings first.`;
    throw new DomainError("resource-exhausted", message);
  }

  transaction.update(getAccountPath(member.id), { blockedIds: [memberId, ...blockedIds] });
  enqueueJob(context, cancelBlockedLoansJob, { blockerId: member.id, blockedId: memberId });
  await Promise.all([
    deleteOpenSosNotice(context, member.id, memberId),
    deleteOpenSosNotice(context, memberId, member.id),
  ]);
  return {};
};

export const unblockMember: CommandHandler<"unblockMember"> = (context, { memberId }) => {
  const blockedIds = FieldValue.arrayRemove(memberId);
  context.transaction.update(getAccountPath(context.member.id), { blockedIds });
  return {};
};
