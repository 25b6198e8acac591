import {
  collection,
  deleteDoc,
  doc,
  documentId,
  orderBy,
  query,
  where,
  type Firestore,
} from "firebase/firestore";

import {
  getSavedSearchesPath,
  getSavedToolsPath,
  savedSearchSchema,
  savedToolSchema,
  type SavedTool,
} from "@domain/alerts/saved";
import { LIMITS } from "@domain/limits";

import { createCollectionQuery, createDocumentQuery, type DataQuery } from "../core/dataQuery";

/** Listens through a query: on the emulator, a document listener can miss the document's creation. */
export function createSavedToolQuery(uid: string, toolId: string): DataQuery<SavedTool | null> {
  const path = getSavedToolsPath(uid);
  const documentQuery = createDocumentQuery(`${path}/${toolId}`, savedToolSchema);
  const collectionQuery = createCollectionQuery({
    key: documentQuery.key,
    schema: savedToolSchema,
    maxCount: 1,
    buildQuery: (db) => query(collection(db, path), where(documentId(), "==", toolId)),
  });
  return {
    ...documentQuery,
    subscribe: (db, { onData, onError }) =>
      collectionQuery.subscribe(db, {
        onData: ([savedTool = null], isFromServer) => onData(savedTool, isFromServer),
        onError,
      }),
  };
}

export function createSavedToolsQuery(uid: string, maxCount: number) {
  const path = getSavedToolsPath(uid);
  return createCollectionQuery({
    key: path,
    schema: savedToolSchema,
    maxCount,
    buildQuery: (db) => query(collection(db, path), orderBy("createdAt", "desc")),
  });
}

export function createSavedSearchesQuery(uid: string) {
  const path = getSavedSearchesPath(uid);
  return createCollectionQuery({
    key: path,
    schema: savedSearchSchema,
    maxCount: LIMITS.savedSearchMaxCount,
    buildQuery: (db) => query(collection(db, path), orderBy("createdAt", "desc")),
  });
}

export function deleteSavedTool(db: Firestore, uid: string, toolId: string): Promise<void> {
  return deleteDoc(doc(db, getSavedToolsPath(uid), toolId));
}

export function deleteSavedSearch(db: Firestore, uid: string, searchId: string): Promise<void> {
  return deleteDoc(doc(db, getSavedSearchesPath(uid), searchId));
}
