import { collection, deleteDoc, doc, orderBy, query, type Firestore } from "firebase/firestore";

import {
  getSavedSearchesPath,
  getSavedToolsPath,
  savedSearchSchema,
  savedToolSchema,
} from "@domain/alerts/saved";
import { LIMITS } from "@domain/limits";

import { createCollectionQuery, createDocumentQuery } from "../core/dataQuery";

export function createSavedToolQuery(uid: string, toolId: string) {
  return createDocumentQuery(`${getSavedToolsPath(uid)}/${toolId}`, savedToolSchema);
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
