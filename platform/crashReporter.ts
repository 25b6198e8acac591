import { noop } from "es-toolkit";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { CrashReporter } from "@/types/adapters";

import { callFunction, type FunctionsConnection } from "./callFunction";

export function createCrashReporter(connection: FunctionsConnection): CrashReporter {
  return {
    report(report) {
      const data = { ...report, platform: Platform.OS, appVersion: Constants.expoConfig?.version };
      // An unhandled rejection here would be reported in turn, without end.
      callFunction(connection, "reportCrash", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ data }),
      }).catch(noop);
    },
  };
}
