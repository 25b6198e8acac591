import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel } from "firebase/firestore";

/** `unregistered` is signed in but has no profile. `visitor` is not signed in. */
const CALLERS = ["owner", "partner", "stranger", "suspended", "deleted", "unregistered", "visitor"];
export const ACTIVE_MEMBERS = ["owner", "partner", "stranger"];

const MEMBER_DOCUMENTS = {
  "users/owner": { status: "active", ratingAvg: 3, toolCount: 0 },
  "users/owner/private/account": { email: "owner@example.com", blockedIds: [] },
  "users/partner": { status: "active" },
  "users/partner/private/account": { blockedIds: [] },
  "users/stranger": { status: "active" },
  "users/stranger/private/account": { blockedIds: [] },
  "users/suspended": { status: "suspended" },
  "users/deleted": { status: "deleted" },
};

/** Loads firestore.rules into a new project, and restores `documents` before each test. */
export function setUpRules(documents = {}) {
  let environment;
  const databases = new Map();

  function getDatabase(caller) {
    if (!databases.has(caller)) {
      const context =
        caller === "visitor"
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      databases.set(caller, context.firestore());
    }
    return databases.get(caller);
  }

  function seedDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(db, path), data)),
      );
    });
  }

  async function resetDocuments() {
    await environment.clearFirestore();
    await seedDocuments({ ...MEMBER_DOCUMENTS, ...documents });
  }

  /** Asserts that `operation` is denied to every caller but `allowedCallers`. */
  async function expectAllowedOnlyFor(allowedCallers, operation) {
    const deniedCallers = CALLERS.filter((caller) => !allowedCallers.includes(caller));
    await Promise.all(deniedCallers.map((caller) => assertFails(operation(getDatabase(caller)))));
    await Promise.all(
      allowedCallers.map((caller) => assertSucceeds(operation(getDatabase(caller)))),
    );
  }

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: { rules: readFileSync("firestore.rules", "utf8") },
    });
  });
  beforeEach(resetDocuments);
  afterAll(() => environment.cleanup());

  return {
    seedDocuments,
    expectAllowedOnlyFor,
    expectDenied: (operation) => expectAllowedOnlyFor([], operation),
  };
}
