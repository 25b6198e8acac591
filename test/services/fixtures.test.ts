// The fixtures are data that released versions have stored. Change the code, never the fixtures.
import { readFileSync } from "node:fs";

import { omit } from "es-toolkit";
import { z } from "zod";

import { MemberStorage } from "@/services/core/memberStorage";
import { OfflineCache } from "@/services/core/offlineCache";
import { readCachedLoans } from "@/services/loans/loanQueries";
import { createMessagesQuery, findCachedConversation } from "@/services/chat/chatQueries";
import {
  createAccountQuery,
  createOwnMemberQuery,
  createPreferencesQuery,
} from "@/services/core/currentMember";
import { readCachedTools } from "@/services/nearby/cachedTools";
import { OutboxStore } from "@/services/outbox/outboxStore";
import { PhotoDraft } from "@/services/photos/photoDraft";
import { handoffFieldsSchema } from "@/types/handoff";
import { savedSearchSchema, savedToolSchema } from "@domain/alerts/saved";
import { messageSchema } from "@domain/chat/message";
import { threadSchema } from "@domain/chat/thread";
import { loanSchema } from "@domain/loans/loan";
import { neighborSchema } from "@domain/loans/neighbor";
import { reviewSchema } from "@domain/loans/review";
import { accountSchema } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";
import { preferencesSchema } from "@domain/members/preferences";
import { noticeSchema } from "@domain/notices/notice";
import { pushTokenSchema } from "@domain/notices/pushToken";
import { sosSchema } from "@domain/sos/sos";
import { pickupDirectionsSchema } from "@domain/tools/pickupDirections";
import { toolDraftSchema } from "@domain/tools/form";
import { toolSchema } from "@domain/tools/tool";
import { parseDocument } from "@functions/core/documents";
import { photoSchema } from "@functions/media/photo";
import { deliverySchema } from "@functions/sos/delivery";

import { completeHandoff, readLoan } from "../support/loans";
import { createKeyValueStore } from "../support/memoryStorage";
import { uploadPhoto } from "../support/photos";
import { createTestServer } from "../support/server";

const OPTIONAL_LOAN_FIELDS = [
  "toolParts",
  "outcome",
  "endedAt",
  "pickupRecord",
  "returnRecord",
  "pickupDirections",
  "meeting",
  "requestedEndDate",
  "isToolDelayed",
  "events",
  "awaitedIds",
  "remindedAt",
];

function readFixture(name) {
  return JSON.parse(readFileSync(`test/fixtures/v1/${name}.json`, "utf8"), (_, value) =>
    value?.timestampValue ? new Date(value.timestampValue) : value,
  );
}

const documents = readFixture("firestore");

function findDocumentId(isMatch) {
  const [path] = Object.entries(documents).find(([, document]) => isMatch(document));
  return path.split("/").at(-1);
}

const [ana, lee] = ["Ana", "Lee"].map((name) => ({
  uid: findDocumentId(({ displayName, status }) => displayName === name && status === "active"),
}));
const approvedLoan = {
  id: findDocumentId(({ state }) => state === "approved"),
  lender: lee,
  borrower: ana,
};
const activeLoan = {
  id: findDocumentId(({ state }) => state === "active"),
  lender: ana,
  borrower: lee,
};
const threadId = findDocumentId(({ participantNames }) => participantNames);
const threadRef = { collection: "threads", conversationId: threadId };

const values = new Map(Object.entries(readFixture("storage")));
const storage = new MemberStorage(createKeyValueStore(values), ana.uid);

beforeAll(() => storage.load());

