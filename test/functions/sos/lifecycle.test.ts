import { range } from "es-toolkit";

import { getSosNoticePath, getSosPath } from "@domain/sos/sos";

import { sendMessage } from "../../support/chat";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createNeighbor, sendSos } from "../../support/sos";

let server, author, helper, sosId;

beforeEach(async () => {
  server = createTestServer();
  author = await createMember(server, { displayName: "Ana" });
  helper = await createNeighbor(server, author, 1);
  ({ sosId } = await sendSos(server, author, { hours: 4 }));
  await server.runJobs();
});
afterEach(() => server.close());

const readSos = () => server.readDocument(getSosPath(sosId));
const readNotice = () => server.readDocument(getSosNoticePath(sosId, helper.uid));
const replyToSos = (member) => server.runCommand(member, "replyToSos", { sosId });

describe("limits", () => {
  it("rejects a second request while the first is open", async () => {
    await expect(sendSos(server, author)).rejects.toThrow("You already have an open SOS.");
  });

  it("accepts one of several concurrent requests", async () => {
    const results = await Promise.allSettled(range(4).map(() => sendSos(server, helper)));
    const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
    expect(errorCodes).toEqual(Array(3).fill("failed-precondition"));
  });

  it("allows three requests in a rolling 24 hours", async () => {
    for (const hours of [4, 4]) {
      server.advanceTime({ hours });
      await sendSos(server, author);
    }
    server.advanceTime({ hours: 15 });
    await expect(sendSos(server, author)).rejects.toThrow("3 SOS requests. Try again in 1 hour.");
    server.advanceTime({ hours: 1 });
    await expect(sendSos(server, author)).resolves.toMatchObject({ recipientCount: 1 });
  });
});

describe("replyToSos", () => {
  it("opens a thread between the helper and the author", async () => {
    const { threadId } = await replyToSos(helper);
    expect(await server.readDocument(`threads/${threadId}`)).toMatchObject({
      participantIds: [helper.uid, author.uid],
      sos: { id: sosId, title: "Wet vacuum" },
    });
  });

  it("counts a helper once, at their first message", async () => {
    const ref = { collection: "threads", conversationId: (await replyToSos(helper)).threadId };
    expect(await readSos()).toMatchObject({ replyCount: 0 });
    await sendMessage(server, ref, helper, "I have one.");
    await sendMessage(server, ref, helper, "Come by.");
    expect(await readSos()).toMatchObject({ replyCount: 1 });
  });

  it("rejects a member who did not receive the request", async () => {
    const farMember = await createNeighbor(server, author, 5);
    await expect(replyToSos(farMember)).rejects.toThrow("This SOS isn't available.");
  });
});

describe("closeSos", () => {
  it("closes the request and each recipient's copy", async () => {
    await server.runCommand(author, "closeSos", { sosId });
    await server.runJobs();
    expect(await readSos()).toMatchObject({ status: "closed" });
    expect(await readNotice()).toMatchObject({ sos: { isOpen: false } });
  });

  it("stops replies before the copies are updated", async () => {
    await server.runCommand(author, "closeSos", { sosId });
    await expect(replyToSos(helper)).rejects.toThrow("This SOS has ended.");
  });

  it("rejects anyone but the author", async () => {
    await expect(server.runCommand(helper, "closeSos", { sosId })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});

describe("expiry", () => {
  it.each([
    [{ hours: 3, minutes: 59 }, "open"],
    [{ hours: 4 }, "expired"],
  ])("after %o the schedule leaves the request %s", async (duration, status) => {
    server.advanceTime(duration);
    await server.runScheduledTasks();
    await server.runJobs();
    expect(await readSos()).toMatchObject({ status });
    expect(await readNotice()).toMatchObject({ sos: { isOpen: status === "open" } });
  });

  it("stops replies when the schedule is late", async () => {
    server.advanceTime({ hours: 4 });
    await expect(replyToSos(helper)).rejects.toThrow("This SOS has ended.");
  });

  it("allows a new request when the schedule is late", async () => {
    server.advanceTime({ hours: 4 });
    await sendSos(server, author);
    expect(await readSos()).toMatchObject({ status: "expired" });
  });
});

describe("the author's account", () => {
  it("copies a new name to the recipients", async () => {
    await server.runCommand(author, "updateDisplayName", { displayName: "Anna" });
    await server.runJobs();
    expect(await readNotice()).toMatchObject({
      title: "Anna needs a hand",
      sos: { authorName: "Anna", isOpen: true },
    });
  });

  it("leaves no request, recipient list or copy after its deletion", async () => {
    await server.runCommand(author, "deleteAccount");
    await server.runJobs();
    const delivery = await server.readDocument(`${getSosPath(sosId)}/delivery/recipients`);
    expect([await readSos(), delivery, await readNotice()]).toEqual([null, null, null]);
  });
});
