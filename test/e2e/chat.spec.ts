import { subMinutes } from "date-fns/subMinutes";
import { range } from "es-toolkit";

import { createChatLink, getMessagesPath } from "@domain/chat/conversation";
import { getAccountPath, getMemberPath } from "@domain/common/paths";

import { expect, getButton, getField, getText, setOffline, test } from "../support/browser";
import { createDirectThread, writeMessage } from "../support/chat";
import { createLoan } from "../support/loans";
import { createMember } from "../support/members";

async function createPair(server) {
  const [ana, ben] = await Promise.all(
    ["Ana", "Ben"].map((displayName) => createMember(server, { displayName })),
  );
  return { ana, ben };
}

async function createDirectChat(server) {
  const { ana, ben } = await createPair(server);
  const ref = await createDirectThread(server, ana, ben);
  return { ana, ben, ref, path: createChatLink(ref) };
}

async function createLoanChat(server) {
  const { ana, ben } = await createPair(server);
  const loan = await createLoan(server, { state: "approved", borrower: ana, lender: ben });
  const ref = { collection: "loans", conversationId: loan.id };
  return { ana, ben, loan, ref, path: createChatLink(ref) };
}

/** A chat of more than one page, from "Note 0." to "Note 44.". */
async function createLongChat(server) {
  const { ana, ben, ref, path } = await createDirectChat(server);
  const batch = server.db.batch();
  for (const index of range(45)) {
    batch.create(server.db.collection(getMessagesPath(ref)).doc(), {
      senderId: ben.uid,
      text: `Note ${index}.`,
      sentAt: subMinutes(new Date(), 10 * (45 - index)),
      readBy: [ben.uid, ana.uid],
    });
  }
  await batch.commit();
  return { ana, path };
}

async function submitMessage(page, text) {
  await getField(page, "Message").fill(text);
  await getButton(page, "Send").click();
}

async function readMessageTexts(server, ref) {
  const { docs } = await server.db.collection(getMessagesPath(ref)).orderBy("sentAt").get();
  return docs.map((snapshot) => snapshot.get("text"));
}

function setBlockedIds(server, member, blockedIds) {
  return server.db.doc(getAccountPath(member.uid)).update({ blockedIds });
}

test("check 11: a message sent offline waits, then is delivered", async ({ server, openApp }) => {
  const { ana, ben, ref, path } = await createLoanChat(server);
  const [anaPage, benPage] = await Promise.all([openApp(ana, { path }), openApp(ben, { path })]);
  await expect(getText(anaPage, "Ben approved the request")).toBeVisible();
  await setOffline(anaPage, true);

  await submitMessage(anaPage, "I'm at the side gate");
  await expect(getText(anaPage, "waiting for connection")).toBeVisible();
  await expect(getField(anaPage, "Message")).toHaveValue("");
  await setOffline(anaPage, false);

  await expect(getText(benPage, "I'm at the side gate")).toBeVisible();
  await expect(getText(anaPage, "Read", { exact: true })).toBeVisible();
  await expect(getText(anaPage, "I'm at the side gate")).toHaveCount(1);
  expect(await readMessageTexts(server, ref)).toEqual(["I'm at the side gate"]);
});

test("offline messages survive a restart and arrive once, in order", async ({
  server,
  openApp,
}) => {
  const { ana, ben, ref, path } = await createDirectChat(server);
  await writeMessage(server, ref, ben, "Come any time");
  const page = await openApp(ana, { path });
  await expect(getText(page, "Come any time")).toBeVisible();
  await setOffline(page, true);
  await submitMessage(page, "Leaving now");
  await submitMessage(page, "Almost there");

  await page.reload();
  await expect(getText(page, /Come any time|Leaving now|Almost there/)).toHaveCount(3);
  await expect(getText(page, "waiting for connection")).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => readMessageTexts(server, ref))
    .toEqual(["Come any time", "Leaving now", "Almost there"]);
});

