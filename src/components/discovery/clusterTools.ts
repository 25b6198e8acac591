import { sortBy } from "es-toolkit";
import Supercluster from "supercluster";

import { getDistanceKm, type GeoPoint } from "@domain/common/geo";
import type { NearbyTool } from "@domain/search/nearestFirst";
import { getPickupPoint } from "@domain/tools/tool";

import type { MapViewport } from "@/types/adapters";

export interface ToolCluster {
  point: GeoPoint;
  /** Nearest first. */
  tools: NearbyTool[];
  /** The distance from `point` to the farthest tool. */
  spreadKm: number;
}

/** `radius` is in screen points, since the map's tiles are `extent` points wide. */
const CLUSTER_OPTIONS = { radius: 40, extent: 256 };

/** Groups the tools in view whose pins would overlap. A lone tool is a cluster of one. */
export function clusterTools(tools: NearbyTool[], { zoom, bounds }: MapViewport): ToolCluster[] {
  const level = Math.max(Math.floor(zoom), 0);
  const index = new Supercluster<{ tool: NearbyTool }>({
    ...CLUSTER_OPTIONS,
    minZoom: level,
    maxZoom: level,
  });
  index.load(
    tools.map((tool) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [tool.pickupLng, tool.pickupLat] },
      properties: { tool },
    })),
  );

  return index.getClusters(bounds, level).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members =
      "cluster_id" in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.tool)
        : [properties.tool];
    const distances = members.map((tool) => getDistanceKm({ lat, lng }, getPickupPoint(tool)));
    return {
      point: { lat, lng },
      tools: sortBy(members, ["distanceKm", "name"]),
      spreadKm: Math.max(...distances),
    };
  });
}
