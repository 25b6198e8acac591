import { getSosPath, sosSchema } from "@domain/sos/sos";

import type { TransactionContext } from "../core/transaction";

const replyCountSchema = sosSchema.pick({ replyCount: true });

/** Runs once per helper, in the transaction that counts the first message of their thread. */
export async function countSosReply(
  { transaction }: TransactionContext,
  sosId: string,
): Promise<void> {
  const sos = await transaction.get(getSosPath(sosId), replyCountSchema);
  if (sos) transaction.update(getSosPath(sosId), { replyCount: sos.replyCount + 1 });
}
