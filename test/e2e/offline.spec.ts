import { startOfSecond } from "date-fns/startOfSecond";

import { expect, getButton, getField, getText, setOffline, signIn, test } from "../support/browser";
import { writeMessage } from "../support/chat";
import { createLoan } from "../support/loans";
import { createMember } from "../support/members";
import { openLoan, takePhoto } from "./loans/helpers";

const MESSAGE_TEXT = "The gate code is 1234";

/** Opens a loan's chat as its borrower. */
async function openChat(server, openApp) {
  const loan = await createLoan(server);
  await writeMessage(
    server,
    { collection: "loans", conversationId: loan.id },
    loan.lender,
    MESSAGE_TEXT,
  );
  const chatPath = `/chat/loans/${loan.id}`;
  const page = await openApp(loan.borrower, { path: chatPath });
  await expect(getText(page, MESSAGE_TEXT)).toBeVisible();
  return { page, loan, chatPath };
}

/** The keys of the values and the URLs of the files that the browser holds for `member`. */
async function listStoredNames(page, member) {
  const names = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return [...Object.keys(localStorage), ...requests.flat().map(({ url }) => url)];
  });
  return names.filter((name) => name.includes(member.uid));
}

test("a tool and a chat stay readable through repeated offline starts", async ({
  server,
  openApp,
}) => {
  const { page, loan, chatPath } = await openChat(server, openApp);
  const toolPath = `/tools/${loan.tool.id}`;
  await page.goto(toolPath);
  await expect(getText(page, loan.tool.description)).toBeVisible();
  await setOffline(page, true);

  for (const path of [chatPath, toolPath, chatPath, toolPath]) {
    await page.goto(path);
    await expect(getText(page, "Offline · showing what's saved")).toBeVisible();
    await expect(
      getText(page, path === chatPath ? MESSAGE_TEXT : loan.tool.description),
    ).toBeVisible();
  }
});

test("the app starts and reloads its data when every stored value is damaged", async ({
  server,
  openApp,
}) => {
  const { page } = await openChat(server, openApp);
  await setOffline(page, true);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith("overfence/")) localStorage.setItem(key, '{"savedAt":1,"da');
    }
  });

  await page.reload();
  await expect(getText(page, "You're offline")).toBeVisible();
  await setOffline(page, false);

  await expect(getText(page, MESSAGE_TEXT)).toBeVisible();
});

test("an action that needs the network says so and keeps what was typed", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createMember(server), { path: "/settings" });
  await setOffline(page, true);
  await expect(getText(page, "Offline · showing what's saved")).toBeVisible();

  await page.getByRole("button", { name: /^Name/ }).click();
  await getField(page, "Name").fill("José Ruiz");
  await getButton(page, "Save").click();

  await expect(getText(page, "No connection. Check your signal and try again.")).toBeVisible();
  await expect(getField(page, "Name")).toHaveValue("José Ruiz");
});

test("signing out deletes the cache, an unsent handoff and its photo", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "approved" });
  const page = await openLoan(openApp, loan, loan.lender);
  await getButton(page, "Record pickup").click();
  await takePhoto(page);
  await setOffline(page, true);
  await getButton(page, "Confirm pickup").click();
  await expect(getText(page, "waiting for connection", { exact: true })).toBeVisible();
  await page.goto("/settings");
  expect(await listStoredNames(page, loan.lender)).toContainEqual(expect.stringMatching(/^http/));

  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out anyway").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(await listStoredNames(page, loan.lender)).toEqual([]);
});

test("a password reset on another phone signs out, and keeps a draft", async ({
  server,
  openApp,
}) => {
  const { page, loan, chatPath } = await openChat(server, openApp);
  await getField(page, "Message").fill("On my way");
  // Sign-in times are in whole seconds, so the reset has to fall in a later one.
  await page.waitForTimeout(1000);

  const signInsValidFrom = startOfSecond(new Date());
  await server.db.doc(`users/${loan.borrower.uid}`).update({ signInsValidFrom });
  await getButton(page, "Sign in").click();
  await signIn(page, loan.borrower);
  await page.goto(chatPath);

  await expect(getField(page, "Message")).toHaveValue("On my way");
});
