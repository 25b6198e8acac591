import { readSettings } from "@/lib/settings";

import { PLACEHOLDER_SETTINGS } from "../../scripts/native/placeholderSettings";

beforeEach(() => Object.assign(process.env, PLACEHOLDER_SETTINGS));

test("removes a trailing slash from the functions URL", () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = "https://functions.test/";

  expect(readSettings().functionsUrl).toBe("https://functions.test");
});

test("names every missing or blank setting", () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = " ";

  expect(readSettings).toThrow("EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.");
});

test("rejects a functions URL without TLS", () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = "http://functions.test";

  expect(readSettings).toThrow("EXPO_PUBLIC_FUNCTIONS_URL");
});
