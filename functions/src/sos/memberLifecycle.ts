import { getSosPath } from "@domain/sos/sos";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { getDeliveryPath, listNoticePathPages } from "./delivery";
import { createAuthorSosQuery, findOpenSos } from "./queries";
import { syncSosNoticesJob } from "./sosNotices";

/** The notices of an ended request are history, like any other notice, and keep the old name. */
export async function syncSosMemberCopies(server: Server, uid: string): Promise<void> {
  const sos = await runTransaction(server, (context) => findOpenSos(context, uid));
  if (sos) await syncSosNoticesJob.run(server, { sosId: sos.id });
}

/** The request is deleted last, so that an interrupted run finds it again. */
async function deleteSos(server: Server, sosId: string): Promise<void> {
  const { db } = server;
  const noticePathPages = await listNoticePathPages(server, sosId);
  for (const paths of [...noticePathPages, [getDeliveryPath(sosId), getSosPath(sosId)]]) {
    const batch = db.batch();
    for (const path of paths) batch.delete(db.doc(path));
    await batch.commit();
  }
}

/** Deletes the member's requests and each recipient's copy. Reply threads stay. */
export async function removeSosMemberData(server: Server, uid: string): Promise<void> {
  for await (const page of iteratePages(createAuthorSosQuery(server, uid))) {
    for (const { id } of page) await deleteSos(server, id);
  }
}
