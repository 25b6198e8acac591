import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import { resolvePhotoModel } from "../../scripts/suggestions/resolvePhotoModel";

const MODEL_CONTENT = "model weights";
const ROUTES = {
  "/model": (response) => response.end(MODEL_CONTENT),
  "/mirror": (response) => response.end(MODEL_CONTENT),
  "/redirect": (response) => response.writeHead(302, { Location: "/model" }).end(),
  "/lfs-pointer": (response) => response.end("oid sha256:d111"),
  "/missing": (response) => response.writeHead(404).end(),
  "/truncated": (response) => {
    response.writeHead(200, { "Content-Length": 100 }).write("model", () => response.destroy());
  },
};

let requestedPaths, cacheDirectory, source;

const server = createServer((request, response) => {
  requestedPaths.push(request.url);
  ROUTES[request.url](response);
});
const getUrl = (route) => `http://127.0.0.1:${server.address().port}${route}`;

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => once(server.close(), "close"));

beforeEach(() => {
  requestedPaths = [];
  cacheDirectory = mkdtempSync(path.join(tmpdir(), "photo-model-"));
  source = {
    url: getUrl("/model"),
    sha256: createHash("sha256").update(MODEL_CONTENT).digest("hex"),
    cachePath: path.join(cacheDirectory, "models", "model.onnx"),
  };
});
afterEach(() => rmSync(cacheDirectory, { recursive: true }));

it("returns PHOTO_MODEL without downloading", async () => {
  expect(await resolvePhotoModel({ PHOTO_MODEL: __filename }, source)).toBe(__filename);
  expect(requestedPaths).toEqual([]);
});

it("rejects a PHOTO_MODEL that does not exist", async () => {
  const environment = { PHOTO_MODEL: path.join(cacheDirectory, "absent.onnx") };
  await expect(resolvePhotoModel(environment, source)).rejects.toThrow("names a missing file");
});

it("downloads the model through a redirect", async () => {
  const modelPath = await resolvePhotoModel({}, { ...source, url: getUrl("/redirect") });
  expect(readFileSync(modelPath, "utf8")).toBe(MODEL_CONTENT);
});

it("downloads only once", async () => {
  await resolvePhotoModel({}, source);
  await resolvePhotoModel({}, source);
  expect(requestedPaths).toEqual(["/model"]);
});

it("downloads from PHOTO_MODEL_URL when it is set", async () => {
  await resolvePhotoModel({ PHOTO_MODEL_URL: getUrl("/mirror") }, source);
  expect(requestedPaths).toEqual(["/mirror"]);
});

it.each([
  ["/lfs-pointer", /sha256 is \w{64}, expected \w{64}/],
  ["/missing", /HTTP status 404/],
  ["/truncated", /Set PHOTO_MODEL to a local copy/],
])("caches nothing and reports the failure of %s", async (route, expectedMessage) => {
  const environment = { PHOTO_MODEL_URL: getUrl(route) };
  await expect(resolvePhotoModel(environment, source)).rejects.toThrow(expectedMessage);
  expect(readdirSync(cacheDirectory)).toEqual([]);
});
