import { DomainError } from "@domain/common/errors";
import { getAccountPath } from "@domain/common/paths";
import { accountSchema, type Account } from "@domain/members/account";

import type { TransactionContext } from "../core/transaction";

export async function readAccount(context: TransactionContext, uid: string): Promise<Account> {
  const account = await context.transaction.get(getAccountPath(uid), accountSchema);
  if (!account) throw new DomainError("not-found", "This member is no longer on Overfence.");
  return account;
}
