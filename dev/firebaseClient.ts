import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";

import { createFirebaseClient, type FirebaseClient } from "@/lib/firebase";
import type { Settings } from "@/lib/settings";

import { getFunctionsUrl, PROJECT_ID, type EmulatorAddress } from "./runtime/environment";

export function createDevSettings(address: EmulatorAddress): Settings {
  return {
    firebase: { apiKey: "emulator", projectId: PROJECT_ID, appId: "emulator" },
    functionsUrl: getFunctionsUrl(address),
    installUrl: "https://overfence.example/get",
    supportEmail: "help@overfence.example",
  };
}

export function createEmulatorClient(
  address: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const { host, ports } = address;
  const firebase = createFirebaseClient(createDevSettings(address), persistence, appName);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  return firebase;
}
