import { createHash } from "node:crypto";

import { orderBy } from "es-toolkit";
import type { Firestore, Query } from "firebase-admin/firestore";
import { z } from "zod";

import { timestampSchema } from "@domain/common/schemas";
import { LIMITS } from "@domain/limits";
import { pushTokenSchema } from "@domain/notices/pushToken";

import { iteratePages } from "../core/documents";
import type { CommandHandler } from "../core/handlers";
import type { Server } from "../core/server";

/** `pushTokens/{sha256(token)}`. The id derives from the token, so a token has one owner. */
const registrationSchema = pushTokenSchema.extend({
  ownerId: z.string(),
  registeredAt: timestampSchema,
});

function getPushTokenPath(token: string): string {
  return `pushTokens/${createHash("sha256").update(token).digest("hex")}`;
}

export function queryPushTokens(db: Firestore, ownerId: string): Query {
  return db.collection("pushTokens").where("ownerId", "==", ownerId);
}

/** Takes the token over from any previous owner, and evicts the caller's oldest at the limit. */
export const registerPushToken: CommandHandler<"registerPushToken"> = async (
  { db, transaction, member, now },
  input,
) => {
  const registrations = await transaction.list(
    queryPushTokens(db, member.id),
    registrationSchema,
    LIMITS.pushTokenMaxCount,
  );
  const evictedRegistrations = orderBy(registrations, ["registeredAt"], ["desc"])
    .filter(({ token }) => token !== input.token)
    .slice(LIMITS.pushTokenMaxCount - 1);

  for (const { token } of evictedRegistrations) transaction.delete(getPushTokenPath(token));
  transaction.set(getPushTokenPath(input.token), {
    ...input,
    ownerId: member.id,
    registeredAt: now,
  });
  return {};
};

export const unregisterPushToken: CommandHandler<"unregisterPushToken"> = async (
  { transaction, member },
  { token },
) => {
  const registration = await transaction.get(getPushTokenPath(token), registrationSchema);
  if (registration?.ownerId === member.id) transaction.delete(getPushTokenPath(token));
  return {};
};

export async function deletePushTokens({ db }: Server, ownerId: string): Promise<void> {
  for await (const page of iteratePages(queryPushTokens(db, ownerId))) {
    await Promise.all(page.map(({ ref }) => ref.delete()));
  }
}
