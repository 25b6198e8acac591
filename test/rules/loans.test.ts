import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { ACTIVE_MEMBERS, setUpRules } from "../support/rules";

const PARTIES = ["owner", "partner"];
const LOAN = {
  lenderId: "owner",
  borrowerId: "partner",
  participantIds: PARTIES,
  state: "requested",
};
const REVIEW = { authorId: "partner", subjectId: "owner", stars: 3 };

const { expectAllowedOnlyFor, expectDenied, seedDocuments } = setUpRules({
  "loans/loan": LOAN,
  "reviews/review": REVIEW,
});

describe("a loan", () => {
  test("is read by its two parties", () =>
    expectAllowedOnlyFor(PARTIES, (db) => getDoc(doc(db, "loans/loan"))));

  test("stays readable to the other party only, after one party is deleted", async () => {
    await seedDocuments({ "users/partner": { status: "deleted" } });
    await expectAllowedOnlyFor(["owner"], (db) => getDoc(doc(db, "loans/loan")));
  });

  test.each([
    ["lenderId", "==", "owner"],
    ["borrowerId", "==", "partner"],
    ["participantIds", "array-contains", "partner"],
    ["unreadBy", "array-contains", "partner"],
    ["awaitedIds", "array-contains", "owner"],
  ])("is listed with %s %s %s by that member", (field, operator, uid) =>
    expectAllowedOnlyFor([uid], (db) =>
      getDocs(query(collection(db, "loans"), where(field, operator, uid))),
    ),
  );

  test("cannot be listed without a party filter", () =>
    expectDenied((db) => getDocs(collection(db, "loans"))));

  test("cannot be created", () => expectDenied((db) => setDoc(doc(db, "loans/new"), LOAN)));

  test("cannot have its state written", () =>
    expectDenied((db) => updateDoc(doc(db, "loans/loan"), { state: "approved" })));

  test("cannot be deleted", () => expectDenied((db) => deleteDoc(doc(db, "loans/loan"))));
});

describe("a review", () => {
  test("is listed by active members", () =>
    expectAllowedOnlyFor(ACTIVE_MEMBERS, (db) =>
      getDocs(query(collection(db, "reviews"), where("subjectId", "==", "owner"))),
    ));

  test("cannot be created", () => expectDenied((db) => setDoc(doc(db, "reviews/new"), REVIEW)));

  test("cannot be edited", () =>
    expectDenied((db) => updateDoc(doc(db, "reviews/review"), { stars: 5 })));

  test("cannot be deleted", () => expectDenied((db) => deleteDoc(doc(db, "reviews/review"))));
});
