import { doc, getDoc, getDocs, setDoc } from "firebase/firestore";

import { setUpRules } from "../support/rules";

const SERVER_ONLY_PATHS = [
  "files/item",
  "inviteCodes/item",
  "jobs/item",
  "passwordResets/item",
  "photos/item",
  "pushRetries/item",
  "pushTokens/item",
  "quotas/sos_owner",
  "sosRequests/sos/delivery/recipients",
  "users/owner/receipts/item",
  "users/owner/private/unknown",
  "unknown/item",
];

const { expectDenied } = setUpRules(
  Object.fromEntries(SERVER_ONLY_PATHS.map((path) => [path, { ownerId: "owner" }])),
);

describe.each(SERVER_ONLY_PATHS)("%s", (path) => {
  test("cannot be read", () => expectDenied((db) => getDoc(doc(db, path))));

  test("cannot be listed", () => expectDenied((db) => getDocs(doc(db, path).parent)));

  test("cannot be written", () =>
    expectDenied((db) => setDoc(doc(db, path), { ownerId: "owner" })));
});
