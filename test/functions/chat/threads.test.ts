import { range } from "es-toolkit";

import { getConversationPath, getMessagesPath } from "@domain/chat/conversation";
import { RATE_LIMITS } from "@domain/limits";
import { removeChatMemberData, syncChatMemberCopies } from "@functions/chat/memberLifecycle";
import { openSosThread } from "@functions/chat/threads";
import { runTransaction } from "@functions/core/transaction";

import { createDirectThread, sendMessage } from "../../support/chat";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";

const server = createTestServer();
let ana, ben;

beforeEach(async () => {
  ana = await createMember(server, { displayName: "Ana" });
  ben = await createMember(server, { displayName: "Ben" });
});
afterAll(() => server.close());

const readThread = (ref) => server.readDocument(getConversationPath(ref));
const updateMember = (member, fields) => server.db.doc(`users/${member.uid}`).update(fields);

describe("openDirectThread", () => {
  it("creates an empty thread with both names", async () => {
    expect(await readThread(await createDirectThread(server, ana, ben))).toMatchObject({
      participantNames: { [ana.uid]: "Ana", [ben.uid]: "Ben" },
      lastMessage: null,
      unreadBy: [],
    });
  });

  it("returns the pair's existing thread, unchanged, to the other member", async () => {
    const ref = await createDirectThread(server, ana, ben);
    await sendMessage(server, ref, ana, "Hello");

    expect(await createDirectThread(server, ben, ana)).toEqual(ref);
    expect((await readThread(ref)).lastMessage.text).toBe("Hello");
  });

  it("rejects the caller's own id", async () => {
    await expect(createDirectThread(server, ana, ana)).rejects.toThrow(
      "You can't message yourself.",
    );
  });

  it("rejects both members after either has blocked the other", async () => {
    await server.db.doc(`users/${ana.uid}/private/account`).update({ blockedIds: [ben.uid] });

    await expect(createDirectThread(server, ana, ben)).rejects.toThrow("isn't available");
    await expect(createDirectThread(server, ben, ana)).rejects.toThrow("isn't available");
  });

  it("rejects a former member", async () => {
    await updateMember(ben, { status: "deleted" });

    await expect(createDirectThread(server, ana, ben)).rejects.toThrow("isn't available");
  });

  it("rate-limits first contacts but not existing threads", async () => {
    const ref = await createDirectThread(server, ana, ben);
    const [extraMember, ...otherMembers] = await Promise.all(
      range(RATE_LIMITS.firstContact.maxCount).map(() => createMember(server)),
    );
    for (const other of otherMembers) await createDirectThread(server, ana, other);

    await expect(createDirectThread(server, ana, extraMember)).rejects.toMatchObject({
      code: "resource-exhausted",
    });
    expect(await createDirectThread(server, ana, ben)).toEqual(ref);
  });
});

describe("openSosThread", () => {
  async function createSos() {
    const { id } = await server.db.collection("sosRequests").add({ replyCount: 0 });
    return { id, authorId: ana.uid, title: "Need a ladder" };
  }

  async function createSosThread(sos, helper) {
    const member = await server.readDocument(`users/${helper.uid}`);
    const { threadId } = await runTransaction(server, (context) =>
      openSosThread({ ...context, member }, sos),
    );
    return { collection: "threads", conversationId: threadId };
  }

  it("gives each helper a separate thread with the author", async () => {
    const sos = await createSos();
    const cal = await createMember(server);

    expect((await readThread(await createSosThread(sos, ben))).participantIds).toEqual([
      ben.uid,
      ana.uid,
    ]);
    expect((await readThread(await createSosThread(sos, cal))).participantIds).toEqual([
      cal.uid,
      ana.uid,
    ]);
  });

  it("counts one reply, at the thread's first message", async () => {
    const sos = await createSos();
    const ref = await createSosThread(sos, ben);
    expect((await server.readDocument(`sosRequests/${sos.id}`)).replyCount).toBe(0);

    await sendMessage(server, ref, ben, "I have one");
    await sendMessage(server, ref, ben, "It's 8 feet");
    await sendMessage(server, ref, ana, "Thanks");

    expect((await server.readDocument(`sosRequests/${sos.id}`)).replyCount).toBe(1);
  });
});

describe("member lifecycle", () => {
  let ref;

  beforeEach(async () => {
    ref = await createDirectThread(server, ana, ben);
    await sendMessage(server, ref, ana, "Hello");
  });

  it("copies a new name into the member's threads", async () => {
    await updateMember(ana, { displayName: "Ana Lopez" });

    await syncChatMemberCopies(server, ana.uid);

    expect((await readThread(ref)).participantNames).toEqual({
      [ana.uid]: "Ana Lopez",
      [ben.uid]: "Ben",
    });
  });

  it("keeps the history of the participant who remains", async () => {
    await updateMember(ana, { status: "deleted" });

    await removeChatMemberData(server, ana.uid);

    expect(await server.readCollection(getMessagesPath(ref))).toMatchObject([{ text: "Hello" }]);
  });

  it("deletes a thread and its messages once both participants have left", async () => {
    await updateMember(ana, { status: "deleted" });
    await updateMember(ben, { status: "deleted" });

    await removeChatMemberData(server, ben.uid);

    expect(await readThread(ref)).toBeNull();
    expect(await server.readCollection(getMessagesPath(ref))).toEqual([]);
  });
});
