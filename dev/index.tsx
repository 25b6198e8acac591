import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { Suspense, use } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createAuthPersistence } from "@/lib/authPersistence";

import { createDevAdapters } from "./adapters";
import { createDevSettings, createEmulatorClient } from "./firebaseClient";
import { PhoneColumn } from "./PhoneColumn";
import { getEmulatorAddress } from "./runtime/environment";

const isBrowser = Platform.OS === "web";

// The emulators run beside the server that delivered the app.
const address = getEmulatorAddress(
  isBrowser ? window.location.origin : String(process.env.EXPO_PUBLIC_APP_URL),
);
const settings = createDevSettings(address);
const firebase = createEmulatorClient(
  address,
  isBrowser ? browserLocalPersistence : createAuthPersistence(),
);
const pendingAdapters = createDevAdapters({
  functionsUrl: settings.functionsUrl,
  getIdToken: firebase.getIdToken,
  mediaStore: process.env.EXPO_PUBLIC_MEDIA_STORE === "local" ? "local" : "server",
});

function DevApp() {
  const app = <App settings={settings} firebase={firebase} adapters={use(pendingAdapters)} />;
  return isBrowser ? <PhoneColumn>{app}</PhoneColumn> : app;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
