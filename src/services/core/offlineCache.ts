import { groupBy, maxBy, sortBy, sumBy } from "es-toolkit";
import { z } from "zod";

import { LIMITS } from "@domain/limits";

import type { DataQuery } from "./dataQuery";
import { STORAGE_PREFIX, type KeyValueStore, type MemberStorage } from "./memberStorage";

const KEY_PREFIX = "cache/";
/** Eviction parses every entry, so it frees enough room to run rarely. */
const EVICTION_TARGET_LENGTH = LIMITS.offlineCacheMaxLength * 0.75;

const entrySchema = z.object({ savedAt: z.number(), isPinned: z.boolean(), data: z.unknown() });

/** The first segment of the query key in `storageKey`, such as "browse" or "loans". */
function getGroupName(storageKey: string): string {
  return storageKey.split(/[/#]/)[1] ?? "";
}

/**
 * Removes the cache of every member but `currentUid`. Firebase Auth can end a session without a
 * sign-out, as after a password reset. Drafts and unsent items stay for that member's return.
 */
export async function removeOtherMembersCaches(
  store: KeyValueStore,
  currentUid: string | null,
): Promise<void> {
  const cacheKeyPattern = new RegExp(`^${STORAGE_PREFIX}([^/]+)/${KEY_PREFIX}`);
  const staleKeys = (await store.getAllKeys()).filter((key) => {
    const uid = cacheKeyPattern.exec(key)?.[1];
    return uid !== undefined && uid !== currentUid;
  });
  if (staleKeys.length > 0) await store.multiRemove(staleKeys);
}

/**
 * The last server result of each cached query. Eviction takes the oldest entry of the largest
 * group, so that browsing many tools never displaces the member's loans and chats.
 */
export class OfflineCache {
  constructor(private readonly storage: MemberStorage) {}

  read<T>({ key, cache }: DataQuery<T>): T | undefined {
    return cache && this.readData(KEY_PREFIX + key, cache.schema);
  }

  /** Every cached result that matches `schema`, of the queries whose key has `queryKeyPrefix`. */
  readAll<T>(queryKeyPrefix: string, schema: z.ZodType<T>): T[] {
    return this.storage
      .listKeys(KEY_PREFIX + queryKeyPrefix)
      .map((key) => this.readData(key, schema))
      .filter((data) => data !== undefined);
  }

  async write<T>({ key, cache }: DataQuery<T>, result: T): Promise<void> {
    if (!cache) return;
    const data = cache.trim?.(result) ?? result;
    if (JSON.stringify(data).length > LIMITS.offlineCacheEntryMaxLength) {
      return this.storage.remove(KEY_PREFIX + key);
    }
    const entry = { savedAt: Date.now(), isPinned: cache.isPinned ?? false, data };
    await this.storage.write(KEY_PREFIX + key, entry);
    await this.evictOldEntries();
  }

  private readData<T>(storageKey: string, schema: z.ZodType<T>): T | undefined {
    const entry = this.storage.read(storageKey, entrySchema);
    return entry && schema.safeParse(entry.data).data;
  }

  private async evictOldEntries(): Promise<void> {
    const keys = this.storage.listKeys(KEY_PREFIX);
    let totalLength = sumBy(keys, (key) => this.storage.getLength(key));
    if (totalLength <= LIMITS.offlineCacheMaxLength) return;

    const entries = keys.map((key) => ({
      key,
      length: this.storage.getLength(key),
      savedAt: 0,
      isPinned: false,
      ...this.storage.read(key, entrySchema),
    }));
    const candidates = sortBy(entries, ["savedAt"]).filter((entry) => !entry.isPinned);
    const groups = Object.values(groupBy(candidates, ({ key }) => getGroupName(key)));
    const removals: Promise<void>[] = [];
    while (totalLength > EVICTION_TARGET_LENGTH) {
      const largestGroup = maxBy(groups, (group) => sumBy(group, ({ length }) => length));
      const oldestEntry = largestGroup?.shift();
      if (!oldestEntry) break;
      totalLength -= oldestEntry.length;
      removals.push(this.storage.remove(oldestEntry.key));
    }
    await Promise.all(removals);
  }
}
