import { subMinutes } from "date-fns/subMinutes";
import { range } from "es-toolkit";

import { createChatLink, getMessagesPath } from "@domain/chat/conversation";
import { createLink } from "@domain/common/links";

import { PUSH_OUTBOX_COLLECTION } from "../../dev/functions/adapters";
import { expect, getButton, getField, getText, setOffline, signIn, test } from "../support/browser";
import { createDirectThread, writeMessage } from "../support/chat";
import { createLoan } from "../support/loans";
import { createMember } from "../support/members";
import { readPushTokens, writeNotice } from "../support/notices";

function getBanner(page) {
  return page.getByRole("status").getByRole("button");
}

async function enablePush(server, page, member) {
  await page.goto("/notifications");
  await getButton(page, "Notify me").click();
  await expect.poll(() => readPushTokens(server, member)).toHaveLength(1);
}

async function readPushes(server, member) {
  const outbox = server.db.collection(PUSH_OUTBOX_COLLECTION);
  const { docs } = await outbox.where("data.recipientId", "==", member.uid).get();
  return docs.map((snapshot) => snapshot.data());
}

function tapPush(page, data) {
  return page.evaluate((detail) => dispatchEvent(new CustomEvent("push-tap", { detail })), data);
}

test("only a new notice shows a banner, which opens its screen", async ({ server, openApp }) => {
  const [ana, ben] = await Promise.all([createMember(server), createMember(server)]);
  const link = createLink("member", ben.uid);
  await writeNotice(server, ana);
  const page = await openApp(ana);
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();
  expect(await getBanner(page).count()).toBe(0);

  await writeNotice(server, ana, { title: "Ben joined", link });
  await getBanner(page).filter({ hasText: "Ben joined" }).click();

  await expect(page).toHaveURL(link);
});

test("opening a loan marks its notices as read", async ({ server, openApp }) => {
  const lender = await createMember(server);
  const loan = await createLoan(server, { state: "requested", lender });
  const page = await openApp(lender, { path: "/requests" });
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();

  await page.getByRole("button", { name: loan.tool.name }).click();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("a new message shows a banner unless its chat is open", async ({ server, openApp }) => {
  const [ana, ben] = await Promise.all([createMember(server), createMember(server)]);
  const ref = await createDirectThread(server, ben, ana);
  await writeMessage(server, ref, ben, "Hello");
  const page = await openApp(ana);
  await expect(getButton(page, "Messages, 1 unread")).toBeVisible();

  await writeMessage(server, ref, ben, "Are you home?");
  await getBanner(page).filter({ hasText: "Are you home?" }).click();
  await expect(page).toHaveURL(createChatLink(ref));
  const { messageId } = await writeMessage(server, ref, ben, "I'm outside");

  const message = server.db.doc(`${getMessagesPath(ref)}/${messageId}`);
  await expect.poll(async () => (await message.get()).get("readBy")).toEqual([ben.uid, ana.uid]);
  expect(await getBanner(page).count()).toBe(0);
});

test("Mark all read covers notices beyond the first page", async ({ server, openApp }) => {
  const ana = await createMember(server);
  await Promise.all(
    range(22).map((index) =>
      writeNotice(server, ana, {
        title: `Notice ${index}.`,
        createdAt: subMinutes(new Date(), index),
      }),
    ),
  );
  const page = await openApp(ana, { path: "/notifications" });
  await expect(page.getByRole("button", { name: "Unread: Notice 0." })).toBeVisible();

  await getButton(page, "Mark all read").click();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getText(page, "Notice 21.")).toBeInViewport({ timeout: 300 });
  }).toPass();

  await expect(page.getByRole("button", { name: "Unread:" })).toHaveCount(0);
});

test("a push tapped while the app is closed opens its screen once", async ({ server, openApp }) => {
  const [ana, ben] = await Promise.all([createMember(server), createMember(server)]);
  const page = await openApp(ana);
  await enablePush(server, page, ana);
  await page.goto("about:blank");
  await writeMessage(server, await createDirectThread(server, ben, ana), ben, "Are you home?");
  await expect.poll(() => readPushes(server, ana)).toHaveLength(1);
  const [{ data }] = await readPushes(server, ana);

  await page.goto(`/?pushTap=${encodeURIComponent(JSON.stringify(data))}`);
  await expect(page.getByRole("log").getByText("Are you home?")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Messages")).toBeVisible();
});

test("a tapped push opens only for its recipient", async ({ server, openApp }) => {
  const [ana, ben] = await Promise.all([createMember(server), createMember(server)]);
  const link = createLink("member", ben.uid);
  const { noticeId } = await writeNotice(server, ana, { link });
  const page = await openApp(ana);
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();

  await tapPush(page, { link: "/messages", noticeId: "other", recipientId: ben.uid });
  await tapPush(page, { link, noticeId, recipientId: ana.uid });
  await expect(page).toHaveURL(link);
  await getButton(page, "Back").click();

  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("signing out unregisters the push token", async ({ server, openApp }) => {
  const ana = await createMember(server);
  const page = await openApp(ana, { path: "/settings" });
  await getButton(page, "Turn on notifications").click();
  await expect.poll(() => readPushTokens(server, ana)).toHaveLength(1);

  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect.poll(() => readPushTokens(server, ana)).toEqual([]);
});

test("after an offline sign-out, the next member inherits no token, chat or queue", async ({
  server,
  openApp,
}) => {
  const [ana, ben, lee] = await Promise.all(range(3).map(() => createMember(server)));
  const ref = await createDirectThread(server, lee, ana);
  await writeMessage(server, ref, lee, "The gate code is 1234");
  const page = await openApp(ana);
  await enablePush(server, page, ana);
  await page.goto(createChatLink(ref));
  await getField(page, "Message").fill("Thanks");
  await setOffline(page, true);
  await getButton(page, "Send").click();
  await page.goto("/settings");
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out anyway").click();
  await getButton(page, "Sign in").click();

  await setOffline(page, false);
  await page.reload();
  await signIn(page, ben);
  await getButton(page, "Messages").click();

  await expect(getText(page, "No messages yet")).toBeVisible();
  await expect.poll(() => readPushTokens(server, ben)).toHaveLength(1);
  expect(await readPushTokens(server, ana)).not.toEqual(await readPushTokens(server, ben));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("gate code");
  expect((await server.db.collection(getMessagesPath(ref)).get()).size).toBe(1);
});
