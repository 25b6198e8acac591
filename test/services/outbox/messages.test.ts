import { range } from "es-toolkit";

import { getConversationPath } from "@domain/chat/conversation";
import { LIMITS } from "@domain/limits";

import { createDirectThread } from "../../support/chat";
import { getEmulatorServer } from "../../support/emulatorServer";
import { createMember } from "../../support/members";
import { createPhone, waitUntil } from "../../support/phone";

const server = getEmulatorServer();

let sender, recipient, path, phone;

beforeEach(async () => {
  sender = await createMember(server);
  recipient = await createMember(server);
  path = getConversationPath(await createDirectThread(server, sender, recipient));
  phone = await createPhone(sender);
});
afterEach(() => phone.close());

async function readDeliveredTexts(conversationPath = path) {
  await phone.waitForOutbox();
  const { docs } = await server.db
    .collection(`${conversationPath}/messages`)
    .orderBy("sentAt")
    .get();
  return docs.map((snapshot) => snapshot.get("text"));
}

/** Resolves to an item that was rejected during a block, which has since been lifted. */
async function createRejectedItem(text) {
  await server.runCommand(recipient, "blockMember", { memberId: sender.uid });
  await phone.outbox.enqueueMessage(path, text);
  await phone.waitForOutbox();
  await server.runCommand(recipient, "unblockMember", { memberId: sender.uid });
  return phone.outbox.store.items[0];
}

test("a message is stored before it is shown", async () => {
  const storedCounts = [];
  await phone.setOffline(true);
  phone.outbox.store.state.subscribe(() => storedCounts.push(phone.values.size));

  await phone.outbox.enqueueMessage(path, "Hello");

  expect(storedCounts).toEqual([1]);
});

test("a message that cannot be stored is refused, and neither shown nor sent", async () => {
  jest.spyOn(phone.keyValueStore, "setItem").mockRejectedValueOnce(new Error("Disk full"));

  await expect(phone.outbox.enqueueMessage(path, "First")).rejects.toThrow("Disk full");
  await phone.outbox.enqueueMessage(path, "Second");

  expect(await readDeliveredTexts()).toEqual(["Second"]);
});

test("messages queued before and after a restart arrive in order", async () => {
  const texts = range(12).map(String);
  await phone.setOffline(true);
  await Promise.all(texts.map((text) => phone.outbox.enqueueMessage(path, text)));
  await phone.restart();
  await phone.outbox.enqueueMessage(path, "Last");

  await phone.setOffline(false);

  expect(await readDeliveredTexts()).toEqual([...texts, "Last"]);
});

test.each(["dropRequest", "dropReply"])(
  "a message arrives once and first after %s",
  async (fault) => {
    const injection = phone.injectFaultOnce(/First/, fault);

    await phone.outbox.enqueueMessage(path, "First");
    await phone.outbox.enqueueMessage(path, "Second");
    await injection;

    expect(await readDeliveredTexts()).toEqual(["First", "Second"]);
    expect(phone.outbox.store.items).toEqual([]);
  },
);

test("a restart between delivery and removal from storage does not double a message", async () => {
  const removeItem = jest.spyOn(phone.keyValueStore, "removeItem");
  removeItem.mockReturnValueOnce(new Promise(() => {}));
  await phone.outbox.enqueueMessage(path, "Hello");
  await waitUntil(() => removeItem.mock.calls.length > 0);

  await phone.restart();

  expect(await readDeliveredTexts()).toEqual(["Hello"]);
  expect(phone.values.size).toBe(0);
});

test("a rejected message keeps its text and reason across a restart", async () => {
  await createRejectedItem("Hello");
  await phone.restart();
  expect(phone.outbox.store.items).toMatchObject([
    { text: "Hello", rejection: "This neighbor can't receive your messages." },
  ]);
});

test("a message past the unread limit is rejected with that reason", async () => {
  await server.db
    .doc(path)
    .update({ [`unreadCounts.${recipient.uid}`]: LIMITS.unreadMessageMaxCount });

  await phone.outbox.enqueueMessage(path, "Hello");
  await phone.waitForOutbox();

  expect(phone.outbox.store.items[0].rejection).toContain("hasn't read your last 200 messages");
});

test("a rejected message does not block the next one", async () => {
  await createRejectedItem("First");
  await phone.outbox.enqueueMessage(path, "Second");
  expect(await readDeliveredTexts()).toEqual(["Second"]);
});

test("a rejected message is sent on retry", async () => {
  const { id } = await createRejectedItem("Hello");
  await phone.outbox.retryItem(id);
  expect(await readDeliveredTexts()).toEqual(["Hello"]);
});

test("a discarded message is not sent after a restart", async () => {
  await phone.setOffline(true);
  await phone.outbox.enqueueMessage(path, "Hello");
  await phone.outbox.discardItem(phone.outbox.store.items[0].id);

  await phone.setOffline(false);
  await phone.restart();

  expect(await readDeliveredTexts()).toEqual([]);
});

test("a full outbox refuses another message", async () => {
  await phone.setOffline(true);
  await Promise.all(
    range(LIMITS.outboxMaxItemCount).map(() => phone.outbox.enqueueMessage(path, "Hello")),
  );

  await expect(phone.outbox.enqueueMessage(path, "Hello")).rejects.toThrow("Reconnect first.");
});
