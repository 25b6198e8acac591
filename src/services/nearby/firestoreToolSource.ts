import { invariant } from "es-toolkit";
import {
  collection,
  documentId,
  type Firestore,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QuerySnapshot,
  startAfter,
  type Unsubscribe,
  where,
} from "firebase/firestore";

import { LIMITS } from "@domain/limits";
import { toolSchema } from "@domain/tools/tool";

import { parseSnapshot } from "../core/dataQuery";
import type { Region } from "./regions";
import type { ToolFilters, ToolSource } from "./toolSource";

export interface SourceSubscription {
  isClosed: boolean;
  /** One entry for each listener that a source has opened. */
  unsubscribes: Unsubscribe[];
  onChange: () => void;
  onError: (error: unknown) => void;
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

/** Every read stays open as a listener, so live updates need no second read. */
export function createFirestoreToolSource(
  db: Firestore,
  filters: ToolFilters,
  subscription: SourceSubscription,
): ToolSource {
  const { unsubscribes, onChange, onError } = subscription;
  const assertOpen = () => invariant(!subscription.isClosed, "The subscription is closed.");
  return {
    async count(region, maxCount) {
      assertOpen();
      const snapshot = await getCountFromServer(createToolQuery(db, filters, region, maxCount));
      return snapshot.data().count;
    },
    read: (region, maxCount, onTools) =>
      new Promise((resolve, reject) => {
        assertOpen();
        const handleSnapshot = ({ metadata, docs }: QuerySnapshot) => {
          // A cached snapshot may lack tools that are in the region.
          if (metadata.fromCache) return;
          try {
            onTools(docs.map((document) => parseSnapshot(document, toolSchema)));
            resolve();
            onChange();
          } catch (error) {
            onError(error);
          }
        };
        const unsubscribe = onSnapshot(
          createToolQuery(db, filters, region, maxCount),
          { includeMetadataChanges: true },
          handleSnapshot,
          onError,
        );
        unsubscribes.push(unsubscribe);
      }),
  };
}
