import { uniqBy } from "es-toolkit";

import type { CommandName, CommandResult } from "@domain/commands";
import { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";

import type { CommandDraft, OutboxItem } from "@/types/outbox";

import type { MemberStorage } from "../core/memberStorage";
import type { Services } from "../core/services";
import { OutboxStore } from "./outboxStore";
import { sendItem } from "./sendItem";

const RETRY_BASE_DELAY_MS = 250;
const RETRY_MAX_DELAY_MS = 60_000;
const QUEUED = { status: "queued" } as const;

type SubmitOutcome<Result> = { status: "sent"; result: Result } | { status: "queued" };
type AttemptOutcome = SubmitOutcome<unknown> | { status: "rejected"; error: DomainError };

/** Clears the photo URLs too, since the server deletes an upload that stays unused for days. */
function resetItem(item: OutboxItem): OutboxItem {
  if (item.kind === "message") return { ...item, rejection: null };
  const photos = item.photos.map((photo) => ({ ...photo, url: null }));
  return { ...item, photos, rejection: null };
}

/** A durable queue that sends each item exactly once, in order per `orderingKey`. */
export class Outbox {
  readonly store: OutboxStore;
  private readonly abortController = new AbortController();
  /** The attempt in flight for each ordering key. */
  private readonly attempts = new Map<string, { id: string; outcome: Promise<AttemptOutcome> }>();
  private nextSequence: number;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    storage: MemberStorage,
    private readonly uid: string,
  ) {
    this.store = new OutboxStore(storage);
    this.nextSequence = (this.store.items.at(-1)?.sequence ?? 0) + 1;
  }

  /** Resolves once the message is stored, without waiting for the network. */
  async enqueueMessage(conversationPath: string, text: string): Promise<void> {
    const baseFields = this.createBaseFields(`${conversationPath}/messages`);
    await this.store.saveItem({ ...baseFields, kind: "message", conversationPath, text });
    this.flush();
  }

  /**
   * Stores a command and, while online, waits for its first attempt. If that is rejected while
   * `isFormOpen`, the item is dropped and the `DomainError` thrown, since the form holds the input.
   */
  async submitCommand<Name extends CommandName>(
    draft: CommandDraft<Name>,
    isFormOpen = () => true,
  ): Promise<SubmitOutcome<CommandResult<Name>>> {
    const { orderingKey, photosField = "photoUrls" } = draft;
    const baseFields = this.createBaseFields(orderingKey);
    const photos = await this.copyPhotos(baseFields.id, draft.photos ?? []);
    await this.store.saveItem({ ...draft, ...baseFields, kind: "command", photos, photosField });
    this.flush();

    const attempt = this.attempts.get(orderingKey);
    if (attempt?.id !== baseFields.id) return QUEUED;
    const { connectivity } = this.services;
    const outcome = await connectivity.awaitResponse(attempt.outcome).catch(() => QUEUED);
    if (outcome.status !== "rejected") return outcome as SubmitOutcome<CommandResult<Name>>;
    if (!isFormOpen()) return QUEUED;
    await this.discardItem(attempt.id);
    throw outcome.error;
  }

  async retryItem(id: string): Promise<void> {
    const item = this.store.findItem(id);
    if (item) await this.store.updateItem(resetItem(item));
    this.flush();
  }

  async discardItem(id: string): Promise<void> {
    const item = this.store.findItem(id);
    if (item) await this.removeItem(item, { wasSent: false });
  }

  /** Starts sending the oldest waiting item of each ordering key that has no attempt in flight. */
  flush(): void {
    if (this.abortController.signal.aborted || !this.services.connectivity.isOnline) return;
    const waitingItems = this.store.items.filter((item) => item.rejection === null);
    for (const item of uniqBy(waitingItems, ({ orderingKey }) => orderingKey)) {
      if (this.attempts.has(item.orderingKey)) continue;
      this.attempts.set(item.orderingKey, { id: item.id, outcome: this.runAttempt(item) });
    }
  }

  close(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  private createBaseFields(orderingKey: string) {
    if (this.store.items.length >= LIMITS.outboxMaxItemCount) {
      throw new DomainError(
        "resource-exhausted",
        `${LIMITS.outboxMaxItemCount} items are already waiting to send. Reconnect first.`,
      );
    }
    const id = this.services.createId();
    const sequence = this.nextSequence++;
    return { id, orderingKey, sequence, createdAt: new Date(), rejection: null };
  }

  private getPhotoDirectory(id: string): string {
    return `${this.uid}/outbox/${id}`;
  }

  private copyPhotos(id: string, photos: { uri: string; path: string }[]) {
    const { fileStorage } = this.services.adapters;
    return Promise.all(
      photos.map(async ({ uri, path }) => {
        const fileKey = await fileStorage.saveFile(uri, this.getPhotoDirectory(id));
        return { fileKey, path, url: null };
      }),
    );
  }

  private async removeItem(item: OutboxItem, options: { wasSent: boolean }): Promise<void> {
    await this.store.removeItem(item, options);
    if (item.kind === "command" && item.photos.length > 0) {
      const { adapters, reportError } = this.services;
      const directory = this.getPhotoDirectory(item.id);
      await adapters.fileStorage.deleteDirectory(directory).catch(reportError);
    }
  }

  private async runAttempt(item: OutboxItem): Promise<AttemptOutcome> {
    const outcome = await this.deliverItem(item).catch(() => QUEUED);
    this.attempts.delete(item.orderingKey);
    if (outcome.status === "queued") {
      this.scheduleRetry();
    } else {
      this.failureCount = 0;
      this.flush();
    }
    return outcome;
  }

  private async deliverItem(item: OutboxItem): Promise<AttemptOutcome> {
    const { services, store, uid } = this;
    const { signal } = this.abortController;
    try {
      const result = await sendItem({ services, store, uid, signal }, item);
      await this.removeItem(item, { wasSent: true });
      return { status: "sent", result };
    } catch (error) {
      // The SDK omits the ID token when it cannot refresh it, so "unauthenticated" is not final.
      if (!(error instanceof DomainError) || error.code === "unauthenticated") throw error;
      await store.updateItem({ ...item, rejection: error.message });
      return { status: "rejected", error };
    }
  }

  private scheduleRetry(): void {
    if (this.abortController.signal.aborted) return;
    void this.services.connectivity.check();
    const delayMs = Math.min(RETRY_BASE_DELAY_MS * 2 ** this.failureCount, RETRY_MAX_DELAY_MS);
    this.failureCount += 1;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.flush(), delayMs);
  }
}
