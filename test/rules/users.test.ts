import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore";

import { DEFAULT_PREFERENCES, RADIUS_OPTIONS_KM } from "@domain/members/preferences";
import { noticeCategorySchema } from "@domain/notices/notice";

import { ACTIVE_MEMBERS, setUpRules } from "../support/rules";

const { expectAllowedOnlyFor, expectDenied, seedDocuments } = setUpRules({
  "users/owner/notices/notice": { title: "Approved", isRead: false },
  "users/owner/neighbors/item": { displayName: "Partner" },
  "users/owner/savedTools/item": { name: "Drill" },
  "users/owner/savedSearches/item": { text: "drill" },
});

describe("a profile", () => {
  test("is read by active members", () =>
    expectAllowedOnlyFor(ACTIVE_MEMBERS, (db) => getDoc(doc(db, "users/owner"))));

  test("is read by its suspended owner", () =>
    expectAllowedOnlyFor([...ACTIVE_MEMBERS, "suspended"], (db) =>
      getDoc(doc(db, "users/suspended")),
    ));

  test("cannot be listed", () => expectDenied((db) => getDocs(collection(db, "users"))));

  test("cannot be created", () =>
    expectDenied((db) => setDoc(doc(db, "users/unregistered"), { status: "active" })));

  test.each([{ ratingAvg: 5 }, { toolCount: 1 }, { displayName: "New" }])(
    "cannot be updated with %j",
    (changes) => expectDenied((db) => updateDoc(doc(db, "users/owner"), changes)),
  );

  test("cannot be reactivated after suspension", () =>
    expectDenied((db) => updateDoc(doc(db, "users/suspended"), { status: "active" })));

  test("cannot be deleted", () => expectDenied((db) => deleteDoc(doc(db, "users/owner"))));
});

describe("an account, with its email, address and home point", () => {
  const path = "users/owner/private/account";

  test("is read by its owner", () =>
    expectAllowedOnlyFor(["owner"], (db) => getDoc(doc(db, path))));

  test("cannot be reached by a collection group query", () =>
    expectDenied((db) => getDocs(collectionGroup(db, "private"))));

  test("cannot be written", () => expectDenied((db) => updateDoc(doc(db, path), { homeLat: 1 })));
});

test.each(["private/account", "notices/notice"])(
  "%s cannot be read with a token from before a password reset",
  async (path) => {
    await seedDocuments({ "users/owner": { status: "active", signInsValidFrom: new Date() } });
    await expectDenied((db) => getDoc(doc(db, "users/owner", path)));
  },
);

describe("preferences", () => {
  const path = "users/owner/private/preferences";

  test("are read by their owner", () =>
    expectAllowedOnlyFor(["owner"], (db) => getDoc(doc(db, path))));

  test.each([
    DEFAULT_PREFERENCES,
    { distanceUnit: "mi", distanceOrigin: "home" },
    { mutedCategories: noticeCategorySchema.options },
    ...RADIUS_OPTIONS_KM.map((radiusKm) => ({ radiusKm })),
  ])("are written by their owner as %j", (preferences) =>
    expectAllowedOnlyFor(["owner"], (db) => setDoc(doc(db, path), preferences)),
  );

  test.each([
    { radiusKm: 3 },
    { radiusKm: "5" },
    { distanceUnit: "ft" },
    { mutedCategories: "loans" },
    { mutedCategories: ["unknown"] },
    { mutedCategories: Array(100).fill("loans") },
    { toolCount: 1 },
  ])("cannot hold %j", (preferences) => expectDenied((db) => setDoc(doc(db, path), preferences)));

  test("cannot be written with a deleted member's token", () =>
    expectDenied((db) => setDoc(doc(db, "users/deleted/private/preferences"), { radiusKm: 5 })));
});

describe("a notice", () => {
  const path = "users/owner/notices/notice";

  test("is marked read by its recipient", () =>
    expectAllowedOnlyFor(["owner"], (db) => updateDoc(doc(db, path), { isRead: true })));

  test("cannot be reworded", () =>
    expectDenied((db) => updateDoc(doc(db, path), { isRead: true, title: "Declined" })));

  test("cannot be deleted", () => expectDenied((db) => deleteDoc(doc(db, path))));
});

describe.each(["notices", "neighbors", "savedTools", "savedSearches"])("%s", (name) => {
  test("are listed by their owner", () =>
    expectAllowedOnlyFor(["owner"], (db) => getDocs(collection(db, "users/owner", name))));

  test("cannot be created", () =>
    expectDenied((db) => setDoc(doc(db, "users/owner", name, "new"), {})));
});

test.each(["savedTools", "savedSearches"])("%s are deleted by their owner", (name) =>
  expectAllowedOnlyFor(["owner"], (db) => deleteDoc(doc(db, "users/owner", name, "item"))),
);
