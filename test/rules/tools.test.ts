import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { LIMITS } from "@domain/limits";

import { ACTIVE_MEMBERS, setUpRules } from "../support/rules";

const { expectAllowedOnlyFor, expectDenied } = setUpRules({
  "tools/listed": { ownerId: "owner", isListed: true, status: "available" },
  "tools/paused": { ownerId: "owner", isListed: false, status: "paused" },
  "pickupDirections/listed": { ownerId: "owner", text: "Side gate" },
});

const IS_LISTED = where("isListed", "==", true);

function buildToolQuery(db, filter, maxCount = LIMITS.toolQueryMaxCount) {
  return query(collection(db, "tools"), filter, limit(maxCount));
}

describe("a listed tool", () => {
  test("is read by active members", () =>
    expectAllowedOnlyFor(ACTIVE_MEMBERS, (db) => getDoc(doc(db, "tools/listed"))));

  test("is listed by active members", () =>
    expectAllowedOnlyFor(ACTIVE_MEMBERS, (db) => getDocs(buildToolQuery(db, IS_LISTED))));

  test("is counted by active members", () =>
    expectAllowedOnlyFor(ACTIVE_MEMBERS, (db) =>
      getCountFromServer(buildToolQuery(db, IS_LISTED)),
    ));

  test("cannot be listed without a limit", () =>
    expectDenied((db) => getDocs(query(collection(db, "tools"), IS_LISTED))));

  test("cannot be listed beyond the maximum limit", () =>
    expectDenied((db) => getDocs(buildToolQuery(db, IS_LISTED, LIMITS.toolQueryMaxCount + 1))));

  test("cannot be created", () =>
    expectDenied((db) => setDoc(doc(db, "tools/new"), { ownerId: "owner", isListed: true })));

  test("cannot be updated", () =>
    expectDenied((db) => updateDoc(doc(db, "tools/listed"), { ownerRatingAvg: 5 })));

  test("cannot be deleted", () => expectDenied((db) => deleteDoc(doc(db, "tools/listed"))));
});

describe("a paused tool", () => {
  test("is read by its owner", () =>
    expectAllowedOnlyFor(["owner"], (db) => getDoc(doc(db, "tools/paused"))));

  test("is listed by its owner", () =>
    expectAllowedOnlyFor(["owner"], (db) =>
      getDocs(buildToolQuery(db, where("ownerId", "==", "owner"))),
    ));
});

describe("pickup directions", () => {
  const path = "pickupDirections/listed";

  test("are read by the tool's owner", () =>
    expectAllowedOnlyFor(["owner"], (db) => getDoc(doc(db, path))));

  test("cannot be listed", () => expectDenied((db) => getDocs(collection(db, "pickupDirections"))));

  test("cannot be written", () =>
    expectDenied((db) => updateDoc(doc(db, path), { text: "Porch" })));
});
