import type { QueryClient } from "@tanstack/react-query";

import type { Unsubscribe } from "@/types/adapters";
import { hasErrorCode } from "@/utils/errors";

import type { DataQuery } from "./dataQuery";
import type { OfflineCache } from "./offlineCache";
import type { Services } from "./services";

const RETRY_DELAY_MS = 2000;

export interface QueryState<T> {
  data?: T;
  /** Whether the current subscription has heard from the server. */
  isSynced: boolean;
  hasFailed?: boolean;
}

interface Subscription {
  referenceCount: number;
  hasFailed: boolean;
  unsubscribe: Unsubscribe;
  resubscribe: () => Unsubscribe;
}

/** Keeps one subscription per query in use, and feeds its results to the caches. */
export class LiveQueries {
  private readonly subscriptions = new Map<string, Subscription>();

  constructor(
    private readonly services: Services,
    private readonly queryClient: QueryClient,
    private readonly offlineCache: OfflineCache,
    private readonly uid: string,
  ) {}

  getQueryKey(query: { key: string }): string[] {
    return [this.uid, query.key];
  }

  getState<T>(query: DataQuery<T>): QueryState<T> {
    const state = this.queryClient.getQueryData<QueryState<T>>(this.getQueryKey(query));
    return state ?? { data: this.offlineCache.read(query), isSynced: false };
  }

  /** Changes what screens show until the next snapshot, as for an optimistic update. */
  updateState<T>(query: DataQuery<T>, changes: Partial<QueryState<T>>): void {
    this.queryClient.setQueryData(this.getQueryKey(query), { ...this.getState(query), ...changes });
  }

  /** Keeps `query` subscribed until the returned function is called. */
  retain<T>(query: DataQuery<T>): Unsubscribe {
    const subscription = this.subscriptions.get(query.key) ?? {
      referenceCount: 0,
      hasFailed: false,
      unsubscribe: this.subscribe(query),
      resubscribe: () => this.subscribe(query),
    };
    subscription.referenceCount += 1;
    this.subscriptions.set(query.key, subscription);

    return () => {
      subscription.referenceCount -= 1;
      if (subscription.referenceCount > 0) return;
      subscription.unsubscribe();
      // Otherwise a revisit would render the old data as synced, and then again as not synced.
      if (this.subscriptions.delete(query.key)) this.updateState(query, { isSynced: false });
    };
  }

  restart(key: string): void {
    const subscription = this.subscriptions.get(key);
    if (!subscription) return;
    subscription.unsubscribe();
    subscription.hasFailed = false;
    subscription.unsubscribe = subscription.resubscribe();
  }

  restartFailed(): void {
    for (const [key, { hasFailed }] of this.subscriptions) if (hasFailed) this.restart(key);
  }

  close(): void {
    for (const subscription of this.subscriptions.values()) subscription.unsubscribe();
    this.subscriptions.clear();
    this.queryClient.removeQueries({ queryKey: [this.uid] });
  }

  private subscribe<T>(query: DataQuery<T>): Unsubscribe {
    const { connectivity, firebase, reportError } = this.services;
    let isSynced = false;
    let isActive = true;
    this.updateState(query, { isSynced, hasFailed: false });
    const cancelStallTimer = connectivity.startStallTimer();

    const unsubscribe = query.subscribe(firebase.db, {
      onData: (data, isFromServer) => {
        // After an offline start the SDK reports everything as empty. Keep the cached data.
        if (!isFromServer && !isSynced) return;
        isSynced = true;
        cancelStallTimer();
        this.updateState(query, { data, isSynced, hasFailed: false });
        if (isFromServer) this.offlineCache.write(query, data).catch(reportError);
        if (isFromServer !== connectivity.isOnline) void connectivity.check();
      },
      onError: async (error) => {
        const subscription = this.subscriptions.get(query.key);
        if (subscription) subscription.hasFailed = true;
        const isOnline = await connectivity.check();
        if (isActive) this.updateState(query, { isSynced: false, hasFailed: true });
        // When offline, `restartFailed` follows the reconnection.
        if (!isOnline) return;
        setTimeout(() => {
          // A suspension or password reset denies every query just before the screens release it.
          if (!isActive) return;
          if (hasErrorCode(error, "unavailable", "deadline-exceeded")) this.restart(query.key);
          else reportError(error);
        }, RETRY_DELAY_MS);
      },
    });

    return () => {
      isActive = false;
      cancelStallTimer();
      unsubscribe();
    };
  }
}
