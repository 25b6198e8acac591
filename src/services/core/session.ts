import type { QueryClient } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { onAuthStateChanged, signOut } from "firebase/auth";

import { idSchema } from "@domain/common/schemas";

import type { Unsubscribe } from "@/types/adapters";

import { Outbox } from "../outbox/outbox";
import { LiveQueries } from "./liveQueries";
import { MemberStorage, STORAGE_PREFIX } from "./memberStorage";
import { OfflineCache, removeOtherMembersCaches } from "./offlineCache";
import { sendUnsentPreferences } from "./preferences";
import type { Services } from "./services";

const LAST_UID_KEY = `${STORAGE_PREFIX}lastUid`;

/** Everything on this phone that belongs to one signed-in user. Their files live under `uid`. */
export interface Session {
  uid: string;
  storage: MemberStorage;
  offlineCache: OfflineCache;
  liveQueries: LiveQueries;
  outbox: Outbox;
  close: () => void;
}

export async function openSession(
  services: Services,
  queryClient: QueryClient,
  uid: string,
): Promise<Session> {
  const storage = new MemberStorage(services.keyValueStore, uid);
  await storage.load().catch(services.reportError);
  const offlineCache = new OfflineCache(storage);
  const liveQueries = new LiveQueries(services, queryClient, offlineCache, uid);
  const outbox = new Outbox(services, storage, uid);

  const unsubscribe = services.connectivity.store.subscribe(({ isOnline }) => {
    if (!isOnline) return;
    liveQueries.restartFailed();
    outbox.flush();
  });
  outbox.flush();

  function close() {
    unsubscribe();
    outbox.close();
    liveQueries.close();
  }
  const session = { uid, storage, offlineCache, liveQueries, outbox, close };
  // The rules deny this once the sign-in has ended. The changes then wait for the next one.
  sendUnsentPreferences(services.firebase.db, session).catch(noop);
  return session;
}

/**
 * Reports the signed-in uid. Firebase Auth reloads the user over the network before it answers,
 * which takes a minute on a stalled connection, so the last known uid is reported first.
 */
export function subscribeToUid(
  { firebase, keyValueStore, reportError }: Services,
  listener: (uid: string | null) => void,
): Unsubscribe {
  let hasAuthAnswered = false;
  keyValueStore.getItem(LAST_UID_KEY).then((storedUid) => {
    const { data: lastUid } = idSchema.safeParse(storedUid);
    if (lastUid && !hasAuthAnswered) listener(lastUid);
  }, reportError);

  return onAuthStateChanged(firebase.auth, (user) => {
    hasAuthAnswered = true;
    const uid = user?.uid ?? null;
    keyValueStore.setItem(LAST_UID_KEY, uid ?? "").catch(reportError);
    listener(uid);
    removeOtherMembersCaches(keyValueStore, uid).catch(reportError);
  });
}

/** Signs out if this sign-in precedes a password reset. Drafts and unsent items stay. */
export async function signOutIfRevoked({ firebase: { auth } }: Services, signInsValidFrom: Date) {
  await auth.authStateReady();
  // This fails only for an expired token, and Auth itself signs out if its refresh is refused.
  const token = await auth.currentUser?.getIdTokenResult().catch(() => undefined);
  if (token && new Date(token.authTime) < signInsValidFrom) await signOut(auth);
}

/** Signs out, and deletes the member's cache, drafts, unsent items and files from this phone. */
export async function endSession({ adapters, firebase, reportError }: Services, session: Session) {
  session.outbox.close();
  // A storage failure must not leave the member signed in on a shared phone.
  await session.storage.clear().catch(reportError);
  await adapters.fileStorage.deleteDirectory(session.uid).catch(reportError);
  await signOut(firebase.auth);
}
