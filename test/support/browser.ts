import { test as baseTest, expect } from "@playwright/test";
import { once } from "es-toolkit";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";

import { createEmulatorClient } from "../../dev/firebaseClient";
import { TEST_ADDRESS } from "../../dev/runtime/environment";
import { trackFirestoreListeners } from "../../dev/runtime/firestoreListeners";
import { getEmulatorServer } from "./emulatorServer";
import { reserveNeighborhood } from "./neighborhoods";

export { expect };

/** Chromium logs every 4xx response, which is how the server rejects input. */
const REJECTION_LOG = /^Failed to load resource: the server responded with a status of 4\d\d/;
const OFFLINE_LOG = /net::ERR_|Could not reach Cloud Firestore backend/;

const expectedErrorPatterns = new WeakMap();

/** Lets console errors that match `pattern` pass, for a test that causes a failure on purpose. */
export function allowConsoleError(page, pattern) {
  expectedErrorPatterns.get(page.context()).push(pattern);
}

/** Cuts or restores the connection to the emulators. The app's own files still load. */
export async function setOffline(page, isOffline) {
  const context = page.context();
  const appOrigin = new URL(page.url()).origin;
  allowConsoleError(page, OFFLINE_LOG);
  if (isOffline) {
    // Chromium treats a page that a route fulfilled as public, and asks before it calls loopback.
    await context.grantPermissions(["local-network-access"]);
    await context.route(`${appOrigin}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(isOffline);
}

export async function signIn(page, { email, password }) {
  await page.getByRole("textbox", { name: "Email", exact: true }).fill(email);
  await page.getByRole("textbox", { name: "Password", exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByRole("button", { name: "Quick actions" })).toBeVisible();
}

const getAuth = once(() => createEmulatorClient(TEST_ADDRESS, inMemoryPersistence).auth);

/** The browser storage that a sign-in leaves behind, which saves each test a page load. */
async function createSignedInState(origin, { email, password }) {
  const auth = getAuth();
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const name = `firebase:authUser:${auth.config.apiKey}:${auth.name}`;
  const localStorage = [{ name, value: JSON.stringify(user) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Text on the current screen. Screens beneath it stay in the DOM, hidden. */
export function getText(page, text, options) {
  return page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export const test = baseTest.extend({
  /** The emulators, with a neighborhood for this test alone. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, provide) => {
    const server = getEmulatorServer();
    const toolIds = [];
    async function runCommand(member, command, ...args) {
      const result = await server.runCommand(member, command, ...args);
      if (command === "saveTool") toolIds.push(result.toolId);
      return result;
    }

    await provide({ ...server, runCommand, neighborhood: await reserveNeighborhood(server.db) });

    // Search covers every neighborhood, so a retry would find the tools of the failed attempt.
    await Promise.all(toolIds.map((toolId) => server.db.doc(`tools/${toolId}`).delete()));
  },

  /**
   * `openApp(member, { path, ...contextOptions })` opens the app in a browser of its own, signed in
   * as `member` unless that is null. A console error or uncaught exception fails the test.
   */
  openApp: async ({ browser, baseURL }, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async (member, { path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext({
        reducedMotion: "reduce",
        storageState: member ? await createSignedInState(baseURL, member) : undefined,
        ...contextOptions,
      });
      const patterns = [];
      contexts.push({ context, removeListeners: trackFirestoreListeners(context) });
      expectedErrorPatterns.set(context, patterns);

      function recordError(text) {
        if (!patterns.some((pattern) => pattern.test(text))) errors.push(text);
      }
      context.on("weberror", (webError) => recordError(String(webError.error().stack)));
      context.on("console", (message) => {
        const { url } = message.location();
        const isRejection = REJECTION_LOG.test(message.text()) && !url.startsWith(baseURL);
        if (message.type() === "error" && !isRejection) recordError(`${message.text()} (${url})`);
      });

      const page = await context.newPage();
      await page.goto(path);
      // The tabs mount beneath the screen of any path.
      if (member) await expect(page.getByLabel("Quick actions")).toBeAttached();
      return page;
    });

    const unexpectedErrors = [...errors];
    for (const { context, removeListeners } of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
      await removeListeners();
    }
    expect(unexpectedErrors).toEqual([]);
  },
});
