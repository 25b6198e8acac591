import { Platform } from "react-native";

import type { Adapters, CrashReporter } from "@/types/adapters";
import type { FunctionsConnection } from "@platform/callFunction";

interface DevAdapterOptions extends FunctionsConnection {
  /** "local" keeps photos on this device, where no other member can see them. */
  mediaStore: "server" | "local";
}

const consoleCrashReporter: CrashReporter = {
  report: ({ message, stack = "", isFatal }) =>
    console.error(`${isFatal ? "Fatal" : "Non-fatal"} crash: ${message}\n${stack}`),
};

export async function createDevAdapters(options: DevAdapterOptions): Promise<Adapters> {
  // Leaflet needs a DOM and react-native-maps a native view, so each loads on its platform only.
  const { createAdapters, createLocalMediaStore } =
    Platform.OS === "web" ? await import("./browser") : await import("./expoGo");
  const adapters = createAdapters(options);
  return {
    ...adapters,
    mediaStore:
      options.mediaStore === "local" ? await createLocalMediaStore() : adapters.mediaStore,
    crashReporter: consoleCrashReporter,
  };
}
