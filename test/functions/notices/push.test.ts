import { addHours } from "date-fns/addHours";
import { range } from "es-toolkit";
import * as logger from "firebase-functions/logger";

import { LIMITS } from "@domain/limits";
import { pushNotice } from "@functions/notices/pushNotice";
import { deletePushTokens } from "@functions/notices/pushTokens";

import { createMember } from "../../support/members";
import { readPushTokens, writeNotice } from "../../support/notices";
import { createTestServer } from "../../support/server";
import { sendSos } from "../../support/sos";

jest.mock("firebase-functions/logger");

const pushSender = { send: jest.fn() };
const server = createTestServer({ adapters: { pushSender } });
let ana;

beforeEach(async () => {
  jest.resetAllMocks();
  pushSender.send.mockResolvedValue("sent");
  ana = await createMember(server);
  await registerToken(ana, "phone");
});
afterAll(() => server.close());

function registerToken(member, token) {
  return server.runCommand(member, "registerPushToken", { platform: "android", token });
}

describe("push tokens", () => {
  it("moves a shared phone's token to the member who signed in last", async () => {
    const ben = await createMember(server);

    await registerToken(ben, "phone");
    await pushNotice(server, await writeNotice(server, ana));

    expect(pushSender.send).not.toHaveBeenCalled();
    expect(await readPushTokens(server, ben)).toEqual(["phone"]);
  });

  it("unregisters only the given token", async () => {
    await registerToken(ana, "tablet");

    await server.runCommand(ana, "unregisterPushToken", { token: "phone" });

    expect(await readPushTokens(server, ana)).toEqual(["tablet"]);
  });

  it("does not unregister another member's token", async () => {
    await server.runCommand(await createMember(server), "unregisterPushToken", { token: "phone" });

    expect(await readPushTokens(server, ana)).toEqual(["phone"]);
  });

  it("evicts the oldest token at the limit", async () => {
    const newerTokens = range(LIMITS.pushTokenMaxCount).map((index) => `device-${index}`);

    for (const token of [...newerTokens, "device-3"]) {
      server.advanceTime({ minutes: 1 });
      await registerToken(ana, token);
    }

    expect(await readPushTokens(server, ana)).toEqual(newerTokens);
  });

  it("deletes all of a member's tokens", async () => {
    await registerToken(ana, "tablet");

    await deletePushTokens(server, ana.uid);

    expect(await readPushTokens(server, ana)).toEqual([]);
  });
});

describe("pushNotice", () => {
  it("sends the notice's text, link and recipient", async () => {
    const params = await writeNotice(server, ana);

    await pushNotice(server, params);

    expect(pushSender.send).toHaveBeenCalledWith({
      platform: "android",
      token: "phone",
      title: "Approved",
      body: "Ben said yes.",
      data: { link: "/loans/1", noticeId: params.noticeId, recipientId: ana.uid },
      expiresAt: addHours(server.getNow(), 24),
    });
  });

  it("expires an SOS push with its SOS", async () => {
    const { sosId } = await sendSos(server, await createMember(server), { hours: 2 });
    await server.runJobs();

    await pushNotice(server, { uid: ana.uid, noticeId: `sos_${sosId}` });

    expect(pushSender.send.mock.calls).toMatchObject([
      [{ expiresAt: addHours(server.getNow(), 2) }],
    ]);
  });

  it("pushes once per device when the trigger repeats", async () => {
    await registerToken(ana, "tablet");
    const params = await writeNotice(server, ana);

    await pushNotice(server, params);
    await pushNotice(server, params);

    expect(pushSender.send.mock.calls.map(([push]) => push.token).sort()).toEqual([
      "phone",
      "tablet",
    ]);
  });

  it("skips muted categories only", async () => {
    await server.db.doc(`users/${ana.uid}/private/preferences`).set({ mutedCategories: ["sos"] });

    await pushNotice(server, await writeNotice(server, ana, { category: "sos", title: "Muted" }));
    await pushNotice(server, await writeNotice(server, ana));

    expect(pushSender.send.mock.calls).toMatchObject([[{ title: "Approved" }]]);
  });

  it("truncates text to fit the services' payload limit", async () => {
    await pushNotice(
      server,
      await writeNotice(server, ana, { title: "🔨".repeat(500), body: "🔨".repeat(2000) }),
    );

    expect(Buffer.byteLength(JSON.stringify(pushSender.send.mock.calls[0][0]))).toBeLessThan(3000);
  });

  it("prunes a token that the service reports as invalid", async () => {
    await registerToken(ana, "tablet");
    pushSender.send.mockImplementation(async ({ token }) =>
      token === "phone" ? "invalidToken" : "sent",
    );

    await pushNotice(server, await writeNotice(server, ana));

    expect(await readPushTokens(server, ana)).toEqual(["tablet"]);
  });

  it("keeps a token that was registered again during the send", async () => {
    pushSender.send.mockImplementation(async () => {
      server.advanceTime({ seconds: 1 });
      await registerToken(ana, "phone");
      return "invalidToken";
    });

    await pushNotice(server, await writeNotice(server, ana));

    expect(await readPushTokens(server, ana)).toEqual(["phone"]);
  });

  it("logs a failed send and keeps the token", async () => {
    pushSender.send.mockRejectedValue(new Error("InvalidProviderToken"));

    await pushNotice(server, await writeNotice(server, ana));

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(await readPushTokens(server, ana)).toEqual(["phone"]);
  });
});

describe("a push that found the service unavailable", () => {
  beforeEach(async () => {
    pushSender.send.mockResolvedValue("unavailable");
    await pushNotice(server, await writeNotice(server, ana));
  });

  function runScheduleAfter(duration) {
    server.advanceTime(duration);
    return server.runScheduledTasks();
  }

  it("is retried once", async () => {
    const [firstCall] = pushSender.send.mock.calls;

    await runScheduleAfter({ minutes: 15 });
    await runScheduleAfter({ minutes: 15 });

    expect(pushSender.send.mock.calls).toEqual([firstCall, firstCall]);
  });

  it.each([
    ["within 15 minutes", { minutes: 14 }],
    ["after its expiry", { hours: 24 }],
  ])("is not retried %s", async (_description, duration) => {
    await runScheduleAfter(duration);

    expect(pushSender.send).toHaveBeenCalledTimes(1);
  });

  it("is not retried after another member signed in on the device", async () => {
    await registerToken(await createMember(server), "phone");

    await runScheduleAfter({ minutes: 15 });

    expect(pushSender.send).toHaveBeenCalledTimes(1);
  });
});
