import { getSavedSearchesPath } from "@domain/alerts/saved";
import { getAccountPath } from "@domain/common/paths";
import { accountSchema } from "@domain/members/account";

import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { getSearchAreaFields, readSavedSearches } from "./savedSearches";

/** Centers the member's saved searches on their current home. */
export function syncSavedSearchAreas(server: Server, uid: string): Promise<void> {
  return runTransaction(server, async (context) => {
    const [account, searches] = await Promise.all([
      context.transaction.get(getAccountPath(uid), accountSchema),
      readSavedSearches(context, uid),
    ]);
    if (!account) return;
    for (const { id, radiusKm } of searches) {
      const path = `${getSavedSearchesPath(uid)}/${id}`;
      context.transaction.update(path, getSearchAreaFields(account, radiusKm));
    }
  });
}
