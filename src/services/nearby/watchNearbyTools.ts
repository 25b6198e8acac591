import type { Firestore } from "firebase/firestore";

import type { GeoPoint } from "@domain/common/geo";
import type { ToolCategory } from "@domain/tools/tool";

import { createLiveToolSource } from "./firestoreToolSource";
import { NearestToolFinder, type NearestTools } from "./nearestToolFinder";
import type { ToolSource } from "./toolSource";

export interface BrowseRequest {
  center: GeoPoint;
  radiusKm: number;
  category?: ToolCategory;
  blockedOwnerIds: readonly string[];
}

export interface NearbyToolsWatcher {
  /** Sets how many of the nearest tools to report. The first call starts the queries. */
  setCount(count: number): void;
  stop(): void;
}

const INITIAL_RADIUS_KM = 1;

export function createBrowseFinder(source: ToolSource, request: BrowseRequest): NearestToolFinder {
  return new NearestToolFinder(source, {
    ...request,
    initialRadiusKm: Math.min(INITIAL_RADIUS_KM, request.radiusKm / 2),
    isAccepted: (tool) => !request.blockedOwnerIds.includes(tool.ownerId),
  });
}

/** Reports the nearest tools, and again after each change among them. An error stops it. */
export function watchNearbyTools(
  db: Firestore,
  request: BrowseRequest,
  onResult: (result: NearestTools) => void,
  onError: (error: Error) => void,
): NearbyToolsWatcher {
  const abortController = new AbortController();
  const { signal } = abortController;
  const listener = { signal, onChange: enqueueUpdate, onError: handleError };
  const finder = createBrowseFinder(createLiveToolSource(db, request, listener), request);
  let count = 0;
  let lastUpdate = Promise.resolve();
  let isUpdateQueued = false;

  function handleError(error: Error) {
    if (signal.aborted) return;
    abortController.abort();
    onError(error);
  }

  async function runUpdate() {
    isUpdateQueued = false;
    const result = await finder.findNearest(count);
    if (!signal.aborted && !isUpdateQueued) onResult(result);
  }

  function enqueueUpdate() {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    lastUpdate = lastUpdate.then(runUpdate).catch(handleError);
  }

  return {
    setCount(newCount) {
      count = newCount;
      enqueueUpdate();
    },
    stop: () => abortController.abort(),
  };
}