test("a message stays on screen exactly once from sending to read", async ({ server, openApp }) => {
  const { ana, ben, path } = await createDirectChat(server);
  const page = await openApp(ana, { path });
  const bubbleCounts = await page.evaluateHandle(() => {
    const counts = [0];
    new MutationObserver(() => {
      const count = document.querySelectorAll('[aria-label="You: Hello"]').length;
      if (count !== counts.at(-1)) counts.push(count);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return counts;
  });

  await submitMessage(page, "Hello");
  await expect(getText(page, "Sent", { exact: true })).toBeVisible();
  await openApp(ben, { path });
  await expect(getText(page, "Read", { exact: true })).toBeVisible();

  expect(await bubbleCounts.jsonValue()).toEqual([0, 1]);
});

test("Messages lists chats with unread counts until they are read", async ({ server, openApp }) => {
  const { ana, ben, loan, ref } = await createLoanChat(server);
  await createDirectThread(server, await createMember(server, { displayName: "Cal" }), ana);
  await writeMessage(server, ref, ben, "It's charged");
  await writeMessage(server, ref, ben, "See you at five");
  await writeMessage(server, await createDirectThread(server, ben, ana), ben, "Nice roses");
  const page = await openApp(ana);

  await getButton(page, "Messages, 3 unread").click();
  await expect(page.getByRole("button", { name: /^(Ben|Cal) / })).toHaveText([
    /Nice roses/,
    /See you at five/,
  ]);
  await page
    .getByRole("button", { name: new RegExp(`^Ben .*${loan.tool.name}.* 2 unread$`) })
    .click();
  await expect(getText(page, "It's charged")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Messages, 1 unread")).toBeVisible();
});

test("scrolling to the top loads earlier messages", async ({ server, openApp }) => {
  const { ana, path } = await createLongChat(server);
  const page = await openApp(ana, { path });
  await expect(getText(page, "Note 44.")).toBeInViewport();

  await page.getByRole("log").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, "Note 0.")).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("sending while scrolled up scrolls to the new message", async ({ server, openApp }) => {
  const { ana, path } = await createLongChat(server);
  const page = await openApp(ana, { path });
  await getText(page, "Note 44.").hover();
  await page.mouse.wheel(0, -1500);
  await expect(getText(page, "Note 44.")).not.toBeInViewport();

  await submitMessage(page, "Got it");

  await expect(getText(page, "Sent", { exact: true })).toBeInViewport();
});

test("a draft survives a restart", async ({ server, openApp }) => {
  const { ana, path } = await createDirectChat(server);
  const page = await openApp(ana, { path });
  await getField(page, "Message").fill("Could I borrow");

  await page.reload();

  await expect(getField(page, "Message")).toHaveValue("Could I borrow");
});

test("a rejected message can be edited, discarded or retried", async ({ server, openApp }) => {
  const { ana, ben, ref, path } = await createDirectChat(server);
  await setBlockedIds(server, ben, [ana.uid]);
  const page = await openApp(ana, { path });

  await submitMessage(page, "First try");
  await getButton(page, "Edit").click();
  await expect(getField(page, "Message")).toHaveValue("First try");

  await submitMessage(page, "Second try");
  await getButton(page, "Discard").click();
  await expect(getText(page, "Second try")).toHaveCount(0);

  await submitMessage(page, "Third try");
  await expect(getText(page, "This neighbor can't receive your messages.")).toBeVisible();
  await setBlockedIds(server, ben, []);
  await getButton(page, "Retry").click();
  await expect.poll(() => readMessageTexts(server, ref)).toEqual(["Third try"]);
});

test("a chat with a blocked or former member is read-only", async ({ server, openApp }) => {
  const { ana, ben, ref, path } = await createDirectChat(server);
  await writeMessage(server, ref, ben, "Old news");
  await setBlockedIds(server, ana, [ben.uid]);
  const page = await openApp(ana, { path });
  await expect(getText(page, "You blocked this neighbor.")).toBeVisible();
  await expect(getField(page, "Message")).toHaveCount(0);

  await setBlockedIds(server, ana, []);
  await server.db.doc(getMemberPath(ben.uid)).update({ status: "deleted" });

  await expect(getText(page, "no longer on Overfence")).toBeVisible();
  await expect(getText(page, "Old news")).toBeVisible();
  await expect(getField(page, "Message")).toHaveCount(0);
});

test("a chat that was only seen in the list takes messages offline", async ({
  server,
  openApp,
}) => {
  const { ana, ben, ref } = await createDirectChat(server);
  await writeMessage(server, ref, ben, "Come any time");
  const page = await openApp(ana, { path: "/messages" });
  const row = page.getByRole("button", { name: /^Ben .* 1 unread$/ });
  await expect(row).toBeVisible();
  await setOffline(page, true);

  await row.click();
  await submitMessage(page, "On my way");

  await expect(getText(page, "waiting for connection")).toBeVisible();
});

test("Message on a profile opens the direct thread", async ({ server, openApp }) => {
  const { ana, ben } = await createPair(server);
  const page = await openApp(ana, { path: `/members/${ben.uid}` });

  await getButton(page, "Message").click();

  await expect(getText(page, "Only you and Ben can see this chat.")).toBeVisible();
});

test("switching between a chat and its request stacks no second chat", async ({
  server,
  openApp,
}) => {
  const { ana, loan, path } = await createLoanChat(server);
  const page = await openApp(ana, { path });
  await page.getByRole("button", { name: new RegExp(`${loan.tool.name}.*Approved`) }).click();
  await getButton(page, "Chat").click();

  await getButton(page, "Back").click();

  await expect(getButton(page, "Search tools")).toBeVisible();
});

test("Unsent items leads to the chat of a rejected message", async ({ server, openApp }) => {
  const { ana, ben, path } = await createDirectChat(server);
  await setBlockedIds(server, ben, [ana.uid]);
  const page = await openApp(ana, { path });
  await submitMessage(page, "Hello");
  await getButton(page, "Back").click();
  await getButton(page, "1 item couldn't be sent").click();

  await getButton(page, "Edit").click();

  await expect(page).toHaveURL(path);
});
