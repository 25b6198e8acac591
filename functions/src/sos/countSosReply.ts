import { z } from "zod";

import type { TransactionContext } from "../core/transaction";

/** Runs once per helper, in the transaction that counts the first message of their thread. */
export async function countSosReply(
  { transaction }: TransactionContext,
  sosId: string,
): Promise<void> {
  const path = `sosRequests/${sosId}`;
  const sos = await transaction.get(path, z.object({ replyCount: z.number() }));
  if (sos) transaction.update(path, { replyCount: sos.replyCount + 1 });
}
