import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createAuthPersistence } from "@/lib/authPersistence";
import type { Adapters } from "@/types/adapters";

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

function DevApp() {
  const [adapters, setAdapters] = useState<Adapters>();
  useEffect(() => {
    void createDevAdapters({
      functionsUrl: settings.functionsUrl,
      getIdToken: firebase.getIdToken,
      mediaStore: process.env.EXPO_PUBLIC_MEDIA_STORE === "local" ? "local" : "server",
    }).then(setAdapters);
  }, []);
  if (!adapters) return null;

  const app = <App settings={settings} firebase={firebase} adapters={adapters} />;
  return isBrowser ? <PhoneColumn>{app}</PhoneColumn> : app;
}

registerRootComponent(DevApp);
