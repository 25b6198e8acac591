import { maxBy } from "es-toolkit";
import {
  collection,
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
import { REPORT_CATEGORIES, reportFormSchema } from "@domain/safety/report";

import { setUpRules } from "../support/rules";

const REASON_MAX_LENGTH = 500;
const REPORT = {
  reporterId: "owner",
  targetType: "user",
  targetId: "stranger",
  reason: "Spam",
  createdAt: serverTimestamp(),
};

const { expectAllowedOnlyFor, expectDenied } = setUpRules({
  "sosRequests/sos": { authorId: "owner", status: "open" },
  "reports/owner_user_partner": { ...REPORT, targetId: "partner" },
  "tools/tool": {},
  "reviews/review": {},
});

describe("an SOS request", () => {
  test("is read by its author", () =>
    expectAllowedOnlyFor(["owner"], (db) => getDoc(doc(db, "sosRequests/sos"))));

  test("is listed by its author", () =>
    expectAllowedOnlyFor(["owner"], (db) =>
      getDocs(query(collection(db, "sosRequests"), where("authorId", "==", "owner"))),
    ));

  test("cannot be created", () =>
    expectDenied((db) => setDoc(doc(db, "sosRequests/new"), { authorId: "owner" })));

  test("cannot be updated", () =>
    expectDenied((db) => updateDoc(doc(db, "sosRequests/sos"), { status: "closed" })));
});

describe("a report", () => {
  function createReport(db, changes) {
    const report = { ...REPORT, ...changes };
    return setDoc(doc(db, "reports", `owner_${report.targetType}_${report.targetId}`), report);
  }

  test.each([
    ["user", "stranger"],
    ["tool", "tool"],
    ["review", "review"],
  ])("about a %s is created by its reporter", (targetType, targetId) =>
    expectAllowedOnlyFor(["owner"], (db) => createReport(db, { targetType, targetId })),
  );

  test("may fill the length limit", () =>
    expectAllowedOnlyFor(["owner"], (db) =>
      createReport(db, { reason: "a".repeat(REASON_MAX_LENGTH) }),
    ));

  test("may hold the longest reason of the form", () => {
    const { reason } = reportFormSchema.parse({
      category: maxBy(Object.values(REPORT_CATEGORIES).flat(), ({ length }) => length),
      details: "a".repeat(LIMITS.reportDetailsMaxLength),
    });
    return expectAllowedOnlyFor(["owner"], (db) => createReport(db, { reason }));
  });

  test.each([
    ["an earlier report on the same target", { targetId: "partner" }],
    ["a target that does not exist", { targetId: "missing" }],
    ["an unknown target type", { targetType: "loan" }],
    ["an empty reason", { reason: "" }],
    ["a reason over the limit", { reason: "a".repeat(REASON_MAX_LENGTH + 1) }],
    ["an extra field", { isResolved: true }],
  ])("is denied with %s", (_description, changes) =>
    expectDenied((db) => createReport(db, changes)),
  );

  test("cannot be read", () => expectDenied((db) => getDoc(doc(db, "reports/owner_user_partner"))));
});
