import { randomInt } from "node:crypto";

import { z } from "zod";

import { createLink } from "@domain/common/links";
import { getMemberPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { INVITE_CODE_ALPHABET, parseInviteCode } from "@domain/members/inviteCode";
import { memberSchema, type Member } from "@domain/members/member";

import type { TransactionContext } from "../core/transaction";
import { createNotice } from "../notices/createNotice";

/** `inviteCodes/{code}` */
const inviteSchema = z.object({ inviterId: z.string() });

export function getInviteCodePath(inviteCode: string): string {
  return `inviteCodes/${inviteCode}`;
}

function generateInviteCode(): string {
  return Array.from({ length: LIMITS.inviteCodeLength }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join("");
}

/** Stores an unused invite code for `inviterId`, and returns it. */
export async function reserveInviteCode(
  context: TransactionContext,
  inviterId: string,
): Promise<string> {
  const inviteCode = generateInviteCode();
  const path = getInviteCodePath(inviteCode);
  if (await context.transaction.get(path, inviteSchema)) {
    return reserveInviteCode(context, inviterId);
  }
  context.transaction.create(path, { inviterId });
  return inviteCode;
}

/** Notifies the owner of the code in `text` and returns them. An unknown code yields null. */
export async function redeemInviteCode(
  context: TransactionContext,
  text: string,
  newMember: Pick<Member, "id" | "displayName">,
): Promise<Member | null> {
  const inviteCode = parseInviteCode(text);
  if (!inviteCode) return null;
  const invite = await context.transaction.get(getInviteCodePath(inviteCode), inviteSchema);
  if (!invite) return null;
  const inviter = await context.transaction.get(getMemberPath(invite.inviterId), memberSchema);
  if (inviter?.status !== "active") return null;

  await createNotice(context, inviter.id, {
    category: "community",
    title: `${newMember.displayName} joined Overfence`,
    body: "They signed up with your invite code. Say hello!",
    link: createLink("member", newMember.id),
  });
  return inviter;
}
