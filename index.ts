import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createPlatformAdapters } from "@platform/index";

import { App } from "@/App";
import { createAuthPersistence } from "@/lib/authPersistence";
import { createFirebaseClient } from "@/lib/firebase";
import { readSettings } from "@/lib/settings";

const settings = readSettings();
const firebase = createFirebaseClient(settings, createAuthPersistence());
const adapters = createPlatformAdapters({
  functionsUrl: settings.functionsUrl,
  getIdToken: firebase.getIdToken,
});

registerRootComponent(() => createElement(App, { settings, firebase, adapters }));
