import { randomUUID } from "node:crypto";
import { once } from "node:events";

import express from "express";
import sharp from "sharp";

import { RATE_LIMITS } from "@domain/limits";
import { getThumbnailUrl } from "@domain/photos/urls";
import { createMediaFunction } from "@functions/media/createMediaFunction";

import { createMember } from "../../support/members";
import { createImage } from "../../support/photos";
import { createTestServer } from "../../support/server";

const server = createTestServer();
let httpServer, jpeg, member;

async function createSignedInMember() {
  const { uid, email, password } = await createMember(server);
  const authUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const response = await fetch(`${authUrl}/v1/accounts:signInWithPassword`, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({ email, password, targetProjectId: server.projectId }),
  });
  return { uid, idToken: (await response.json()).idToken };
}

function postPhoto({ uid, idToken }, { path = `tools/${uid}/${randomUUID()}`, body = jpeg } = {}) {
  return fetch(`${server.adapters.mediaUrl}?${new URLSearchParams({ path })}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${idToken}`, "Content-Type": "image/jpeg" },
    body,
  });
}

async function createPhoto(uploader, options) {
  const response = await postPhoto(uploader, options);
  expect(response.status).toBe(200);
  return (await response.json()).url;
}

function deletePhoto({ idToken }, url) {
  return fetch(`${server.adapters.mediaUrl}?${new URLSearchParams({ url })}`, {
    method: "DELETE",
    headers: { Authorization: `Bearer ${idToken}` },
  });
}

async function downloadWidth(url) {
  const response = await fetch(url);
  return (await sharp(Buffer.from(await response.arrayBuffer())).metadata()).width;
}

async function expectRejection(response, status, code) {
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
}

async function createLoanPhotoPath(parties) {
  const loan = await server.db.collection("loans").add(parties);
  return `${loan.path}/1.jpg`;
}

beforeAll(async () => {
  // The Cloud Functions runtime provides `rawBody` through the same middleware.
  const parseBody = express.raw({
    type: "*/*",
    verify: (request, _, rawBody) => Object.assign(request, { rawBody }),
  });
  const mediaFunction = createMediaFunction(() => server);
  httpServer = express().use(parseBody, mediaFunction).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  server.adapters.mediaUrl = `http://127.0.0.1:${httpServer.address().port}/media`;
  jpeg = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();
});

beforeEach(async () => {
  member = await createSignedInMember();
});

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
  await once(httpServer.close(), "close");
  await server.close();
});

describe("POST", () => {
  it("returns the same URL for a retry", async () => {
    const path = `tools/${member.uid}/1.jpg`;
    expect(await createPhoto(member, { path })).toBe(await createPhoto(member, { path }));
  });

  it("leaves a photo unchanged when its path is reused for another image", async () => {
    const path = `tools/${member.uid}/1.jpg`;
    const url = await createPhoto(member, { path });
    await createPhoto(member, { path, body: await createImage().jpeg().toBuffer() });
    expect(await downloadWidth(url)).toBe(800);
  });

  it.each(["", "not-a-token"])("rejects the ID token %p", async (idToken) => {
    await expectRejection(await postPhoto({ ...member, idToken }), 401, "unauthenticated");
  });

  it("rejects another member's path", async () => {
    const response = await postPhoto(member, { path: "tools/other/1.jpg" });
    await expectRejection(response, 403, "permission-denied");
  });

  it.each(["lenderId", "borrowerId"])("accepts a loan's path from its %s", async (field) => {
    const path = await createLoanPhotoPath({ lenderId: "a", borrowerId: "b", [field]: member.uid });
    expect((await postPhoto(member, { path })).status).toBe(200);
  });

  it("rejects a loan's path from a third member", async () => {
    const path = await createLoanPhotoPath({ lenderId: "a", borrowerId: "b" });
    await expectRejection(await postPhoto(member, { path }), 403, "permission-denied");
  });

  it.each(["not an image", null])("rejects the body %p", async (body) => {
    await expectRejection(await postPhoto(member, { body }), 400, "invalid-argument");
  });

  describe("after the last upload that the rate limit allows", () => {
    beforeEach(async () => {
      jest.replaceProperty(RATE_LIMITS.photoUpload, "maxCount", 1);
      await createPhoto(member);
    });

    it("rejects the next one", async () => {
      await expectRejection(await postPhoto(member), 429, "resource-exhausted");
    });

    it("accepts one in the next window", async () => {
      server.advanceTime({ minutes: RATE_LIMITS.photoUpload.windowMinutes });
      expect((await postPhoto(member)).status).toBe(200);
    });
  });
});

describe("GET", () => {
  it("serves an immutable JPEG without an ID token", async () => {
    const { headers } = await fetch(await createPhoto(member));
    expect(headers.get("Content-Type")).toBe("image/jpeg");
    expect(headers.get("Cache-Control")).toContain("immutable");
  });

  it("serves the thumbnail", async () => {
    expect(await downloadWidth(getThumbnailUrl(await createPhoto(member)))).toBe(400);
  });

  it("rejects an id that is a path", async () => {
    const response = await fetch(`${server.adapters.mediaUrl}?id=a/b/c`);
    await expectRejection(response, 400, "invalid-argument");
  });
});

describe("DELETE", () => {
  it("removes the photo and its thumbnail", async () => {
    const url = await createPhoto(member);
    await deletePhoto(member, url);
    await expectRejection(await fetch(url), 404, "not-found");
    await expectRejection(await fetch(getThumbnailUrl(url)), 404, "not-found");
  });

  it("succeeds when repeated", async () => {
    const url = await createPhoto(member);
    await deletePhoto(member, url);
    expect((await deletePhoto(member, url)).status).toBe(204);
  });

  it("rejects a member other than the uploader", async () => {
    const url = await createPhoto(await createSignedInMember());
    await expectRejection(await deletePhoto(member, url), 403, "permission-denied");
  });
});

it.each(["suspended", "deleted"])("rejects every write by a %s member", async (status) => {
  const url = await createPhoto(member);
  await server.db.doc(`users/${member.uid}`).update({ status });
  await expectRejection(await postPhoto(member), 403, "permission-denied");
  await expectRejection(await deletePhoto(member, url), 403, "permission-denied");
});

it("answers a CORS preflight", async () => {
  const { headers } = await fetch(server.adapters.mediaUrl, {
    method: "OPTIONS",
    headers: { Origin: "http://127.0.0.1:8081", "Access-Control-Request-Headers": "authorization" },
  });
  expect(headers.get("Access-Control-Allow-Origin")).toBe("http://127.0.0.1:8081");
  expect(headers.get("Access-Control-Allow-Headers")).toBe("authorization");
});
