import { DomainError } from "@domain/common/errors";
import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { accountSchema } from "@domain/members/account";
import { memberSchema, type Member } from "@domain/members/member";

import type { MemberContext } from "../core/serverModule";
import type { TransactionContext } from "../core/transaction";

/** Whether either member has blocked the other. */
export async function isContactBlocked(
  { transaction }: TransactionContext,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const [first, second] = await Promise.all([
    transaction.get(getAccountPath(firstId), accountSchema),
    transaction.get(getAccountPath(secondId), accountSchema),
  ]);
  return Boolean(first?.blockedIds.includes(secondId) || second?.blockedIds.includes(firstId));
}

/** Reads a member whom the caller may contact. The error does not reveal a block. */
export async function readContactableMember(
  context: MemberContext,
  memberId: string,
): Promise<Member> {
  const [member, isBlocked] = await Promise.all([
    context.transaction.get(getMemberPath(memberId), memberSchema),
    isContactBlocked(context, context.member.id, memberId),
  ]);
  if (member?.status !== "active" || isBlocked) {
    throw new DomainError("failed-precondition", "This neighbor isn't available.");
  }
  return member;
}
