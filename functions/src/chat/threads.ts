import { createConversation } from "@domain/chat/conversation";
import {
  getDirectThreadId,
  getSosThreadId,
  getThreadPath,
  threadSchema,
  type Thread,
} from "@domain/chat/thread";
import { DomainError } from "@domain/common/errors";

import type { CommandHandler, MemberContext } from "../core/handlers";
import { consumeRateLimit } from "../core/rateLimit";
import { readContactableMember } from "../safety/contact";

/** Creates the thread between the caller and `otherId` unless it exists. */
async function ensureThread(
  context: MemberContext,
  threadId: string,
  otherId: string,
  sos: Thread["sos"],
): Promise<{ isNew: boolean }> {
  const { transaction, member, now } = context;
  if (otherId === member.id) {
    throw new DomainError("invalid-argument", "You can't message yourself.");
  }

  const [other, existingThread] = await Promise.all([
    readContactableMember(context, otherId),
    transaction.get(getThreadPath(threadId), threadSchema),
  ]);
  if (existingThread) return { isNew: false };

  transaction.create(getThreadPath(threadId), {
    ...createConversation([member.id, other.id]),
    participantNames: { [member.id]: member.displayName, [other.id]: other.displayName },
    sos,
    createdAt: now,
  } satisfies Omit<Thread, "id">);
  return { isNew: true };
}

export const openDirectThread: CommandHandler<"openDirectThread"> = async (context, input) => {
  const threadId = getDirectThreadId(context.member.id, input.memberId);
  const { isNew } = await ensureThread(context, threadId, input.memberId, null);
  if (isNew) await consumeRateLimit(context, "firstContact", context.member.id);
  return { threadId };
};

/** Opens the caller's private thread with the author of `sos`, which the caller must have received. */
export async function openSosThread(
  context: MemberContext,
  sos: { id: string; authorId: string; title: string },
): Promise<{ threadId: string }> {
  const threadId = getSosThreadId(sos.id, context.member.id);
  await ensureThread(context, threadId, sos.authorId, { id: sos.id, title: sos.title });
  return { threadId };
}
