import { range, sumBy } from "es-toolkit";
import { z } from "zod";

import { MemberStorage } from "@/services/core/memberStorage";
import { OfflineCache } from "@/services/core/offlineCache";
import { timestampSchema } from "@domain/common/schemas";
import { LIMITS } from "@domain/limits";

import { createKeyValueStore } from "../../support/memoryStorage";

const LARGE_TEXT = "x".repeat(100_000);

let values, cache;

beforeEach(async () => {
  values = new Map();
  cache = await openCache();
});

async function openCache(uid = "ana") {
  const storage = new MemberStorage(createKeyValueStore(values), uid);
  await storage.load();
  return new OfflineCache(storage);
}

function createQuery(key, options = {}) {
  return { key, cache: { schema: z.string(), ...options } };
}

async function overfillCache() {
  for (const index of range(40)) await cache.write(createQuery(`browse/${index}`), LARGE_TEXT);
}

test("a date is a Date again after a restart", async () => {
  const query = createQuery("date", { schema: timestampSchema });
  await cache.write(query, new Date(5000));
  expect((await openCache()).read(query)).toEqual(new Date(5000));
});

test("a member cannot read another's entries", async () => {
  await cache.write(createQuery("notices"), "private");
  expect((await openCache("an")).read(createQuery("notices"))).toBeUndefined();
});

describe("eviction", () => {
  it("keeps the stored length within the limit", async () => {
    await overfillCache();
    const storedLength = sumBy([...values.values()], (json) => json.length);
    expect(storedLength).toBeLessThanOrEqual(LIMITS.offlineCacheMaxLength);
  });

  it("removes the oldest entries first", async () => {
    await overfillCache();
    expect(cache.read(createQuery("browse/0"))).toBeUndefined();
    expect(cache.read(createQuery("browse/39"))).toBe(LARGE_TEXT);
  });

  it("keeps an older chat while browsing fills the cache", async () => {
    const query = createQuery("loans/1/messages#30");
    await cache.write(query, "The gate code is 1234");
    await overfillCache();
    expect(cache.read(query)).toBe("The gate code is 1234");
  });

  it("keeps a pinned entry", async () => {
    const query = createQuery("browse/pinned", { isPinned: true });
    await cache.write(query, LARGE_TEXT);
    await overfillCache();
    expect(cache.read(query)).toBe(LARGE_TEXT);
  });
});

test("an oversized result removes the outdated entry instead of being stored", async () => {
  await cache.write(createQuery("notices"), "outdated");
  await cache.write(createQuery("notices"), "x".repeat(LIMITS.offlineCacheEntryMaxLength));
  expect(values.size).toBe(0);
});

test.each(["", "null", "[]", '{"savedAt":1,"isPin', '{"savedAt":1,"isPinned":false,"data":7}'])(
  "the damaged entry %p is skipped",
  async (json) => {
    await cache.write(createQuery("tools/intact"), "Drill");
    values.set("overfence/v1/ana/cache/tools/damaged", json);
    expect((await openCache()).readAll("tools/", z.string())).toEqual(["Drill"]);
  },
);
