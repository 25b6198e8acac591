import { addHours } from "date-fns/addHours";

import { DomainError } from "@domain/common/errors";
import { getSosPath, getSosStatus, SOS_COLLECTION, type Sos } from "@domain/sos/sos";

import type { CommandHandler } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { consumeRateLimit } from "../core/rateLimit";
import { readAccount } from "../members/readAccount";
import { deliverSosJob } from "./deliverSos";
import { getDeliveryPath, type Delivery } from "./delivery";
import { endSos } from "./endSos";
import { findRecipientIds } from "./findRecipients";
import { findOpenSos } from "./queries";

/** Selects the recipients, and leaves their notices to `deliverSosJob`. */
export const sendSos: CommandHandler<"sendSos"> = async (context, { title, details, hours }) => {
  const { db, transaction, member, now } = context;
  // The quota document serializes one member's concurrent requests, so it is read first.
  await consumeRateLimit(context, "sos", member.id);
  const [account, previousSos] = await Promise.all([
    readAccount(context, member.id),
    findOpenSos(context, member.id),
  ]);
  if (previousSos && getSosStatus(previousSos, now) === "open") {
    const message = "You already have an open SOS. Close it before you send another.";
    throw new DomainError("failed-precondition", message);
  }
  if (previousSos) endSos(context, previousSos);

  const recipientIds = await findRecipientIds(context, member.id, account);
  const sosId = db.collection(SOS_COLLECTION).doc().id;
  transaction.create(getSosPath(sosId), {
    authorId: member.id,
    title,
    details,
    ...account.publicPoint,
    status: "open",
    recipientCount: recipientIds.length,
    replyCount: 0,
    createdAt: now,
    expiresAt: addHours(now, hours),
  } satisfies Omit<Sos, "id">);
  transaction.create(getDeliveryPath(sosId), { recipientIds, nextIndex: 0 } satisfies Delivery);
  enqueueJob(context, deliverSosJob, { sosId });
  return { sosId, recipientCount: recipientIds.length };
};
