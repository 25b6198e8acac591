import { execFileSync } from "node:child_process";
import path from "node:path";

import { OFFLINE_ENVIRONMENT } from "../../dev/runtime/environment";
import { PLACEHOLDER_SETTINGS } from "./placeholderSettings";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Runs the Expo CLI on the production project with placeholder settings, and returns its stdout. */
export function runExpo(...args: string[]): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...PLACEHOLDER_SETTINGS, EXPO_NO_DOTENV: "1" },
    encoding: "utf8",
  });
}
