import { File, Paths } from "expo-file-system";

import { fileStorage } from "@platform/fileStorage";

const source = new File(Paths.cache, "photo.jpg");

beforeEach(() => {
  source.create({ overwrite: true });
  source.write("pixels");
});

function expectMissing(key) {
  return expect(fileStorage.getFileUri(key)).rejects.toMatchObject({ code: "not-found" });
}

test("keeps a copy after the cache is cleared", async () => {
  const key = await fileStorage.saveFile(source.uri, "ada/outbox");
  source.delete();

  expect(await new File(await fileStorage.getFileUri(key)).text()).toBe("pixels");
});

test("returns a key that is relative to the document directory", async () => {
  expect(await fileStorage.saveFile(source.uri, "ada/outbox")).toMatch(
    /^ada\/outbox\/[\w-]+\.jpg$/,
  );
});

test("deleting a file is idempotent", async () => {
  const key = await fileStorage.saveFile(source.uri, "ada/outbox");
  await fileStorage.deleteFile(key);
  await fileStorage.deleteFile(key);

  await expectMissing(key);
});

test("deleting a directory is recursive and idempotent", async () => {
  const key = await fileStorage.saveFile(source.uri, "ada/outbox");
  await fileStorage.deleteDirectory("ada");
  await fileStorage.deleteDirectory("ada");

  await expectMissing(key);
});

test("deleting a directory keeps its siblings", async () => {
  const key = await fileStorage.saveFile(source.uri, "adam/outbox");
  await fileStorage.deleteDirectory("ada");

  expect(await fileStorage.getFileUri(key)).toContain(key);
});
