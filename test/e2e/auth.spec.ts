import { getAccountPath } from "@domain/common/paths";

import { MAILBOX_COLLECTION } from "../../dev/functions/adapters";
import {
  allowConsoleError,
  expect,
  getButton,
  getField,
  getText,
  setOffline,
  signIn,
  test,
} from "../support/browser";
import { createAuthUser, createMember, generateCredentials } from "../support/members";

async function submitProfileStep(page, homeAddress) {
  await getField(page, "Name").fill("Ana Ruiz");
  await getField(page, "Home address").fill(homeAddress);
  await getButton(page, "Continue").click();
}

async function submitAccountStep(page, { email, password }) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Create account").click();
}

/** Creates the Auth user, and fails the request that creates the profile. */
async function interruptSignUp(page, homeAddress) {
  await submitProfileStep(page, homeAddress);
  await expect(getText(page, "Almost there")).toBeVisible();
  allowConsoleError(page, /net::ERR_FAILED/);
  await page.route("**/api", (route) => route.abort());
  await submitAccountStep(page, generateCredentials());
  await expect(getText(page, "No connection")).toBeVisible();
  await page.unroute("**/api");
}

async function readAccount(server, email) {
  const { uid } = await server.auth.getUserByEmail(email);
  return (await server.db.doc(getAccountPath(uid)).get()).data();
}

async function waitForResetCode(server, email) {
  const mailbox = server.db.collection(MAILBOX_COLLECTION).where("to", "==", email);
  await expect.poll(async () => (await mailbox.get()).size).toBe(1);
  return (await mailbox.get()).docs[0].get("text").match(/\d{6}/)[0];
}

test("check 10: a password reset with the emailed code allows a sign-in", async ({
  server,
  openApp,
}) => {
  const { email } = await createMember(server);
  const page = await openApp(null, { path: "/sign-in" });

  await getButton(page, "Forgot password?").click();
  await getField(page, "Email").fill(email);
  await getButton(page, "Send code").click();
  await getField(page, "Code").fill(await waitForResetCode(server, email));
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Change password").click();

  await expect(getField(page, "Email")).toHaveValue(email);
  await signIn(page, { email, password: "a new password" });
});

test("a failed password reset keeps the typed values", async ({ openApp }) => {
  const page = await openApp(null, { path: "/sign-in" });
  await getButton(page, "Forgot password?").click();
  await getField(page, "Email").fill(generateCredentials().email);
  await getButton(page, "Send code").click();
  await getField(page, "Code").fill("123456");
  await getField(page, "New password").fill("a new password");

  await setOffline(page, true);
  await getButton(page, "Change password").click();

  await expect(getText(page, "Check your signal and try again")).toBeVisible();
  await expect(getField(page, "Code")).toHaveValue("123456");
  await expect(getField(page, "New password")).toHaveValue("a new password");
});

test("a visitor signs up from Welcome with a home pin", async ({ server, openApp }) => {
  const { homeAddress, center, city, state, zip } = server.neighborhood;
  const credentials = generateCredentials();
  const geolocation = { latitude: center.lat + 0.01, longitude: center.lng };
  const page = await openApp(null, { geolocation, permissions: ["geolocation"] });

  await getButton(page, "Next").click();
  await expect(page.getByLabel("Slide 2 of 3")).toBeVisible();
  await getButton(page, "Next").click();
  await getButton(page, "Get started").click();
  await submitProfileStep(page, homeAddress);
  await expect(getText(page, `${city}, ${state} ${zip}`)).toBeVisible();
  await getButton(page, "Pin my home").click();
  await getButton(page, "Use my location").click();
  await expect(getText(page, "Only you see your home pin")).toBeVisible();
  await submitAccountStep(page, credentials);

  await expect(getButton(page, "Quick actions")).toBeVisible();
  expect((await readAccount(server, credentials.email)).homeLat).toBe(geolocation.latitude);
});

test("going back a sign-up step keeps the values of both steps", async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, "Skip").click();
  await submitProfileStep(page, "97202");
  await getField(page, "Email").fill("ana@example.com");

  await getButton(page, "Back").click();
  await expect(getField(page, "Name")).toHaveValue("Ana Ruiz");
  await getButton(page, "Continue").click();
  await expect(getField(page, "Email")).toHaveValue("ana@example.com");
});

test("an invite link fills in the code, and sign-up redeems it", async ({ server, openApp }) => {
  const inviter = await createMember(server);
  const { inviteCode } = await readAccount(server, inviter.email);
  const page = await openApp(null, { path: `/invite/${inviteCode}` });

  await expect(getField(page, "Invite code (optional)")).toHaveValue(inviteCode);
  await submitProfileStep(page, server.neighborhood.homeAddress);
  await submitAccountStep(page, generateCredentials());

  await expect(getText(page, `We told ${inviter.displayName} that you joined`)).toBeVisible();
});

test("an interrupted sign-up resumes after a restart", async ({ server, openApp }) => {
  const page = await openApp(null, { path: "/invite" });
  await interruptSignUp(page, server.neighborhood.homeAddress);

  await page.goto("/");
  await expect(getField(page, "Name")).toHaveValue("Ana Ruiz");
  await getButton(page, "Continue").click();
  await getButton(page, "Create account").click();

  await expect(getButton(page, "Quick actions")).toBeVisible();
});

test("signing out of an interrupted sign-up returns to Welcome", async ({ openApp }) => {
  const page = await openApp(null, { path: "/invite" });
  await interruptSignUp(page, "97202");

  await getButton(page, "Sign out").click();

  await expect(getText(page, "Borrow, don't buy")).toBeVisible();
});

test("a visit to sign-up keeps the email typed on Sign in", async ({ openApp }) => {
  const page = await openApp(null, { path: "/sign-in" });
  await getField(page, "Email").fill("ana@example.com");

  await getButton(page, "Create an account").click();
  await getButton(page, "Sign in").click();

  await expect(getField(page, "Email")).toHaveValue("ana@example.com");
});

test("signing in without a profile resumes the sign-up", async ({ server, openApp }) => {
  const { email, password } = await createAuthUser(server);
  const page = await openApp(null, { path: "/invite" });

  await getButton(page, "Sign in").click();
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();

  await expect(getText(page, "Finish signing up")).toBeVisible();
});

test("a wrong password shows an inline error", async ({ server, openApp }) => {
  const { email } = await createMember(server);
  const page = await openApp(null, { path: "/sign-in" });

  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill("wrong password");
  await getButton(page, "Sign in").click();

  await expect(getText(page, "That email and password don't match.")).toBeVisible();
});