describe("Firestore documents", () => {
  let server;

  beforeEach(async () => {
    server = createTestServer();
    server.setNow(documents[`loans/${activeLoan.id}`].updatedAt);
    const batch = server.db.batch();
    for (const [path, document] of Object.entries(documents))
      batch.set(server.db.doc(path), document);
    await batch.commit();
  });
  afterEach(() => server.close());

  it.each(
    Object.entries({
      users: memberSchema,
      tools: toolSchema,
      pickupDirections: pickupDirectionsSchema,
      photos: photoSchema,
      loans: loanSchema,
      reviews: reviewSchema,
      neighbors: neighborSchema,
      threads: threadSchema,
      messages: messageSchema,
      notices: noticeSchema,
      pushTokens: pushTokenSchema,
      sosRequests: sosSchema,
      delivery: deliverySchema,
      savedTools: savedToolSchema,
      savedSearches: savedSearchSchema,
    }),
  )("parse in %s", async (collectionId, schema) => {
    const { docs } = await server.db.collectionGroup(collectionId).get();
    expect(docs.map((snapshot) => parseDocument(snapshot, schema))).not.toEqual([]);
  });

  it.each([
    ["account", accountSchema],
    ["preferences", preferencesSchema],
  ])("keep every field of the private %s", (name, schema) => {
    const document = documents[`users/${ana.uid}/private/${name}`];
    expect(schema.parse(document)).toMatchObject(document);
  });

  it("let an active loan be returned", async () => {
    await completeHandoff(server, activeLoan, "return");
    expect(await readLoan(server, activeLoan.id)).toMatchObject({ state: "returned" });
  });

  it("let the schedule cancel a lapsed loan", async () => {
    server.advanceTime({ days: 3 });
    await server.runScheduledTasks();
    expect(await readLoan(server, approvedLoan.id)).toMatchObject({ state: "cancelled" });
  });

  it("let a loan without its optional fields run to its return", async () => {
    const path = `loans/${approvedLoan.id}`;
    await server.db.doc(path).set(omit(documents[path], OPTIONAL_LOAN_FIELDS));

    await completeHandoff(server, approvedLoan, "pickup");
    await completeHandoff(server, approvedLoan, "return");

    expect(await readLoan(server, approvedLoan.id)).toMatchObject({ state: "returned" });
  });

  it("accept the commands of the stored outbox", async () => {
    const [request, handoff] = new OutboxStore(storage).items;
    const photoUrls = [await uploadPhoto(server, ana, { loanId: approvedLoan.id })];

    const { loanId } = await server.runCommand(ana, request.command, request.input);
    await server.runCommand(ana, handoff.command, { ...handoff.input, photoUrls });

    expect(await readLoan(server, loanId)).toMatchObject({ message: "For the deck." });
    expect(await readLoan(server, approvedLoan.id)).toMatchObject({
      pickupNote: "Scratch on the left side.",
    });
  });
});

describe("the phone's storage", () => {
  const offlineCache = new OfflineCache(storage);

  it("opens the profile", () => {
    expect(offlineCache.read(createOwnMemberQuery(ana.uid)).displayName).toBe("Ana");
    expect(offlineCache.read(createAccountQuery(ana.uid)).homeAddress).toContain("12 Alder St");
    expect(offlineCache.read(createPreferencesQuery(ana.uid)).mutedCategories).toHaveLength(1);
  });

  it("opens the cached tools", () => {
    const names = readCachedTools(offlineCache).map(({ name }) => name);
    expect(names.sort()).toEqual(["Cordless Drill", "Saw"]);
  });

  it("opens the cached loans", () => {
    const loanIds = readCachedLoans(offlineCache).map(({ id }) => id);
    expect(loanIds).toEqual([activeLoan.id, approvedLoan.id]);
  });

  it("opens the cached chat", () => {
    expect(findCachedConversation(offlineCache, threadRef, ana.uid)).toBeDefined();
    expect(offlineCache.read(createMessagesQuery(threadRef, 40))).toMatchObject([
      { text: "Come any time" },
    ]);
  });

  it("opens the outbox in order", () => {
    expect(new OutboxStore(storage).items).toMatchObject([
      { command: "requestLoan" },
      { command: "recordHandoff", photos: [{ url: null }] },
      { kind: "message", text: "Leaving now" },
    ]);
  });

  it("opens the drafts", () => {
    const handoffKey = `state/handoff-${activeLoan.id}-return-record`;
    expect(storage.read(handoffKey, handoffFieldsSchema).note).toBe("Blade is clean.");
    expect(storage.read("state/tool-new/values", toolDraftSchema).name).toBe("Leaf Blower");
    expect(storage.read(`state/messageDraft/threads/${threadId}`, z.string())).toBe("Almost there");
  });

  it("opens a draft's photos", async () => {
    const fileStorage = { getFileUri: async (key) => key };
    const draft = new PhotoDraft(
      { fileStorage },
      { ...ana, storage },
      { key: "tool-new", maxCount: 5 },
    );
    await draft.restore();
    expect(draft.store.getState().photos).toMatchObject([{ isLocal: true }]);
  });
});
