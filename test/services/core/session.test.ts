import { noop } from "es-toolkit";
import { signInWithEmailAndPassword, signOut } from "firebase/auth";

import { createPreferencesQuery } from "@/services/core/currentMember";
import { endSession, signOutIfRevoked, subscribeToUid } from "@/services/core/session";

import { getEmulatorServer } from "../../support/emulatorServer";
import { createAuthUser } from "../../support/members";
import { CAMERA_PHOTO_URI, createHandoffDraft, createPhone, waitUntil } from "../../support/phone";

const server = getEmulatorServer();
const LAST_UID_KEY = "overfence/v1/lastUid";

let phone;

/** Leaves a cache entry, a draft and an unsent item with a photo on an offline phone. */
beforeEach(async () => {
  phone = await createPhone(await createAuthUser(server));
  await phone.setOffline(true);
  await phone.session.offlineCache.write(createPreferencesQuery(phone.member.uid), null);
  await phone.session.storage.write("state/draft", "Hello");
  await phone.outbox.submitCommand(createHandoffDraft({ loanId: "loan", stage: "pickup" }));
});
afterEach(() => phone.close());

function listStoredKinds() {
  return [...phone.values.keys()].flatMap((key) => key.split("/")[3] ?? []);
}

test("sign-out deletes the member's values and files", async () => {
  await endSession(phone.services, phone.session);
  expect([...phone.values.keys(), ...phone.files.keys()]).toEqual([CAMERA_PHOTO_URI]);
});

test("a write after sign-out is not stored", async () => {
  await endSession(phone.services, phone.session);
  await phone.session.storage.write("state/draft", "Hello again");
  expect(phone.values.size).toBe(0);
});

test("a storage failure does not prevent sign-out", async () => {
  jest.spyOn(phone.keyValueStore, "multiRemove").mockRejectedValue(new Error("Disk I/O error"));
  await endSession(phone.services, phone.session);
  expect(phone.services.firebase.auth.currentUser).toBeNull();
});

test("a session that Auth ends loses its cache, but not its drafts and unsent items", async () => {
  subscribeToUid(phone.services, noop);
  await signOut(phone.services.firebase.auth);
  await waitUntil(() => !listStoredKinds().includes("cache"));
  expect(listStoredKinds()).toEqual(["state", "outbox"]);
});

test.each([
  [0, true],
  [1000, false],
])(
  "a password reset %i ms after the sign-in leaves isSignedIn %p",
  async (offsetMs, isSignedIn) => {
    const { auth } = phone.services.firebase;
    const { claims } = await auth.currentUser.getIdTokenResult();

    await signOutIfRevoked(phone.services, new Date(claims.auth_time * 1000 + offsetMs));

    expect(auth.currentUser !== null).toBe(isSignedIn);
  },
);

test("the next member's outbox is empty", async () => {
  await phone.restart(await createAuthUser(server));
  expect(phone.outbox.store.items).toEqual([]);
});

test("an outbox that is still open sends nothing as the next member", async () => {
  const { email, password } = await createAuthUser(server);
  const requestTexts = [];
  await signInWithEmailAndPassword(phone.services.firebase.auth, email, password);
  phone.injectFaults((requestText) => void requestTexts.push(requestText));
  await phone.services.connectivity.check();

  const outcome = await phone.outbox.submitCommand({
    command: "deleteAccount",
    input: {},
    orderingKey: "account",
    title: "Deletion",
  });

  expect(outcome).toEqual({ status: "queued" });
  expect(requestTexts.join()).not.toMatch(/deleteAccount|media\?path/);
});

test("the session opens when storage cannot be read at all", async () => {
  jest.spyOn(phone.keyValueStore, "getAllKeys").mockRejectedValue(new Error("Disk I/O error"));
  await phone.restart();
  expect(phone.crashReports).toMatchObject([{ message: "Error: Disk I/O error" }]);
});

test("one unreadable value does not affect the others", async () => {
  jest.spyOn(phone.keyValueStore, "getItem").mockRejectedValueOnce(new Error("Row too big"));
  await phone.restart();
  expect(phone.outbox.store.items).toHaveLength(1);
});

test.each([
  ["ana", ["ana"]],
  ['{"damaged/', []],
])("while Auth stalls, the stored uid %p is reported as %p", async (storedUid, expectedUids) => {
  const uids = [];
  const firebase = { auth: { onAuthStateChanged: () => noop } };
  phone.values.set(LAST_UID_KEY, storedUid);

  subscribeToUid({ firebase, keyValueStore: phone.keyValueStore }, (uid) => uids.push(uid));
  await phone.keyValueStore.getItem(LAST_UID_KEY);

  expect(uids).toEqual(expectedUids);
});
