import { DomainError } from "@domain/common/errors";
import { getAccountPath, getMemberPath, getPreferencesPath } from "@domain/common/paths";
import type { Account } from "@domain/members/account";
import type { Member } from "@domain/members/member";

import { requireActiveMember } from "../core/caller";
import type { CommandHandler } from "../core/handlers";
import { geocodeAddress } from "./geocodeAddress";
import { buildHomeFields, generateSecurePublicPoint } from "./home";
import { redeemInviteCode, reserveInviteCode } from "./inviteCodes";

export const createProfile: CommandHandler<"createProfile"> = async (context, input) => {
  const { transaction, caller, member, now } = context;
  if (member) {
    requireActiveMember(member);
    throw new DomainError("already-exists", "You've already signed up.");
  }

  const { displayName, homeAddress } = input;
  const area = await geocodeAddress(homeAddress);
  const home = input.home ?? area;
  const [inviteCode, inviter] = await Promise.all([
    reserveInviteCode(context, caller.uid),
    redeemInviteCode(context, input.inviteCode ?? "", { id: caller.uid, displayName }),
  ]);

  transaction.create(getMemberPath(caller.uid), {
    displayName,
    zip: area.zip,
    status: "active",
    ratingAvg: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    toolCount: 0,
    lentCount: 0,
    borrowedCount: 0,
    onTimeReturnCount: 0,
    createdAt: now,
  } satisfies Omit<Member, "id">);
  transaction.create(getAccountPath(caller.uid), {
    ...buildHomeFields(homeAddress, area, home),
    email: caller.email,
    publicPoint: generateSecurePublicPoint(home),
    inviteCode,
    blockedIds: [],
  } satisfies Account);
  // Created now, since the emulator can miss the creation of a document that has a listener.
  transaction.create(getPreferencesPath(caller.uid), {});
  return { zip: area.zip, inviterName: inviter?.displayName };
};
