import {
  collection,
  documentId,
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QuerySnapshot,
  startAfter,
  where,
} from "firebase/firestore";

import { LIMITS } from "@domain/limits";
import { type Tool, type ToolCategory, toolSchema } from "@domain/tools/tool";

import type { Region, ToolSource } from "./toolSource";

export interface ToolFilters {
  category?: ToolCategory;
  zip?: string;
  /** Selects tools that have any of these search keys. */
  searchKeys?: string[];
}

export interface SourceListener {
  /** Stops every listener of the source. */
  signal: AbortSignal;
  onChange: () => void;
  onError: (error: Error) => void;
}

function createToolQuery(
  db: Firestore,
  { category, zip, searchKeys }: ToolFilters,
  { box, after }: Region,
  maxCount: number,
): Query {
  return query(
    collection(db, "tools"),
    where("isListed", "==", true),
    ...(category ? [where("category", "==", category)] : []),
    ...(zip ? [where("zip", "==", zip)] : []),
    ...(searchKeys ? [where("searchKeys", "array-contains-any", searchKeys)] : []),
    where("pickupLat", ">=", box.south),
    where("pickupLat", "<=", box.north),
    where("pickupLng", ">=", box.west),
    where("pickupLng", "<=", box.east),
    orderBy("pickupLat"),
    orderBy("pickupLng"),
    orderBy(documentId()),
    ...(after ? [startAfter(...after)] : []),
    limit(Math.min(maxCount, LIMITS.toolQueryMaxCount)),
  );
}

function parseTools(snapshot: QuerySnapshot): Tool[] {
  return snapshot.docs.map((document) => toolSchema.parse({ ...document.data(), id: document.id }));
}

export function createToolSource(db: Firestore, filters: ToolFilters): ToolSource {
  return {
    isLive: false,
    async count(box, maxCount) {
      const snapshot = await getCountFromServer(createToolQuery(db, filters, { box }, maxCount));
      return snapshot.data().count;
    },
    async read(region, maxCount, onTools) {
      onTools(parseTools(await getDocsFromServer(createToolQuery(db, filters, region, maxCount))));
    },
  };
}

/** A source whose every read stays open as a listener, so live updates need no second read. */
export function createLiveToolSource(
  db: Firestore,
  filters: ToolFilters,
  { signal, onChange, onError }: SourceListener,
): ToolSource {
  return {
    ...createToolSource(db, filters),
    isLive: true,
    read: (region, maxCount, onTools) =>
      new Promise((resolve, reject) => {
        const abortError = new Error("The tool source was stopped by its signal.");
        if (signal.aborted) throw abortError;
        const unsubscribe = onSnapshot(
          createToolQuery(db, filters, region, maxCount),
          { includeMetadataChanges: true },
          (snapshot) => {
            // A cached snapshot may lack tools that are in the region.
            if (snapshot.metadata.fromCache) return;
            onTools(parseTools(snapshot));
            resolve();
            onChange();
          },
          onError,
        );
        signal.addEventListener("abort", () => {
          unsubscribe();
          reject(abortError);
        });
      }),
  };
}
