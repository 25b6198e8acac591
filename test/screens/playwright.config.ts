import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig(baseConfig, {
  testDir: ".",
  tsconfig: "../../tsconfig.json",
  globalTeardown: [],
  outputDir: "../../test-results",
  timeout: 600_000,
});
