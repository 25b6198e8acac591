import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { LIMITS } from "@domain/limits";

import { setUpRules } from "../support/rules";

const PARTICIPANTS = ["owner", "partner"];
const MESSAGE = { senderId: "owner", text: "Hello", sentAt: serverTimestamp() };

const { expectAllowedOnlyFor, expectDenied, seedDocuments } = setUpRules({
  "loans/conversation": { participantIds: PARTICIPANTS },
  "loans/conversation/messages/old": MESSAGE,
  "threads/conversation": { participantIds: PARTICIPANTS },
  "threads/conversation/messages/old": MESSAGE,
});

describe("a thread", () => {
  test("is read by its participants", () =>
    expectAllowedOnlyFor(PARTICIPANTS, (db) => getDoc(doc(db, "threads/conversation"))));

  test.each(["participantIds", "unreadBy"])("is listed by a member of its %s", (field) =>
    expectAllowedOnlyFor(["owner"], (db) =>
      getDocs(query(collection(db, "threads"), where(field, "array-contains", "owner"))),
    ),
  );

  test("cannot be created", () =>
    expectDenied((db) => setDoc(doc(db, "threads/new"), { participantIds: PARTICIPANTS })));

  test("cannot be updated", () =>
    expectDenied((db) => updateDoc(doc(db, "threads/conversation"), { unreadCounts: {} })));
});

describe.each(["loans", "threads"])("a message in %s", (collectionName) => {
  const path = `${collectionName}/conversation/messages`;

  test("is listed by the participants", () =>
    expectAllowedOnlyFor(PARTICIPANTS, (db) => getDocs(collection(db, path))));

  test("is created by its sender", () =>
    expectAllowedOnlyFor(["owner"], (db) => setDoc(doc(db, path, "new"), MESSAGE)));

  test("cannot be rewritten", () => expectDenied((db) => setDoc(doc(db, path, "old"), MESSAGE)));

  test("cannot be deleted", () => expectDenied((db) => deleteDoc(doc(db, path, "old"))));
});

describe("a new message", () => {
  function createMessage(db, changes = {}) {
    return setDoc(doc(db, "loans/conversation/messages/new"), { ...MESSAGE, ...changes });
  }

  test.each(["a", "é", "語", "🔨"])("may fill the length limit with %s", (character) => {
    const text = character.repeat(LIMITS.messageMaxLength / character.length);
    return expectAllowedOnlyFor(["owner"], (db) => createMessage(db, { text }));
  });

  test.each([
    ["text over the limit", { text: "a".repeat(LIMITS.messageMaxLength + 1) }],
    ["blank text", { text: "  " }],
    ["text of another type", { text: 5 }],
    ["a sender who is no participant", { senderId: "stranger" }],
    ["a chosen time", { sentAt: new Date(0) }],
    ["readBy", { readBy: PARTICIPANTS }],
  ])("is denied with %s", (_description, changes) =>
    expectDenied((db) => createMessage(db, changes)),
  );

  test.each([
    [
      "the recipient blocked the sender",
      { "users/partner/private/account": { blockedIds: ["owner"] } },
    ],
    [
      "the sender blocked the recipient",
      { "users/owner/private/account": { blockedIds: ["partner"] } },
    ],
    ["the sender is suspended", { "users/owner": { status: "suspended" } }],
    ["the recipient is deleted", { "users/partner": { status: "deleted" } }],
  ])("is denied when %s", async (_description, documents) => {
    await seedDocuments(documents);
    await expectDenied(createMessage);
  });

  test("is denied with an id over 64 characters", () =>
    expectDenied((db) => setDoc(doc(db, "loans/conversation/messages", "a".repeat(65)), MESSAGE)));

  function seedUnreadCounts(unreadCounts) {
    return seedDocuments({ "loans/conversation": { participantIds: PARTICIPANTS, unreadCounts } });
  }

  test("is denied when the recipient's unread count is at the limit", async () => {
    await seedUnreadCounts({ owner: 0, partner: LIMITS.unreadMessageMaxCount });
    await expectDenied(createMessage);
  });

  test("is allowed when only the sender's unread count is at the limit", async () => {
    const maxCount = LIMITS.unreadMessageMaxCount;
    await seedUnreadCounts({ owner: maxCount, partner: maxCount - 1 });
    await expectAllowedOnlyFor(["owner"], createMessage);
  });
});

test("messages cannot be reached by a collection group query", () =>
  expectDenied((db) => getDocs(collectionGroup(db, "messages"))));
