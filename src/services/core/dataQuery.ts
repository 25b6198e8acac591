import {
  doc,
  limit,
  onSnapshot,
  query,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type SnapshotMetadata,
} from "firebase/firestore";
import { z } from "zod";

import type { Unsubscribe } from "@/types/adapters";

export interface DataObserver<T> {
  /** `isFromServer` is false for data from the SDK's memory, which may be incomplete. */
  onData: (data: T, isFromServer: boolean) => void;
  onError: (error: unknown) => void;
}

/** A description of live data. Queries with the same `key` share one subscription. */
export interface DataQuery<T> {
  key: string;
  /** If present, results are copied to the offline cache and parsed back with `schema`. */
  cache?: {
    /** Hooks create their query on every render, so a derived schema should be a getter. */
    readonly schema: z.ZodType<T>;
    /** Exempts the entry from eviction. */
    isPinned?: boolean;
    /** Selects the part of a result to store. */
    trim?: (data: T) => T;
  };
  subscribe: (db: Firestore, observer: DataObserver<T>) => Unsubscribe;
}

/** Without metadata changes, a server snapshot equal to the SDK's own copy is never delivered. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };
const DENIAL_RETRY_BASE_DELAY_MS = 2000;

export function parseSnapshot<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

function createSnapshotListener<Snapshot extends { metadata: SnapshotMetadata }, T>(
  observer: DataObserver<T>,
  parse: (snapshot: Snapshot) => T,
) {
  return (snapshot: Snapshot) => {
    try {
      observer.onData(parse(snapshot), !snapshot.metadata.fromCache);
    } catch (error) {
      observer.onError(error);
    }
  };
}

/** A denial ends a listener but can be lifted, as when a tool is resumed, so it is retried. */
function subscribeToDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
  observer: DataObserver<T | null>,
): Unsubscribe {
  let denialCount = 0;
  let unsubscribe: Unsubscribe;
  const emitSnapshot = createSnapshotListener(observer, (snapshot: DocumentSnapshot) =>
    snapshot.exists() ? parseSnapshot(snapshot, schema) : null,
  );

  function handleSnapshot(snapshot: DocumentSnapshot) {
    // The SDK's memory can still hold the document that was denied.
    if (denialCount > 0 && snapshot.metadata.fromCache) return;
    denialCount = 0;
    emitSnapshot(snapshot);
  }

  function handleError(error: FirestoreError) {
    if (error.code !== "permission-denied") return observer.onError(error);
    const retryTimer = setTimeout(startListener, DENIAL_RETRY_BASE_DELAY_MS * 2 ** denialCount);
    unsubscribe = () => clearTimeout(retryTimer);
    denialCount += 1;
    observer.onData(null, true);
  }

  function startListener() {
    unsubscribe = onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, handleError);
  }

  startListener();
  return () => unsubscribe();
}

/** The document at `path`, or null when it is missing or the rules hide it from this member. */
export function createDocumentQuery<T>(
  path: string,
  schema: z.ZodType<T>,
  { isPinned = false } = {},
): DataQuery<T | null> {
  return {
    key: path,
    cache: {
      get schema() {
        return schema.nullable();
      },
      isPinned,
    },
    subscribe: (db, observer) => subscribeToDocument(doc(db, path), schema, observer),
  };
}

interface CollectionQueryOptions<T> {
  /** Identifies `buildQuery` and its arguments. `maxCount` is appended. */
  key: string;
  schema: z.ZodType<T>;
  maxCount: number;
  buildQuery: (db: Firestore) => Query;
}

export function createCollectionQuery<T>(options: CollectionQueryOptions<T>): DataQuery<T[]> {
  const { key, schema, maxCount, buildQuery } = options;
  return {
    key: `${key}#${maxCount}`,
    cache: {
      get schema() {
        return z.array(schema);
      },
    },
    subscribe: (db, observer) =>
      onSnapshot(
        query(buildQuery(db), limit(maxCount)),
        LISTEN_OPTIONS,
        createSnapshotListener(observer, (snapshot) =>
          snapshot.docs.map((document) => parseSnapshot(document, schema)),
        ),
        observer.onError,
      ),
  };
}
