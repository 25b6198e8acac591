import { disableNetwork, enableNetwork } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";

import { redactPersonalData } from "@domain/common/redaction";
import { LIMITS } from "@domain/limits";

import type { FirebaseClient } from "@/lib/firebase";
import type { Settings } from "@/lib/settings";
import type { Adapters } from "@/types/adapters";
import { isExpectedError } from "@/utils/errors";

import { Api } from "./api";
import { Connectivity } from "./connectivity";
import type { KeyValueStore } from "./memberStorage";

interface ServiceDependencies {
  settings: Settings;
  adapters: Adapters;
  firebase: FirebaseClient;
  keyValueStore: KeyValueStore;
  createId: () => string;
}

/** What lives as long as the app does. `Session` holds what belongs to one signed-in member. */
export interface Services extends ServiceDependencies {
  api: Api;
  connectivity: Connectivity;
  /** Sends an unexpected error to the crash reporter, without personal data. */
  reportError: (error: unknown, isFatal?: boolean) => void;
}

function createConnectivity({ db, functions }: FirebaseClient): Connectivity {
  const callApi = httpsCallable(functions, "api");
  return new Connectivity({
    probeServer: () => callApi({ command: "ping", id: "ping" }),
    // On phones Firestore gets no network events, and would wait out a backoff of up to a minute.
    async onReconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  });
}

function sanitizeCrashText(text: string): string {
  return redactPersonalData(text).slice(0, LIMITS.crashTextMaxLength);
}

export function createServices(dependencies: ServiceDependencies): Services {
  const { adapters, firebase } = dependencies;
  const connectivity = createConnectivity(firebase);
  return {
    ...dependencies,
    connectivity,
    api: new Api(firebase.functions, connectivity),
    reportError(error, isFatal = false) {
      if (isExpectedError(error) && !isFatal) return;
      const stack = error instanceof Error ? error.stack : undefined;
      adapters.crashReporter.report({
        message: sanitizeCrashText(String(error)),
        stack: stack && sanitizeCrashText(stack),
        isFatal,
      });
    },
  };
}
