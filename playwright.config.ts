import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";
import { clamp } from "es-toolkit";

import { getAdminEnvironment, getAppUrl, TEST_ADDRESS } from "./dev/runtime/environment";
import { findProgram } from "./dev/runtime/prerequisites";

Object.assign(process.env, getAdminEnvironment(TEST_ADDRESS.ports));

const executablePath = findProgram(process.env.CHROMIUM_PATH ?? "chromium");
if (!executablePath) throw new Error("Chromium is missing. Install it, or set CHROMIUM_PATH.");

export default defineConfig({
  testDir: "test/e2e",
  tsconfig: "./tsconfig.json",
  globalTeardown: "./test/support/checkBrowserIndexes.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator can misorder a write that commits while a listener opens. A test that
  // passes on a retry is still listed as flaky.
  retries: 2,
  workers: clamp(availableParallelism() - 1, 2, 4),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getAppUrl(TEST_ADDRESS),
    viewport: { width: 390, height: 844 },
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath,
      args: [
        // No host name resolves, so the browser can reach nothing but loopback.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${TEST_ADDRESS.host}`,
        // Chromium would load these pages for every context, at about a second of CPU each.
        "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup",
      ],
    },
  },
});
