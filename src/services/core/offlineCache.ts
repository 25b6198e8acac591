import { sortBy, sumBy } from "es-toolkit";
import { z } from "zod";

import { LIMITS } from "@domain/limits";

import type { DataQuery } from "./dataQuery";
import type { MemberStorage } from "./memberStorage";

const KEY_PREFIX = "cache/";
/** Eviction parses every entry, so it frees enough room to run rarely. */
const EVICTION_TARGET_LENGTH = LIMITS.offlineCacheMaxLength * 0.75;

const entrySchema = z.object({ savedAt: z.number(), isPinned: z.boolean(), data: z.unknown() });

/** The last server result of each cached query, bounded by evicting the least recently saved. */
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

    const candidates = keys
      .map((key) => ({ key, savedAt: 0, isPinned: false, ...this.storage.read(key, entrySchema) }))
      .filter((entry) => !entry.isPinned);
    const removals: Promise<void>[] = [];
    for (const { key } of sortBy(candidates, ["savedAt"])) {
      if (totalLength <= EVICTION_TARGET_LENGTH) break;
      totalLength -= this.storage.getLength(key);
      removals.push(this.storage.remove(key));
    }
    await Promise.all(removals);
  }
}
