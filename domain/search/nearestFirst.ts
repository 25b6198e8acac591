import { sortBy } from "es-toolkit";

import { getDistanceKm, type GeoPoint } from "../common/geo";
import { getPickupPoint, type Tool } from "../tools/tool";

export interface NearbyTool extends Tool {
  distanceKm: number;
}

/** The `tools` within `radiusKm` of `center`, ordered by distance and then by id. */
export function sortNearestFirst(
  tools: Tool[],
  center: GeoPoint,
  radiusKm = Infinity,
): NearbyTool[] {
  const nearbyTools = tools
    .map((tool) => ({ ...tool, distanceKm: getDistanceKm(center, getPickupPoint(tool)) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
  return sortBy(nearbyTools, ["distanceKm", "id"]);
}
