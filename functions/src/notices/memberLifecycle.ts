import { getNoticesPath } from "@domain/common/paths";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { queryPushTokens } from "./pushTokens";

export async function removeNoticeMemberData({ db }: Server, uid: string): Promise<void> {
  for await (const page of iteratePages(queryPushTokens(db, uid))) {
    await Promise.all(page.map(({ ref }) => ref.delete()));
  }
  await db.recursiveDelete(db.collection(getNoticesPath(uid)));
}
