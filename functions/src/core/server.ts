import type { App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";

import type { ServerAdapters } from "../adapters";

/** The dependencies of every handler, job and scheduled task. */
export interface Server {
  db: Firestore;
  auth: Auth;
  adapters: ServerAdapters;
  getNow: () => Date;
}

export type AdapterFactory = (db: Firestore) => ServerAdapters;

export function createServer(app: App, createAdapters: AdapterFactory): Server {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app), adapters: createAdapters(db), getNow: () => new Date() };
}
