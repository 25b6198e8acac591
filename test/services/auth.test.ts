import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signOut } from "firebase/auth";

import { ensureUser, reauthenticate, signIn } from "@/services/account/auth";
import { NetworkError } from "@/utils/networkError";

import { generateCredentials } from "../support/members";

const app = initializeApp({ apiKey: "test" });
const auth = getAuth(app);
connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
  disableWarnings: true,
});

let credentials, uid;

beforeEach(async () => {
  credentials = generateCredentials();
  uid = await ensureUser(auth, credentials);
});
afterEach(() => jest.useRealTimers());
afterAll(() => deleteApp(app));

describe("ensureUser", () => {
  it("signs in as the existing user when the credentials match", async () => {
    await signOut(auth);
    await ensureUser(auth, credentials);
    expect(auth.currentUser.uid).toBe(uid);
  });

  it("rejects a registered email with another password", async () => {
    await expect(
      ensureUser(auth, { ...credentials, password: "another password" }),
    ).rejects.toMatchObject({ code: "already-exists", field: "email" });
  });
});

describe("signIn", () => {
  it.each([
    ["a wrong password", { password: "wrong password" }],
    ["an unregistered email", { email: "nobody@example.com" }],
  ])("rejects %s with the neutral message", async (_, overrides) => {
    await expect(signIn(auth, { ...credentials, ...overrides })).rejects.toThrow(
      "That email and password don't match.",
    );
  });

  it("rejects with a NetworkError after 20 seconds without a response", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    const pendingSignIn = signIn(auth, credentials);
    jest.advanceTimersByTime(20_000);
    await expect(pendingSignIn).rejects.toThrow(NetworkError);
  });
});

describe("reauthenticate", () => {
  it("rejects a wrong password", async () => {
    await expect(reauthenticate(auth, "wrong password")).rejects.toMatchObject({
      field: "password",
    });
  });
});
