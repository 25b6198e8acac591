import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { getHomePoint } from "@domain/members/account";
import { isHomeMove } from "@domain/members/home";

import type { CommandHandler } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { consumeRateLimit } from "../core/rateLimit";
import { geocodeAddress } from "./geocodeAddress";
import { buildHomeFields, generateSecurePublicPoint } from "./home";
import { readAccount } from "./readAccount";
import { syncHomeCopiesJob, syncMemberCopiesJob } from "./syncMemberCopies";

export const updateDisplayName: CommandHandler<"updateDisplayName"> = async (
  context,
  { displayName },
) => {
  const uid = context.member.id;
  await consumeRateLimit(context, "profileUpdate", uid);
  context.transaction.update(getMemberPath(uid), { displayName });
  enqueueJob(context, syncMemberCopiesJob, { uid });
  return {};
};

export const updateHome: CommandHandler<"updateHome"> = async (context, input) => {
  const { transaction, member } = context;
  const [account, area] = await Promise.all([
    readAccount(context, member.id),
    geocodeAddress(input.homeAddress),
    consumeRateLimit(context, "profileUpdate", member.id),
  ]);

  const home = input.home ?? (area.zip === member.zip ? getHomePoint(account) : area);
  const isMove = isHomeMove(account, home);
  if (isMove) await consumeRateLimit(context, "homeMove", member.id);

  transaction.update(getAccountPath(member.id), {
    ...buildHomeFields(input.homeAddress, area, home),
    publicPoint: isMove ? generateSecurePublicPoint(home) : account.publicPoint,
  });
  transaction.update(getMemberPath(member.id), { zip: area.zip });
  enqueueJob(context, syncHomeCopiesJob, { uid: member.id });
  return { zip: area.zip };
};
