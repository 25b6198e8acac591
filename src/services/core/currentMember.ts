import { getAccountPath, getMemberPath, getPreferencesPath } from "@domain/common/paths";
import { accountSchema } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";
import { preferencesSchema } from "@domain/members/preferences";

import { createDocumentQuery } from "./dataQuery";

/** The app cannot start offline without these documents, so the cache never evicts them. */
const PINNED = { isPinned: true };

export function createOwnMemberQuery(uid: string) {
  return createDocumentQuery(getMemberPath(uid), memberSchema, PINNED);
}

export function createAccountQuery(uid: string) {
  return createDocumentQuery(getAccountPath(uid), accountSchema, PINNED);
}

export function createPreferencesQuery(uid: string) {
  return createDocumentQuery(getPreferencesPath(uid), preferencesSchema, PINNED);
}
