import { subMinutes } from "date-fns/subMinutes";

import { DomainError } from "@domain/common/errors";
import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { getOtherParty } from "@domain/loans/loan";
import { FORMER_MEMBER_NAME, type Member } from "@domain/members/member";

import type { CommandHandler } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { findDeletionHold } from "../loans/memberLifecycle";
import { getResetRecordPath } from "../passwordReset/resetRecord";
import { getInviteCodePath } from "./inviteCodes";
import { readAccount } from "./readAccount";
import { removeMemberDataJob } from "./removeMemberData";

/** Writes the tombstone, which locks out every ID token at once. A job removes the rest. */
export const deleteAccount: CommandHandler<"deleteAccount"> = async (context) => {
  const { transaction, caller, now } = context;
  const { uid } = caller;
  if (caller.signedInAt < subMinutes(now, LIMITS.recentSignInMinutes)) {
    throw new DomainError("failed-precondition", "Enter your password again to continue.");
  }

  const [account, loan] = await Promise.all([
    readAccount(context, uid),
    findDeletionHold(context, uid),
  ]);
  if (loan) {
    const otherName = getOtherParty(loan, uid).name;
    throw new DomainError(
      "failed-precondition",
      `Your loan of ${loan.toolName} with ${otherName} is in progress. Finish it, then delete your account.`,
    );
  }

  transaction.update(getMemberPath(uid), {
    status: "deleted",
    displayName: FORMER_MEMBER_NAME,
    zip: "",
    toolCount: 0,
  } satisfies Partial<Member>);
  transaction.delete(getAccountPath(uid));
  transaction.delete(getInviteCodePath(account.inviteCode));
  transaction.delete(getResetRecordPath(account.email));
  enqueueJob(context, removeMemberDataJob, { uid });
  return {};
};
