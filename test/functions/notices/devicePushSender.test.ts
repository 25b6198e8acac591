import { generateKeyPairSync, verify } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import http2 from "node:http2";
import https from "node:https";
import net from "node:net";
import { text } from "node:stream/consumers";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { H2CClient, Pool } from "undici";

import { createDevicePushSender } from "@functions/adapters/devicePushSender";

// apns2 fixes the scheme and port, so its connection pool is replaced with a loopback client.
jest.mock("undici", () => ({ ...jest.requireActual("undici"), Pool: jest.fn() }));

const DATA = { link: "/loans/1", noticeId: "notice-1", recipientId: "ana" };
const NOW = 1_900_000_000_000;
const PUSH = {
  token: "abc123",
  title: "Approved",
  body: 'Ben said "yes" <b>',
  data: DATA,
  expiresAt: new Date(NOW + 3_600_000),
};
const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });

const sender = createDevicePushSender({
  teamId: "TEAM123456",
  keyId: "KEY1234567",
  signingKey: privateKey.export({ type: "pkcs8", format: "pem" }),
  bundleId: "com.overfence.app",
  environment: "production",
});

let reply, lastRequest;

beforeAll(() => jest.spyOn(Date, "now").mockReturnValue(NOW));
afterAll(() => jest.restoreAllMocks());

async function handleRequest(request, response) {
  lastRequest = {
    url: request.url,
    headers: request.headers,
    body: JSON.parse(await text(request)),
  };
  const { status, body, isConnectionDropped, nextReply = reply } = reply;
  reply = nextReply;
  if (isConnectionDropped) return request.stream.session.destroy();
  response.writeHead(status, { "content-type": "application/json" });
  response.end(body && JSON.stringify(body));
}

