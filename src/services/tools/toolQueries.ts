import { collection, orderBy, query, where } from "firebase/firestore";

import { getPickupDirectionsPath, getToolPath } from "@domain/common/paths";
import { getNeighborsPath, neighborSchema } from "@domain/loans/neighbor";
import { pickupDirectionsSchema } from "@domain/tools/pickupDirections";
import { toolSchema } from "@domain/tools/tool";

import { createCollectionQuery, createDocumentQuery } from "../core/dataQuery";

export function createToolQuery(toolId: string) {
  return createDocumentQuery(getToolPath(toolId), toolSchema);
}

/** Newest first. The rules allow `includePaused` only for the owner. */
export function createMemberToolsQuery(ownerId: string, includePaused: boolean, maxCount: number) {
  return createCollectionQuery({
    key: `memberTools/${ownerId}/${includePaused ? "all" : "listed"}`,
    schema: toolSchema,
    maxCount,
    buildQuery: (db) =>
      query(
        collection(db, "tools"),
        where("ownerId", "==", ownerId),
        ...(includePaused ? [] : [where("isListed", "==", true)]),
        orderBy("createdAt", "desc"),
      ),
  });
}

export function createPickupDirectionsQuery(toolId: string) {
  return createDocumentQuery(getPickupDirectionsPath(toolId), pickupDirectionsSchema);
}

export function createNeighborsQuery(uid: string, maxCount: number) {
  return createCollectionQuery({
    key: getNeighborsPath(uid),
    schema: neighborSchema,
    maxCount,
    buildQuery: (db) => query(collection(db, getNeighborsPath(uid)), orderBy("lastLoanAt", "desc")),
  });
}
