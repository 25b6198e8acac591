import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { attempt } from "es-toolkit";
import type { z } from "zod";

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "getItem" | "setItem" | "removeItem" | "multiRemove"
>;

/** Part of every key. A change of format needs a new version and a migration from the old keys. */
export const STORAGE_PREFIX = "overfence/v1/";

/** One member's JSON values in AsyncStorage, mirrored in memory so that reads are synchronous. */
export class MemberStorage {
  private readonly values = new Map<string, string>();
  private readonly prefix: string;
  private isCleared = false;

  constructor(
    private readonly store: KeyValueStore,
    uid: string,
  ) {
    this.prefix = `${STORAGE_PREFIX}${uid}/`;
  }

  /** Reads each key on its own, so that one unreadable value costs no other. */
  async load(): Promise<void> {
    const storeKeys = await this.listStoreKeys();
    await Promise.allSettled(
      storeKeys.map(async (storeKey) => {
        const json = await this.store.getItem(storeKey);
        if (json !== null) this.values.set(storeKey.slice(this.prefix.length), json);
      }),
    );
  }

  listKeys(keyPrefix: string): string[] {
    return [...this.values.keys()].filter((key) => key.startsWith(keyPrefix));
  }

  getLength(key: string): number {
    return this.values.get(key)?.length ?? 0;
  }

  /** Returns undefined when the value is absent, is not JSON or does not match `schema`. */
  read<T>(key: string, schema: z.ZodType<T>): T | undefined {
    const json = this.values.get(key);
    if (json === undefined) return undefined;
    const [error, value] = attempt(() => JSON.parse(json) as unknown);
    return error ? undefined : schema.safeParse(value).data;
  }

  async write(key: string, value: unknown): Promise<void> {
    if (this.isCleared) return;
    const json = JSON.stringify(value);
    this.values.set(key, json);
    await this.store.setItem(this.prefix + key, json);
  }

  async remove(key: string): Promise<void> {
    this.values.delete(key);
    await this.store.removeItem(this.prefix + key);
  }

  /** Removes every value, and ignores writes that are still on their way. */
  async clear(): Promise<void> {
    this.isCleared = true;
    this.values.clear();
    const storeKeys = await this.listStoreKeys();
    if (storeKeys.length > 0) await this.store.multiRemove(storeKeys);
  }

  private async listStoreKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}
