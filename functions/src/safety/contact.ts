import { DomainError } from "@domain/common/errors";
import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { accountSchema } from "@domain/members/account";
import { memberSchema, type Member } from "@domain/members/member";

import type { MemberContext } from "../core/handlers";
import type { TransactionContext } from "../core/transaction";

interface BlockList {
  id: string;
  blockedIds: string[];
}

export function isEitherBlocked(first: BlockList, second: BlockList): boolean {
  return first.blockedIds.includes(second.id) || second.blockedIds.includes(first.id);
}

async function readBlockList({ transaction }: TransactionContext, id: string): Promise<BlockList> {
  const account = await transaction.get(getAccountPath(id), accountSchema);
  return { id, blockedIds: account?.blockedIds ?? [] };
}

/** Whether either member has blocked the other. */
export async function isContactBlocked(
  context: TransactionContext,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const [first, second] = await Promise.all([
    readBlockList(context, firstId),
    readBlockList(context, secondId),
  ]);
  return isEitherBlocked(first, second);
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
