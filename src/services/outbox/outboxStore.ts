import { sortBy } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { outboxItemSchema, type OutboxItem } from "@/types/outbox";

import type { MemberStorage } from "../core/memberStorage";

const KEY_PREFIX = "outbox/";
const SENT_ITEM_MAX_COUNT = 50;

export interface OutboxState {
  /** Waiting and rejected items, oldest first. */
  items: OutboxItem[];
  /** Recently sent items, which a screen can show until its listener delivers them. */
  sentItems: OutboxItem[];
  /** The uploaded share of each item's photos, from 0 to 1, by item id. */
  uploadProgress: Record<string, number>;
}

/** The outbox's items. Each change reaches lasting storage before it reaches the screens. */
export class OutboxStore {
  readonly state: StoreApi<OutboxState>;

  constructor(private readonly storage: MemberStorage) {
    const items = storage
      .listKeys(KEY_PREFIX)
      .map((key) => storage.read(key, outboxItemSchema))
      .filter((item) => item !== undefined);
    this.state = createStore<OutboxState>(() => ({
      items: sortBy(items, ["sequence"]),
      sentItems: [],
      uploadProgress: {},
    }));
  }

  get items(): OutboxItem[] {
    return this.state.getState().items;
  }

  findItem(id: string): OutboxItem | undefined {
    return this.items.find((item) => item.id === id);
  }

  async saveItem(item: OutboxItem): Promise<void> {
    await this.storage.write(KEY_PREFIX + item.id, item);
    this.state.setState({ items: sortBy([...this.getOtherItems(item.id), item], ["sequence"]) });
  }

  /** Saves `item` unless it was discarded in the meantime. */
  async updateItem(item: OutboxItem): Promise<void> {
    if (this.storage.getLength(KEY_PREFIX + item.id) > 0) await this.saveItem(item);
  }

  async removeItem(item: OutboxItem, { wasSent }: { wasSent: boolean }): Promise<void> {
    await this.storage.remove(KEY_PREFIX + item.id);
    this.state.setState(({ sentItems }) => ({
      items: this.getOtherItems(item.id),
      sentItems: wasSent ? [...sentItems, item].slice(-SENT_ITEM_MAX_COUNT) : sentItems,
    }));
  }

  setUploadProgress(id: string, fraction: number): void {
    this.state.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [id]: fraction },
    }));
  }

  private getOtherItems(id: string): OutboxItem[] {
    return this.items.filter((item) => item.id !== id);
  }
}
