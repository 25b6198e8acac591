import { AbortError } from "es-toolkit";

import { NetworkError } from "@/utils/networkError";
import { createMediaStore } from "@platform/mediaStore";

import { getRequestCount, waitForRequest } from "./nativeNetworking";

const functionsUrl = "https://functions.test";
const photoBytes = new Uint8Array([1, 2, 3]).buffer;
const photoUrl = `${functionsUrl}/media?id=abc`;

function createStore(getIdToken = async () => "id-token") {
  return createMediaStore({ functionsUrl, getIdToken }, async () => photoBytes);
}

/** `outcome` resolves to the uploaded URL or to the thrown error. */
async function startUpload(options = {}) {
  const outcome = createStore()
    .upload("file:///a.jpg", "tools/ada/a", options)
    .catch((error) => error);
  return { outcome, request: await waitForRequest() };
}

beforeEach(() => jest.useFakeTimers());

test("posts the file to the media function with the ID token", async () => {
  const { outcome, request } = await startUpload();
  request.respond(200, { url: photoUrl });

  expect(await outcome).toBe(photoUrl);
  expect(request.body).toBe(photoBytes);
  expect(request).toMatchObject({
    method: "POST",
    url: `${functionsUrl}/media?path=tools%2Fada%2Fa`,
    headers: { authorization: "Bearer id-token", "content-type": "application/octet-stream" },
  });
});

test("reports progress as a fraction", async () => {
  const onProgress = jest.fn();
  const { request } = await startUpload({ onProgress });
  request.reportProgress(25, 100);
  request.respond(200, { url: photoUrl });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test("throws the server's refusal as a DomainError", async () => {
  const error = { code: "invalid-argument", message: "That isn't a photo." };
  const { outcome, request } = await startUpload();
  request.respond(400, { error });

  expect(await outcome).toMatchObject({ name: "DomainError", ...error });
});

test.each([
  [500, { error: { code: "internal", message: "Internal" } }],
  [429, "Rate exceeded."],
])("throws a plain Error for status %i without a refusal", async (status, body) => {
  const { outcome, request } = await startUpload();
  request.respond(status, body);

  expect(await outcome).toMatchObject({
    name: "Error",
    message: expect.stringContaining(`${status}`),
  });
});

test("throws a NetworkError when the connection drops", async () => {
  const { outcome, request } = await startUpload();
  request.dropConnection();

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test("throws a NetworkError after 30 seconds without progress", async () => {
  const { outcome } = await startUpload();
  jest.advanceTimersByTime(30_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test("lets a slow upload finish while it makes progress", async () => {
  const { outcome, request } = await startUpload();
  for (const loaded of [1, 2, 3]) {
    jest.advanceTimersByTime(20_000);
    request.reportProgress(loaded, 3);
  }
  request.respond(200, { url: photoUrl });

  expect(await outcome).toBe(photoUrl);
});

test("throws a NetworkError when the ID token cannot be refreshed offline", async () => {
  const store = createStore(() => Promise.reject({ code: "auth/network-request-failed" }));

  await expect(store.upload("file:///a.jpg", "tools/ada/a")).rejects.toBeInstanceOf(NetworkError);
});

test("throws an AbortError when the caller aborts", async () => {
  const controller = new AbortController();
  const { outcome } = await startUpload({ signal: controller.signal });
  controller.abort();

  expect(await outcome).toBeInstanceOf(AbortError);
});

test("sends nothing when the signal is already aborted", async () => {
  const upload = createStore().upload("file:///a.jpg", "tools/ada/a", {
    signal: AbortSignal.abort(),
  });

  await expect(upload).rejects.toBeInstanceOf(AbortError);
  expect(getRequestCount()).toBe(0);
});

test("removes a photo by its URL", async () => {
  const removal = createStore().remove(photoUrl);
  const request = await waitForRequest();
  request.respond(204, "");
  await removal;

  expect(request).toMatchObject({
    method: "DELETE",
    url: `${functionsUrl}/media?url=${encodeURIComponent(photoUrl)}`,
  });
});