async function listenOnLoopback(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

describe("FCM", () => {
  const server = http.createServer(handleRequest);
  const sendPush = () => sender.send({ ...PUSH, platform: "android" });
  let app;

  beforeAll(async () => {
    const port = await listenOnLoopback(server);
    const httpAgent = new https.Agent();
    httpAgent.createConnection = () => net.connect(port, "127.0.0.1");
    const credential = { getAccessToken: async () => ({ access_token: "test", expires_in: 3600 }) };
    app = initializeApp({ projectId: "demo-push", credential, httpAgent });
  });
  afterAll(async () => {
    await deleteApp(app);
    server.close();
  });

  function createErrorReply(code, status, errorCode, message = errorCode) {
    const details = [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
    return { status: code, body: { error: { code, message, status, details } } };
  }

  it("posts a high-priority notification with flat data", async () => {
    reply = { status: 200, body: { name: "projects/demo-push/messages/0:1" } };

    expect(await sendPush()).toBe("sent");
    expect(lastRequest.url).toBe("/v1/projects/demo-push/messages:send");
    expect(lastRequest.body.message).toEqual({
      token: "abc123",
      notification: { title: PUSH.title, body: PUSH.body },
      data: DATA,
      android: {
        priority: "high",
        ttl: "3600s",
        notification: { channel_id: "default", tag: "notice-1" },
      },
    });
  });

  it("reports an UNREGISTERED token as invalid", async () => {
    reply = createErrorReply(404, "NOT_FOUND", "UNREGISTERED");

    expect(await sendPush()).toBe("invalidToken");
  });

  it("reports a malformed token as invalid", async () => {
    const message = "The registration token is not a valid FCM registration token";
    reply = createErrorReply(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", message);

    expect(await sendPush()).toBe("invalidToken");
  });

  it.each([
    ["QUOTA_EXCEEDED", 429, "RESOURCE_EXHAUSTED"],
    ["INTERNAL", 500, "INTERNAL"],
  ])("reports the service as unavailable on %s", async (errorCode, code, status) => {
    reply = createErrorReply(code, status, errorCode);

    expect(await sendPush()).toBe("unavailable");
  });

  it("retries at once on UNAVAILABLE", async () => {
    const nextReply = { status: 200, body: { name: "projects/demo-push/messages/0:1" } };
    reply = { ...createErrorReply(503, "UNAVAILABLE", "UNAVAILABLE"), nextReply };

    expect(await sendPush()).toBe("sent");
  });

  it.each([
    ["INVALID_ARGUMENT", 400, "INVALID_ARGUMENT"],
    ["SENDER_ID_MISMATCH", 403, "PERMISSION_DENIED"],
  ])("rejects on %s", async (errorCode, code, status) => {
    reply = createErrorReply(code, status, errorCode);

    await expect(sendPush()).rejects.toThrow(errorCode);
  });
});

describe("APNs", () => {
  const server = http2.createServer(handleRequest);
  const sendPush = () => sender.send({ ...PUSH, platform: "ios" });
  const decodeSegment = (segment) => JSON.parse(Buffer.from(segment, "base64url").toString());
  let client;

  beforeAll(async () => {
    client = new H2CClient(`http://127.0.0.1:${await listenOnLoopback(server)}`);
    Pool.mockImplementation(() => client);
  });
  beforeEach(() => {
    reply = { status: 200 };
  });
  afterAll(async () => {
    await client.destroy();
    server.close();
  });

  it("posts an alert whose data is under the body key", async () => {
    expect(await sendPush()).toBe("sent");
    expect(lastRequest).toMatchObject({
      url: "/3/device/abc123",
      headers: {
        "apns-push-type": "alert",
        "apns-topic": "com.overfence.app",
        "apns-collapse-id": "notice-1",
        "apns-expiration": "1900003600",
      },
    });
    expect(lastRequest.body).toEqual({
      aps: {
        alert: { title: PUSH.title, body: PUSH.body },
        sound: "default",
        "thread-id": "/loans/1",
      },
      body: DATA,
    });
  });

  it("authenticates with an ES256 provider token", async () => {
    await sendPush();

    const [header, claims, signature] = lastRequest.headers.authorization
      .replace("bearer ", "")
      .split(".");
    const key = { key: publicKey, dsaEncoding: "ieee-p1363" };
    expect(decodeSegment(header)).toMatchObject({ alg: "ES256", kid: "KEY1234567" });
    expect(decodeSegment(claims)).toEqual({ iss: "TEAM123456", iat: expect.any(Number) });
    expect(
      verify(
        "sha256",
        Buffer.from(`${header}.${claims}`),
        key,
        Buffer.from(signature, "base64url"),
      ),
    ).toBe(true);
  });

  it("reuses one connection pool and provider token", async () => {
    await sendPush();
    const { authorization } = lastRequest.headers;
    await sendPush();

    expect(lastRequest.headers.authorization).toBe(authorization);
    expect(Pool.mock.calls).toEqual([["https://api.push.apple.com:443", expect.anything()]]);
  });

  it.each([
    ["Unregistered", 410],
    ["ExpiredToken", 410],
    ["BadDeviceToken", 400],
  ])("reports the token as invalid on %s", async (reason, status) => {
    reply = { status, body: { reason } };

    expect(await sendPush()).toBe("invalidToken");
  });

  it.each([
    ["TooManyRequests", 429],
    ["InternalServerError", 500],
    ["ServiceUnavailable", 503],
  ])("reports the service as unavailable on %s", async (reason, status) => {
    reply = { status, body: { reason } };

    expect(await sendPush()).toBe("unavailable");
  });

  it.each([
    ["ExpiredProviderToken", { status: 403, body: { reason: "ExpiredProviderToken" } }],
    ["IdleTimeout", { status: 400, body: { reason: "IdleTimeout" } }],
    ["a dropped connection", { isConnectionDropped: true }],
  ])("retries at once after %s", async (_description, firstReply) => {
    reply = { ...firstReply, nextReply: { status: 200 } };

    expect(await sendPush()).toBe("sent");
  });

  it.each([
    ["DeviceTokenNotForTopic", 400],
    ["InvalidProviderToken", 403],
    ["PayloadTooLarge", 413],
  ])("rejects on %s", async (reason, status) => {
    reply = { status, body: { reason } };

    await expect(sendPush()).rejects.toThrow(reason);
  });
});
