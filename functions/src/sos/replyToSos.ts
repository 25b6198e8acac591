import { DomainError } from "@domain/common/errors";
import {
  getSosNoticePath,
  getSosPath,
  getSosStatus,
  sosNoticeSchema,
  sosSchema,
} from "@domain/sos/sos";

import { openSosThread } from "../chat/threads";
import type { CommandHandler } from "../core/handlers";

export const replyToSos: CommandHandler<"replyToSos"> = async (context, { sosId }) => {
  const { transaction, member, now } = context;
  const [sos, notice] = await Promise.all([
    transaction.get(getSosPath(sosId), sosSchema),
    transaction.get(getSosNoticePath(sosId, member.id), sosNoticeSchema),
  ]);
  if (!sos || !notice) throw new DomainError("not-found", "This SOS isn't available.");
  if (getSosStatus(sos, now) !== "open") {
    throw new DomainError("failed-precondition", "This SOS has ended. Thanks for offering!");
  }
  return openSosThread(context, sos);
};
