import type { FileStorage, MediaStore } from "@/types/adapters";
import { createMissingFileError } from "@platform/fileStorage";

const CACHE_NAME = "files";
const BASE_URL = `${window.location.origin}/files/`;

const objectUrlsByKey = new Map<string, string>();

export const fileStorage: FileStorage = {
  async saveFile(sourceUri, directory) {
    const key = `${directory}/${crypto.randomUUID()}`;
    const [cache, source] = await Promise.all([caches.open(CACHE_NAME), fetch(sourceUri)]);
    await cache.put(BASE_URL + key, new Response(await source.blob()));
    return key;
  },

  async getFileUri(key) {
    const blob = await (await caches.match(BASE_URL + key))?.blob();
    if (!blob) throw createMissingFileError();
    const objectUrl = objectUrlsByKey.get(key) ?? URL.createObjectURL(blob);
    objectUrlsByKey.set(key, objectUrl);
    return objectUrl;
  },

  async deleteFile(key) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(BASE_URL + key);
  },

  async deleteDirectory(directory) {
    const cache = await caches.open(CACHE_NAME);
    const entries = (await cache.keys()).filter(({ url }) =>
      url.startsWith(`${BASE_URL}${directory}/`),
    );
    await Promise.all(entries.map((entry) => cache.delete(entry)));
  },
};

/** Keeps photos in this browser. A service worker serves them at URLs that survive a reload. */
export async function createLocalMediaStore(): Promise<MediaStore> {
  await navigator.serviceWorker.register("/fileServiceWorker.js");
  await navigator.serviceWorker.ready;
  return {
    async upload(localUri, _path, options) {
      const key = await fileStorage.saveFile(localUri, "media");
      options?.onProgress?.(1);
      return BASE_URL + key;
    },
    remove: (url) => fileStorage.deleteFile(url.slice(BASE_URL.length)),
  };
}
