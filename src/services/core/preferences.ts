import { isEqual } from "es-toolkit";
import { doc, setDoc, type Firestore } from "firebase/firestore";
import { z } from "zod";

import { getPreferencesPath } from "@domain/common/paths";
import { DEFAULT_PREFERENCES, type Preferences } from "@domain/members/preferences";

import { createPreferencesQuery } from "./currentMember";
import type { Session } from "./session";

/** The changes that the server has yet to confirm. The SDK's own queue ends with the process. */
const UNSENT_CHANGES_KEY = "unsentPreferences";

/** `preferencesSchema` would add defaults, which would overwrite the fields that did not change. */
const changesSchema = z.record(z.string(), z.unknown());

/** While offline, the returned promise stays pending. */
export async function sendUnsentPreferences(db: Firestore, { uid, storage }: Session) {
  const changes = storage.read(UNSENT_CHANGES_KEY, changesSchema);
  if (!changes) return;
  await setDoc(doc(db, getPreferencesPath(uid)), changes, { merge: true });
  const isLatest = isEqual(changes, storage.read(UNSENT_CHANGES_KEY, changesSchema));
  if (isLatest) await storage.remove(UNSENT_CHANGES_KEY);
}

/** Applies `changes` on this phone at once, and sends them when there is a connection. */
export async function savePreferences(
  db: Firestore,
  session: Session,
  changes: Partial<Preferences>,
) {
  const { uid, storage, liveQueries, offlineCache } = session;
  const query = createPreferencesQuery(uid);
  const data = { ...(liveQueries.getState(query).data ?? DEFAULT_PREFERENCES), ...changes };
  const unsentChanges = { ...storage.read(UNSENT_CHANGES_KEY, changesSchema), ...changes };
  liveQueries.updateState(query, { data });
  await Promise.all([
    storage.write(UNSENT_CHANGES_KEY, unsentChanges),
    offlineCache.write(query, data),
    sendUnsentPreferences(db, session),
  ]);
}
