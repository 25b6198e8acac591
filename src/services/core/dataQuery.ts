import {
  doc,
  limit,
  onSnapshot,
  query,
  type DocumentSnapshot,
  type Firestore,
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
    schema: z.ZodType<T>;
    /** Exempts the entry from eviction. */
    isPinned?: boolean;
    /** Selects the part of a result to store. */
    trim?: (data: T) => T;
  };
  subscribe: (db: Firestore, observer: DataObserver<T>) => Unsubscribe;
}

/** Without metadata changes, a server snapshot equal to the SDK's own copy is never delivered. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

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

/** The document at `path`, or null when it is missing or the rules hide it from this member. */
export function createDocumentQuery<T>(
  path: string,
  schema: z.ZodType<T>,
  { isPinned = false } = {},
): DataQuery<T | null> {
  return {
    key: path,
    cache: { schema: schema.nullable(), isPinned },
    subscribe: (db, observer) =>
      onSnapshot(
        doc(db, path),
        LISTEN_OPTIONS,
        createSnapshotListener(observer, (snapshot: DocumentSnapshot) =>
          snapshot.exists() ? parseSnapshot(snapshot, schema) : null,
        ),
        (error) =>
          error.code === "permission-denied"
            ? observer.onData(null, true)
            : observer.onError(error),
      ),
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
    cache: { schema: z.array(schema) },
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
