import { randomUUID } from "node:crypto";

import { QueryClient } from "@tanstack/react-query";
import { delay, mapValues, noop } from "es-toolkit";
import { deleteApp } from "firebase/app";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";

import { createServices } from "@/services/core/services";
import { openSession } from "@/services/core/session";
import { getLoanPath } from "@domain/common/paths";
import { createLoanPhotoPath } from "@domain/photos/paths";
import { createMediaStore } from "@platform/mediaStore";

import { createDevSettings, createEmulatorClient } from "../../dev/firebaseClient";
import { TEST_ADDRESS, TEST_PORTS } from "../../dev/runtime/environment";
import { startFaultProxy } from "./faultProxy";
import { createFileStorage, createKeyValueStore } from "./memoryStorage";
import { createImage } from "./photos";

/** A photo that every test phone has. */
export const CAMERA_PHOTO_URI = "camera/photo.jpg";
const STORAGE_LATENCY_MS = 3;
const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 45_000;

/** The part of XMLHttpRequest that the production `MediaStore` uses. Node has none. */
class FetchXmlHttpRequest extends EventTarget {
  upload = new EventTarget();
  headers = {};
  abortController = new AbortController();

  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name] = value);
  abort = () => this.abortController.abort();

  send(body) {
    const { url, method, headers, abortController } = this;
    fetch(url, { method, headers, body, signal: abortController.signal })
      .then(async (response) => {
        Object.assign(this, { status: response.status, response: await response.json() });
        this.dispatchEvent(new Event("load"));
      })
      .catch(noop)
      .finally(() => this.dispatchEvent(new Event("loadend")));
  }
}

globalThis.XMLHttpRequest = FetchXmlHttpRequest;
setLogLevel("silent");

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isSatisfied}.`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Once `signal` aborts, calls to `storage` never settle, as in a process that was killed. */
function bindToProcess(storage, signal) {
  async function waitForStorage() {
    await delay(STORAGE_LATENCY_MS);
    if (signal.aborted) await new Promise(noop);
  }
  return mapValues(storage, (_, methodName) => async (...args) => {
    await waitForStorage();
    const result = await storage[methodName](...args);
    await waitForStorage();
    return result;
  });
}

/**
 * The app's services and the Firebase client SDK in Node, signed in as `member`. Its requests to
 * Firestore and the functions pass through fault proxies, and its storage survives `restart`.
 */
export async function createPhone(member, { values = new Map(), files = new Map() } = {}) {
  let selectFault = noop;
  let processController;
  const proxies = await Promise.all(
    [TEST_PORTS.firestore, TEST_PORTS.functions].map((port) =>
      startFaultProxy(port, (requestText) => selectFault(requestText)),
    ),
  );
  const ports = { ...TEST_PORTS, firestore: proxies[0].port, functions: proxies[1].port };
  const address = { ...TEST_ADDRESS, ports };
  files.set(CAMERA_PHOTO_URI, await createImage().jpeg().toBuffer());

  async function launchApp({ uid, email, password }) {
    processController = new AbortController();
    const settings = createDevSettings(address);
    const firebase = createEmulatorClient(address, inMemoryPersistence, randomUUID());
    await signInWithEmailAndPassword(firebase.auth, email, password);
    const connection = { functionsUrl: settings.functionsUrl, getIdToken: firebase.getIdToken };
    phone.services = createServices({
      settings,
      firebase,
      createId: randomUUID,
      keyValueStore: bindToProcess(phone.keyValueStore, processController.signal),
      adapters: {
        fileStorage: bindToProcess(phone.fileStorage, processController.signal),
        mediaStore: createMediaStore(connection, async (uri) => files.get(uri)),
        crashReporter: { report: (report) => phone.crashReports.push(report) },
      },
    });
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    phone.session = await openSession(phone.services, queryClient, uid);
    phone.outbox = phone.session.outbox;
  }

  async function killApp() {
    processController.abort();
    phone.session.close();
    phone.services.connectivity.stop();
    for (const proxy of proxies) proxy.resetConnections();
    await deleteApp(phone.services.firebase.auth.app);
  }

  const phone = {
    member,
    values,
    files,
    keyValueStore: createKeyValueStore(values),
    fileStorage: createFileStorage(files),
    crashReports: [],

    /** See `startFaultProxy` for `nextSelectFault`. */
    injectFaults(nextSelectFault) {
      selectFault = nextSelectFault;
    },

    /** Applies `fault` to the next request that matches `pattern`, and resolves when it has. */
    injectFaultOnce(pattern, fault) {
      return new Promise((resolve) => {
        selectFault = (requestText) => {
          if (!pattern.test(requestText)) return undefined;
          selectFault = noop;
          resolve();
          return fault;
        };
      });
    },

    /** Resolves once the app has noticed the change. */
    async setOffline(isOffline) {
      selectFault = isOffline ? () => "dropRequest" : noop;
      for (const proxy of proxies) proxy.resetConnections();
      await waitUntil(async () => (await phone.services.connectivity.check()) !== isOffline);
    },

    async restart(nextMember = member) {
      await killApp();
      await launchApp(nextMember);
    },

    /** Resolves once every item of the outbox is sent or rejected. */
    waitForOutbox: () =>
      waitUntil(() => phone.outbox.store.items.every(({ rejection }) => rejection !== null)),

    async close() {
      await killApp();
      for (const proxy of proxies) proxy.close();
    },
  };
  await launchApp(member);
  return phone;
}

export function createRequestDraft(input) {
  return { command: "requestLoan", input, orderingKey: `tools/${input.toolId}`, title: "Request" };
}

export function createHandoffDraft(input, photoCount = 1) {
  const photos = Array.from({ length: photoCount }, () => ({
    uri: CAMERA_PHOTO_URI,
    path: createLoanPhotoPath(input.loanId, `${randomUUID()}.jpg`),
  }));
  const orderingKey = getLoanPath(input.loanId);
  return { command: "recordHandoff", input, photos, orderingKey, title: "Photos" };
}

export function createConfirmationDraft(input) {
  const orderingKey = getLoanPath(input.loanId);
  return { command: "confirmHandoff", input, orderingKey, title: "Confirmation" };
}
