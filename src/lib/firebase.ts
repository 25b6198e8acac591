import { initializeApp } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";

import type { Settings } from "./settings";

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  getIdToken: () => Promise<string | undefined>;
}

export function createFirebaseClient(
  settings: Settings,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(settings.firebase, appName);
  const auth = initializeAuth(app, { persistence });
  return {
    auth,
    db: getFirestore(app),
    functions: getFunctions(app, settings.functionsUrl),
    async getIdToken() {
      await auth.authStateReady();
      return auth.currentUser?.getIdToken();
    },
  };
}
