import { range } from "es-toolkit";

import { parsePhotoId } from "@domain/photos/urls";
import { runTransaction } from "@functions/core/transaction";
import { deleteMemberPhotos, deleteOwnPhoto } from "@functions/media/deletePhotos";
import { getFileKey } from "@functions/media/photo";
import {
  releasePhotos,
  retainToolPhotoForLoan,
  updateHandoffPhotos,
  updateToolPhotos,
} from "@functions/media/photoReferences";

import { uploadPhoto } from "../../support/photos";
import { createTestServer } from "../../support/server";

const LENDER = { uid: "lender" };
const BORROWER = { uid: "borrower" };
const LOAN_ID = "loan-1";
const LOCAL_URL = "file:///documents/1.jpg";
const UNAVAILABLE_MESSAGE = "One of these photos isn't available";

let server;

beforeEach(async () => {
  server = createTestServer();
  await server.db.doc(`loans/${LOAN_ID}`).set({ lenderId: LENDER.uid, borrowerId: BORROWER.uid });
});
afterEach(() => server.close());

const runAsLender = (callback) =>
  runTransaction(server, async (context) => callback({ ...context, caller: LENDER }));
const setToolPhotos = (nextUrls, previousUrls = []) =>
  runAsLender((context) => updateToolPhotos(context, { previousUrls, nextUrls }));
const setHandoffPhotos = (nextUrls, previousUrls = [], loanId = LOAN_ID) =>
  runAsLender((context) => updateHandoffPhotos(context, loanId, { previousUrls, nextUrls }));

async function isStored(url) {
  const { fileStore, mediaUrl } = server.adapters;
  return (await fileStore.read(getFileKey(parsePhotoId(mediaUrl, url), "full"))) !== undefined;
}

async function createListedPhoto() {
  const url = await uploadPhoto(server, LENDER);
  await setToolPhotos([url]);
  return url;
}

async function createHandoffPhoto() {
  const url = await uploadPhoto(server, LENDER, { loanId: LOAN_ID });
  await setHandoffPhotos([url]);
  return url;
}

async function sweepAfterDays(days) {
  server.advanceTime({ days });
  await server.runScheduledTasks();
}

describe("a command", () => {
  it("rejects another member's photo", async () => {
    const url = await uploadPhoto(server, BORROWER);
    await expect(setToolPhotos([url])).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  it("rejects the caller's photo id on another host", async () => {
    const { search } = new URL(await uploadPhoto(server, LENDER));
    const url = `https://other.example/media${search}`;
    await expect(setToolPhotos([url])).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  it("rejects a tool photo in a handoff", async () => {
    const url = await uploadPhoto(server, LENDER);
    await expect(setHandoffPhotos([url])).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  it("rejects another loan's photo in a handoff", async () => {
    const url = await uploadPhoto(server, LENDER, { loanId: LOAN_ID });
    await expect(setHandoffPhotos([url], [], "loan-2")).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  it("rejects a local file URL by default", async () => {
    await expect(setToolPhotos([LOCAL_URL])).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  it("accepts a local file URL when the entry point allows it", async () => {
    server.adapters.isExternalPhotoAllowed = (url) => url === LOCAL_URL;
    await expect(setToolPhotos([LOCAL_URL])).resolves.toBeUndefined();
  });

  it("rejects a photo whose deletion was interrupted", async () => {
    const url = await uploadPhoto(server, LENDER);
    jest.spyOn(server.adapters.fileStore, "delete").mockRejectedValue(new Error("Unavailable"));
    await expect(deleteOwnPhoto(server, LENDER.uid, url)).rejects.toThrow("Unavailable");
    await expect(setToolPhotos([url])).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });
});

describe("deleteOwnPhoto", () => {
  it("rejects a photo that a tool shows", async () => {
    const url = await createListedPhoto();
    await expect(deleteOwnPhoto(server, LENDER.uid, url)).rejects.toThrow("your listing first");
  });

  it("deletes a photo that a tool kept through an edit and then released", async () => {
    const url = await createListedPhoto();
    await setToolPhotos([url], [url]);
    await setToolPhotos([], [url]);
    await deleteOwnPhoto(server, LENDER.uid, url);
    expect(await isStored(url)).toBe(false);
  });

  it("rejects a handoff photo", async () => {
    const url = await createHandoffPhoto();
    await expect(deleteOwnPhoto(server, LENDER.uid, url)).rejects.toThrow("loan's record");
  });

  it("rejects a deleted tool's photo that a loan still shows", async () => {
    const url = await createListedPhoto();
    await runAsLender((context) => retainToolPhotoForLoan(context, url));
    await setToolPhotos([], [url]);
    await expect(deleteOwnPhoto(server, LENDER.uid, url)).rejects.toThrow("loan's record");
  });
});

describe("the sweep", () => {
  it("keeps an unused upload for 7 days", async () => {
    const url = await uploadPhoto(server, LENDER);
    await sweepAfterDays(7);
    expect(await isStored(url)).toBe(true);
  });

  it("deletes more than one page of expired uploads", async () => {
    await Promise.all(range(30).map(() => uploadPhoto(server, LENDER)));
    await sweepAfterDays(8);
    expect(await server.readCollection("photos")).toEqual([]);
    expect(await server.readCollection("files")).toEqual([]);
  });

  it.each([
    ["tool", createListedPhoto],
    ["handoff", createHandoffPhoto],
  ])("keeps a photo that a %s shows", async (_, createPhoto) => {
    const url = await createPhoto();
    await sweepAfterDays(8);
    expect(await isStored(url)).toBe(true);
  });

  it("keeps a photo that only one of two tools released", async () => {
    const url = await createListedPhoto();
    await setToolPhotos([url]);
    await setToolPhotos([], [url]);
    await sweepAfterDays(8);
    expect(await isStored(url)).toBe(true);
  });

  it("deletes a photo whose two references were released together", async () => {
    const url = await createHandoffPhoto();
    await setHandoffPhotos([url]);
    await runAsLender((context) => releasePhotos(context, "loanReferenceCount", [url, url]));
    await sweepAfterDays(8);
    expect(await isStored(url)).toBe(false);
  });

  it("deletes a handoff photo that was replaced", async () => {
    const url = await createHandoffPhoto();
    await setHandoffPhotos([await uploadPhoto(server, LENDER, { loanId: LOAN_ID })], [url]);
    await sweepAfterDays(8);
    expect(await isStored(url)).toBe(false);
  });
});

describe("deleteMemberPhotos", () => {
  it.each([
    ["deletes a tool photo", createListedPhoto, false],
    ["keeps a handoff photo", createHandoffPhoto, true],
    ["keeps another member's photo", () => uploadPhoto(server, BORROWER), true],
  ])("%s", async (_, createPhoto, expectedIsStored) => {
    const url = await createPhoto();
    await deleteMemberPhotos(server, LENDER.uid);
    expect(await isStored(url)).toBe(expectedIsStored);
  });
});
