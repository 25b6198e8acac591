import { clamp } from "es-toolkit";
import type { Firestore } from "firebase/firestore";
import { z } from "zod";

import { LIMITS } from "@domain/limits";
import type { NearbyTool } from "@domain/search/nearestFirst";
import { splitWords } from "@domain/search/words";
import { toolSchema } from "@domain/tools/tool";

import type { Unsubscribe } from "@/types/adapters";

import type { DataObserver, DataQuery } from "../core/dataQuery";
import {
  createBrowseFinder,
  createSearchFinder,
  type BrowseRequest,
  type SearchRequest,
} from "./finders";
import { createFirestoreToolSource, type SourceSubscription } from "./firestoreToolSource";
import type { NearestToolFinder } from "./nearestToolFinder";
import type { ToolSourceFactory } from "./toolSource";

interface NearbyPages {
  tools: NearbyTool[];
  hasMore: boolean;
  /** Extends the subscription by one page. Absent once no further page can be loaded. */
  loadMore?: () => void;
}

export const BROWSE_KEY_PREFIX = "browse/";
export const BROWSE_PAGE_SIZE = 30;
/** More cards than a screen shows, so that a short first page loads no second one by itself. */
export const BROWSE_FIRST_PAGE_MIN_SIZE = 8;

export const cachedPageSchema = z.object({
  tools: z.array(toolSchema.extend({ distanceKm: z.number() })),
  hasMore: z.boolean(),
});

/** Reports the nearest tools, and again after each change among them. An error ends it. */
function subscribeToNearest(
  db: Firestore,
  observer: DataObserver<NearbyPages>,
  pageSize: number,
  createFinder: (createSource: ToolSourceFactory) => NearestToolFinder | Promise<NearestToolFinder>,
  firstPageMinSize = pageSize,
): Unsubscribe {
  const subscription: SourceSubscription = {
    isClosed: false,
    unsubscribes: [],
    onChange: enqueueUpdate,
    onError: handleError,
  };
  const pendingFinder = createFinder((filters) =>
    createFirestoreToolSource(db, filters, subscription),
  );
  let count = pageSize;
  let isFirstResult = true;
  let lastUpdate = Promise.resolve();
  let isUpdateQueued = false;

  function closeSubscription() {
    subscription.isClosed = true;
    for (const unsubscribe of subscription.unsubscribes.splice(0)) unsubscribe();
  }

  function handleError(error: unknown) {
    if (subscription.isClosed) return;
    closeSubscription();
    observer.onError(error);
  }

  async function runUpdate() {
    const finder = await pendingFinder;
    isUpdateQueued = false;
    const minCount = isFirstResult ? firstPageMinSize : count;
    const { tools, hasMore } = await finder.findNearest(count, minCount);
    if (subscription.isClosed || isUpdateQueued) return;
    isFirstResult = false;
    if (hasMore) count = Math.max(tools.length, minCount);
    const loadMore = () => {
      count = Math.max(count, tools.length + pageSize);
      enqueueUpdate();
    };
    observer.onData({ tools, hasMore, ...(tools.length === count && { loadMore }) }, true);
  }

  function enqueueUpdate() {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    lastUpdate = lastUpdate.then(runUpdate).catch(handleError);
  }

  enqueueUpdate();
  return closeSubscription;
}

/** A new subscription's first page is no shorter than the page that `getShownCount` reports. */
export function createBrowseQuery(
  request: BrowseRequest,
  getShownCount = () => 0,
): DataQuery<NearbyPages> {
  const { center, radiusKm, category, blockedIds } = request;
  return {
    key:
      BROWSE_KEY_PREFIX + [center.lat, center.lng, radiusKm, category, blockedIds.length].join("/"),
    cache: {
      schema: cachedPageSchema,
      trim: ({ tools, hasMore }) => ({
        tools: tools.slice(0, BROWSE_PAGE_SIZE),
        hasMore: hasMore || tools.length > BROWSE_PAGE_SIZE,
      }),
    },
    subscribe: (db, observer) =>
      subscribeToNearest(
        db,
        observer,
        BROWSE_PAGE_SIZE,
        (createSource) => createBrowseFinder(createSource, request),
        clamp(getShownCount(), BROWSE_FIRST_PAGE_MIN_SIZE, BROWSE_PAGE_SIZE),
      ),
  };
}

/** Not cached, since each pan of the map would add an entry. */
export function createMapAreaQuery(request: BrowseRequest): DataQuery<NearbyPages> {
  const { key, subscribe } = createBrowseQuery(request);
  return { key: `map/${key}`, subscribe };
}

/** `request.text` must pass `isSearchable`. */
export function createSearchQuery(request: SearchRequest): DataQuery<NearbyPages> {
  const { center, zip, text, blockedIds } = request;
  return {
    key: ["search", center.lat, center.lng, zip, blockedIds.length, ...splitWords(text)].join(" "),
    subscribe: (db, observer) =>
      subscribeToNearest(db, observer, LIMITS.searchResultMaxCount, (createSource) =>
        createSearchFinder(createSource, request),
      ),
  };
}
