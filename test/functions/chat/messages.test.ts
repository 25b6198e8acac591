import { range } from "es-toolkit";

import { getConversationPath, getMessagesPath } from "@domain/chat/conversation";
import { deliverMessage } from "@functions/chat/deliverMessage";
import { MARK_READ_BATCH_SIZE } from "@functions/chat/markConversationRead";

import { createDirectThread, sendMessage, writeMessage } from "../../support/chat";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";

const pushSender = { send: jest.fn() };
const server = createTestServer({ adapters: { pushSender } });
let ana, ben, ref;

beforeEach(async () => {
  pushSender.send.mockReset().mockResolvedValue("sent");
  ana = await createMember(server, { displayName: "Ana" });
  ben = await createMember(server, { displayName: "Ben" });
  ref = await createDirectThread(server, ana, ben);
  await server.runCommand(ben, "registerPushToken", { platform: "ios", token: ben.uid });
});
afterAll(() => server.close());

const readThread = () => server.readDocument(getConversationPath(ref));
const readMessages = () => server.readCollection(getMessagesPath(ref));
const markRead = (member) => server.runCommand(member, "markConversationRead", ref);

describe("deliverMessage", () => {
  it("counts a message as unread for the recipient only", async () => {
    await sendMessage(server, ref, ana, "Hello");

    expect(await readThread()).toMatchObject({
      unreadCounts: { [ana.uid]: 0, [ben.uid]: 1 },
      unreadBy: [ben.uid],
    });
    expect(await readMessages()).toMatchObject([{ readBy: [ana.uid] }]);
  });

  it("stores a short single-line preview", async () => {
    await sendMessage(server, ref, ana, `Side gate\n\n${"x".repeat(900)}`);

    expect((await readThread()).lastMessage.text).toBe(`Side gate ${"x".repeat(129)}…`);
  });

  it("pushes the message without adding a notice", async () => {
    await sendMessage(server, ref, ana, "Hello");

    expect(pushSender.send.mock.calls).toMatchObject([
      [
        {
          token: ben.uid,
          title: "Ana",
          body: "Hello",
          data: { link: `/chat/threads/${ref.conversationId}`, recipientId: ben.uid },
        },
      ],
    ]);
    expect(await server.readCollection(`users/${ben.uid}/notices`)).toEqual([]);
  });

  it("sends no push while messages are muted", async () => {
    await server.db
      .doc(`users/${ben.uid}/private/preferences`)
      .set({ mutedCategories: ["messages"] });

    await sendMessage(server, ref, ana, "Hello");

    expect(pushSender.send).not.toHaveBeenCalled();
  });

  it("counts and pushes once when the trigger repeats", async () => {
    const params = await writeMessage(server, ref, ana, "Hello");

    await Promise.all([deliverMessage(server, params), deliverMessage(server, params)]);
    await deliverMessage(server, params);

    expect((await readThread()).unreadCounts[ben.uid]).toBe(1);
    expect(pushSender.send).toHaveBeenCalledTimes(1);
  });

  it("keeps the latest preview when triggers arrive out of order", async () => {
    const earlierParams = await writeMessage(server, ref, ana, "First");
    server.advanceTime({ seconds: 1 });
    await sendMessage(server, ref, ana, "Second");

    await deliverMessage(server, earlierParams);

    expect(await readThread()).toMatchObject({
      lastMessage: { text: "Second" },
      unreadCounts: { [ben.uid]: 2 },
    });
  });
});

describe("markConversationRead", () => {
  it("marks the other participant's messages only", async () => {
    await sendMessage(server, ref, ana, "Question");
    await sendMessage(server, ref, ben, "Answer");

    await markRead(ben);

    expect(await readThread()).toMatchObject({
      unreadCounts: { [ana.uid]: 1, [ben.uid]: 0 },
      unreadBy: [ana.uid],
    });
    const readByText = Object.fromEntries(
      (await readMessages()).map(({ text, readBy }) => [text, readBy]),
    );
    expect(readByText).toEqual({ Question: [ana.uid, ben.uid], Answer: [ben.uid] });
  });

  it("leaves a message unread when its trigger has not run yet", async () => {
    const params = await writeMessage(server, ref, ana, "Hello");

    await markRead(ben);
    await deliverMessage(server, params);

    expect((await readThread()).unreadCounts[ben.uid]).toBe(1);
  });

  it("keeps the count equal to the unread messages while racing with triggers", async () => {
    await sendMessage(server, ref, ana, "Before");
    const triggers = await Promise.all(
      range(3).map(() => writeMessage(server, ref, ana, "Racing")),
    );

    await Promise.all([...triggers.map((params) => deliverMessage(server, params)), markRead(ben)]);

    const unreadMessages = (await readMessages()).filter(({ readBy }) => !readBy.includes(ben.uid));
    expect((await readThread()).unreadCounts[ben.uid]).toBe(unreadMessages.length);
  });

  it("marks at most one batch per call", async () => {
    const messageCount = MARK_READ_BATCH_SIZE + 5;
    const batch = server.db.batch();
    for (const index of range(messageCount)) {
      const message = { senderId: ana.uid, text: "Hi", sentAt: server.getNow(), readBy: [ana.uid] };
      batch.create(server.db.doc(`${getMessagesPath(ref)}/${index}`), message);
    }
    batch.update(server.db.doc(getConversationPath(ref)), {
      [`unreadCounts.${ben.uid}`]: messageCount,
    });
    await batch.commit();

    await markRead(ben);
    expect(await readThread()).toMatchObject({
      unreadCounts: { [ben.uid]: 5 },
      unreadBy: [ben.uid],
    });

    await markRead(ben);
    expect(await readThread()).toMatchObject({ unreadCounts: { [ben.uid]: 0 }, unreadBy: [] });
  });

  it("rejects a member who is not a participant", async () => {
    await expect(markRead(await createMember(server))).rejects.toMatchObject({ code: "not-found" });
  });
});
