import * as logger from "firebase-functions/logger";

import { RATE_LIMITS } from "@domain/limits";
import { EMPTY_SUGGESTION } from "@functions/suggestions/classifyImage";
import { createPhotoClassifier } from "@functions/suggestions/photoClassifier";
import { suggestFromPhoto } from "@functions/suggestions/suggestFromPhoto";

import { createMember } from "../../support/members";
import { uploadPhoto } from "../../support/photos";
import { createTestServer } from "../../support/server";

jest.mock("firebase-functions/logger");

const SUGGESTION = { category: "power", confidence: 0.3, alternatives: [] };

const server = createTestServer();
let member, photoUrl;

beforeEach(async () => {
  server.adapters.photoClassifier = { classify: async () => SUGGESTION };
  member = await createMember(server);
  photoUrl = await uploadPhoto(server, member);
});
afterEach(() => jest.restoreAllMocks());

afterAll(() => server.close());

const requestSuggestion = (caller, url = photoUrl) =>
  suggestFromPhoto(server, caller, { photoUrl: url });

it("classifies the caller's own upload", async () => {
  expect(await requestSuggestion(member)).toEqual(SUGGESTION);
});

it("rejects another member's upload", async () => {
  const otherMember = await createMember(server);
  await expect(requestSuggestion(otherMember)).rejects.toMatchObject({ code: "not-found" });
});

it("rejects a URL that the media function did not issue", async () => {
  const request = requestSuggestion(member, "file:///documents/1.jpg");
  await expect(request).rejects.toMatchObject({ code: "not-found" });
});

it("rejects a visitor", async () => {
  await expect(requestSuggestion(null)).rejects.toMatchObject({ code: "unauthenticated" });
});

it("rejects a suspended member", async () => {
  await server.db.doc(`users/${member.uid}`).update({ status: "suspended" });
  await expect(requestSuggestion(member)).rejects.toMatchObject({ code: "permission-denied" });
});

it("rejects a call past the rate limit", async () => {
  jest.replaceProperty(RATE_LIMITS.suggestion, "maxCount", 1);
  await requestSuggestion(member);
  await expect(requestSuggestion(member)).rejects.toMatchObject({ code: "resource-exhausted" });
});

it("suggests nothing and logs why when the model cannot be loaded", async () => {
  server.adapters.photoClassifier = createPhotoClassifier("missing.onnx");
  expect(await requestSuggestion(member)).toEqual(EMPTY_SUGGESTION);
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining("loading missing.onnx failed"));
});
