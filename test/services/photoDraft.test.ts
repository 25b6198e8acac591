import { MemberStorage } from "@/services/core/memberStorage";
import { PhotoDraft } from "@/services/photos/photoDraft";

import { createKeyValueStore } from "../support/memoryStorage";

let files;
let storedValues;
let photoPicker;

const fileStorage = {
  async saveFile(sourceUri, directory) {
    const key = `${directory}/${sourceUri}`;
    files.set(key, `stored:${sourceUri}`);
    return key;
  },
  getFileUri: async (key) => files.get(key) ?? Promise.reject(new Error(`No file has key ${key}.`)),
  deleteFile: async (key) => files.delete(key),
  async deleteDirectory(directory) {
    for (const key of files.keys()) if (key.startsWith(`${directory}/`)) files.delete(key);
  },
};

beforeEach(() => {
  files = new Map();
  storedValues = new Map();
  photoPicker = { takePhoto: jest.fn(), getPendingPhotos: async () => ["pending.jpg"] };
});

/** Creates the draft with nothing in memory, as after a restart. */
async function createDraft(options = {}) {
  const storage = new MemberStorage(createKeyValueStore(storedValues), "member");
  await storage.load();
  return new PhotoDraft(
    { fileStorage, photoPicker },
    { uid: "member", storage },
    { key: "form", maxCount: 3, ...options },
  );
}

async function openDraft(options) {
  const draft = await createDraft(options);
  await draft.restore();
  return draft;
}

function getUris(draft) {
  return draft.store.getState().photos.map(({ uri }) => uri);
}

/** Opens the camera and never returns from it, as when Android ends the app. */
function openCameraWithoutResult(draft) {
  return new Promise((resolve) => {
    photoPicker.takePhoto.mockImplementation(() => new Promise(() => resolve()));
    draft.pickPhotos("camera");
  });
}

test("photos keep their order across a restart", async () => {
  const draft = await openDraft();
  await draft.addFiles(["a.jpg", "b.jpg"]);

  await draft.movePhoto(draft.store.getState().photos[1], 0);

  expect(getUris(await openDraft())).toEqual(["stored:b.jpg", "stored:a.jpg"]);
});

test("a photo taken after Android ended the app joins the earlier ones", async () => {
  const draft = await openDraft();
  await draft.addFiles(["a.jpg"]);

  await openCameraWithoutResult(draft);

  expect(getUris(await openDraft())).toEqual(["stored:a.jpg", "stored:pending.jpg"]);
});

test("isPicking is true until a pending photo is added", async () => {
  await openCameraWithoutResult(await openDraft());
  const draft = await createDraft();
  const states = [];
  draft.store.subscribe((state) => states.push(state));

  await draft.restore();

  expect(states.find(({ photos }) => photos.length === 1).isPicking).toBe(true);
});

test("a pending photo is not added to another form's draft", async () => {
  await openCameraWithoutResult(await openDraft());

  expect(getUris(await openDraft({ key: "otherForm" }))).toEqual([]);
});

test("a photo whose file is missing is dropped", async () => {
  const draft = await openDraft();
  await draft.addFiles(["a.jpg", "b.jpg"]);

  files.delete(draft.store.getState().photos[0].id);

  expect(getUris(await openDraft())).toEqual(["stored:b.jpg"]);
});

test("a draft holds at most maxCount photos", async () => {
  const draft = await openDraft({ maxCount: 2, initialUrls: ["uploaded.jpg"] });

  await draft.addFiles(["a.jpg", "b.jpg"]);

  expect(getUris(draft)).toEqual(["uploaded.jpg", "stored:a.jpg"]);
});

test("undoing every change leaves no stored draft", async () => {
  const draft = await openDraft({ initialUrls: ["uploaded.jpg"] });
  await draft.addFiles(["a.jpg"]);

  await draft.removePhoto(draft.store.getState().photos[1]);

  expect([...storedValues, ...files]).toEqual([]);
});

test("clear deletes the stored draft and its files", async () => {
  const draft = await openDraft();
  await draft.addFiles(["a.jpg"]);

  await draft.clear();

  expect([...storedValues, ...files]).toEqual([]);
});

test("the error of a partly readable selection is thrown after its photos are added", async () => {
  const draft = await openDraft();
  const error = new Error("Cannot decode b.dng.");
  photoPicker.pickFromLibrary = async () => ({ status: "picked", uris: ["a.jpg"], error });

  await expect(draft.pickPhotos("library")).rejects.toBe(error);
  expect(getUris(draft)).toEqual(["stored:a.jpg"]);
});

test("a denied camera is recorded in the state", async () => {
  const draft = await openDraft();
  photoPicker.takePhoto.mockResolvedValue({ status: "denied" });

  await draft.pickPhotos("camera");

  expect(draft.store.getState()).toMatchObject({ isCameraDenied: true, isPicking: false });
});
