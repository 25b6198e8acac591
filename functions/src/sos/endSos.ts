import { DomainError } from "@domain/common/errors";
import { getSosPath, getSosStatus, SOS_COLLECTION, sosSchema, type Sos } from "@domain/sos/sos";

import type { CommandHandler, ScheduledTask } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { processDocuments } from "../core/processDocuments";
import type { TransactionContext } from "../core/transaction";
import { syncSosNoticesJob } from "./sosNotices";

/** Stores an open request as closed, or as expired once past `expiresAt`. Idempotent. */
export function endSos(context: TransactionContext, sos: Sos): void {
  if (sos.status !== "open") return;
  const status = getSosStatus(sos, context.now) === "expired" ? "expired" : "closed";
  context.transaction.update(getSosPath(sos.id), { status });
  enqueueJob(context, syncSosNoticesJob, { sosId: sos.id });
}

export const closeSos: CommandHandler<"closeSos"> = async (context, { sosId }) => {
  const sos = await context.transaction.get(getSosPath(sosId), sosSchema);
  if (sos?.authorId !== context.member.id) {
    throw new DomainError("permission-denied", "You can only close your own SOS.");
  }
  endSos(context, sos);
  return {};
};

export const expireSosRequests: ScheduledTask = (server) => {
  const query = server.db
    .collection(SOS_COLLECTION)
    .where("status", "==", "open")
    .where("expiresAt", "<=", server.getNow());
  return processDocuments(server, query, sosSchema, endSos, ({ id }) => id);
};
