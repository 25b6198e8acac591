import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { memoize } from "es-toolkit";
import { File, Paths } from "expo-file-system";
import { signInWithEmailAndPassword, signOut } from "firebase/auth";
import { terminate } from "firebase/firestore";
import { Linking } from "react-native";

import { App } from "@/App";
import { createAuthPersistence } from "@/lib/authPersistence";
import { APP_SCHEME } from "@domain/common/links";
import { createPlatformAdapters } from "@platform/index";

import { createDevSettings, createEmulatorClient } from "../../dev/firebaseClient";
import { getAdminEnvironment, TEST_ADDRESS } from "../../dev/runtime/environment";

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 100 }),
}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  getLastNotificationResponse: () => null,
}));
globalThis.fetch = globalThis.nodeFetch;

const settings = createDevSettings(TEST_ADDRESS);
const firebase = createEmulatorClient(TEST_ADDRESS, createAuthPersistence());
const adapters = {
  ...createPlatformAdapters({ ...settings, getIdToken: firebase.getIdToken }),
  crashReporter: { report: (report) => console.error(report) },
};

export const loadViewerData = memoize(async (viewer) => {
  const args = ["--import", "tsx", require.resolve("./data/printViewerData"), viewer];
  const env = { ...process.env, ...getAdminEnvironment(TEST_ADDRESS.ports) };
  const { stdout } = await promisify(execFile)(process.execPath, args, { env });
  return JSON.parse(stdout);
});

/** Signs in as `member`, or signs out if that is null. */
export function switchMember(member) {
  return member
    ? signInWithEmailAndPassword(firebase.auth, member.email, member.password)
    : signOut(firebase.auth);
}

export async function closeFirebase() {
  await terminate(firebase.db);
  await signOut(firebase.auth);
}

/** Starts the app with its phone adapters, as a tap on a link to `path` does. */
export function launchApp(path) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`${APP_SCHEME}:/${path}`);
  render(<App settings={settings} firebase={firebase} adapters={adapters} />);
}

/** The frontmost element with the label or text `name`. */
export function findElement(name) {
  return waitFor(
    () => {
      const element = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
      if (!element) throw new Error(`No element has the label or text "${name}".`);
      return element;
    },
    { timeout: 30_000 },
  );
}

/** A map shows its pins once it knows its width. */
function layOutMaps() {
  for (const map of screen.queryAllByTestId("native-map")) {
    fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 500 } } });
  }
}

/** Jest has no picker and no real files, so both the picker and the upload are stubbed. */
async function pickPhoto({ button, picture }) {
  const file = new File(Paths.cache, `${picture}.jpg`);
  file.create({ overwrite: true });
  const result = { status: "picked", uris: [file.uri] };
  jest.spyOn(adapters.photoPicker, "takePhoto").mockResolvedValue(result);
  jest.spyOn(adapters.photoPicker, "pickFromLibrary").mockResolvedValue(result);
  jest.spyOn(adapters.mediaStore, "upload").mockResolvedValue(file.uri);

  const element = await findElement(button);
  await waitFor(() => expect(element).toBeEnabled());
  fireEvent.press(element);
}

export async function runSteps(steps = []) {
  for (const step of steps) {
    if (typeof step === "string") fireEvent.press(await findElement(step));
    else if (Array.isArray(step)) fireEvent.changeText(await findElement(step[0]), step[1]);
    else await pickPhoto(step);
    layOutMaps();
  }
}
