import { fireEvent, render, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { inMemoryPersistence } from "firebase/auth";
import { Linking } from "react-native";

import { App } from "@/App";

import { createDevSettings, createEmulatorClient } from "../../dev/firebaseClient";
import { TEST_ADDRESS } from "../../dev/runtime/environment";

jest.mock("@/app/auth/sign-in", () => ({
  SignInScreen() {
    throw new TypeError("No profile for ana@example.com");
  },
}));

const firebase = createEmulatorClient(TEST_ADDRESS, inMemoryPersistence);

let adapters;

beforeEach(async () => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(noop);
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  adapters = {
    crashReporter: { report: jest.fn() },
    network: { subscribe: () => noop },
    uncaughtErrors: { subscribe: jest.fn(() => noop) },
  };
  jest.mocked(Linking.getInitialURL).mockResolvedValue("overfence://sign-in");
  render(
    <App settings={createDevSettings(TEST_ADDRESS)} firebase={firebase} adapters={adapters} />,
  );
  await screen.findByText("Something broke");
});

test("a render error is reported once, as fatal and without personal data", () => {
  expect(adapters.crashReporter.report.mock.calls).toMatchObject([
    [{ message: "TypeError: No profile for [email]", isFatal: true }],
  ]);
});

test("the recovery screen restarts the app without the link that crashed it", async () => {
  fireEvent.press(screen.getByRole("button", { name: "Restart Overfence" }));

  expect(await screen.findByText("Skip")).toBeOnTheScreen();
});

test("an uncaught error is reported without personal data", () => {
  const [listener] = adapters.uncaughtErrors.subscribe.mock.lastCall;

  listener(new Error('Cannot parse "12 Alder St"'), false);

  expect(adapters.crashReporter.report.mock.lastCall).toMatchObject([
    { message: "Error: Cannot parse [text]", isFatal: false },
  ]);
});
