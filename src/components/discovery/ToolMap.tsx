import { useRef, useState, type ComponentType, type PropsWithChildren } from "react";
import { View } from "react-native";

import { formatDistance, type DistanceUnit } from "@domain/common/geo";
import type { NearbyTool } from "@domain/search/nearestFirst";

import type { Origin } from "@/hooks/discovery/useOrigin";
import type { MapHandle, MapPin, MapViewport, MapViewProps } from "@/types/adapters";

import { IconButton } from "../ui/IconButton";
import { clusterTools, type ToolCluster } from "./clusterTools";
import { MapPreview } from "./MapPreview";

/** Zooming cannot separate a cluster this small, so a tap lists its tools. */
const SAME_POINT_SPREAD_KM = 0.02;
const CLUSTER_MARGIN_FACTOR = 1.6;
const CIRCLE_MARGIN_FACTOR = 1.05;

interface ToolMapProps extends PropsWithChildren {
  MapView: ComponentType<MapViewProps>;
  tools: NearbyTool[];
  origin: Origin;
  radiusKm: number;
  distanceUnit: DistanceUnit;
  viewport: MapViewport | undefined;
  onViewportChange: (viewport: MapViewport) => void;
  onPressTool: (tool: NearbyTool) => void;
}

function createPin(
  { point, tools }: ToolCluster,
  selectedIds: string[],
  unit: DistanceUnit,
): MapPin {
  const [tool] = tools;
  const pin = {
    id: `tools-${tool?.id}`,
    point,
    isSelected: tools.some(({ id }) => selectedIds.includes(id)),
  };
  if (!tool || tools.length > 1) {
    return {
      ...pin,
      kind: "cluster",
      count: tools.length,
      accessibilityLabel: `${tools.length} tools`,
    };
  }
  const accessibilityLabel = `${tool.name}, ${formatDistance(tool.distanceKm, unit)}`;
  return { ...pin, kind: "tool", category: tool.category, accessibilityLabel };
}

/** `children` lie over the bottom of the map while no tool is selected. */
export function ToolMap(props: ToolMapProps) {
  const { MapView, tools, origin, radiusKm, distanceUnit, viewport } = props;
  const mapRef = useRef<MapHandle>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedTools = tools.filter(({ id }) => selectedIds.includes(id));
  const clusters = viewport ? clusterTools(tools, viewport) : [];
  const toolPins = clusters.map((cluster) => createPin(cluster, selectedIds, distanceUnit));
  const originPin: MapPin = {
    id: "origin",
    kind: "you",
    point: origin.point,
    accessibilityLabel: origin.kind === "home" ? "Your home" : "Your location",
  };
  const camera = { center: origin.point, radiusKm: radiusKm * CIRCLE_MARGIN_FACTOR };

  function openPin(pin: MapPin) {
    const cluster = clusters[toolPins.findIndex(({ id }) => id === pin.id)];
    if (!cluster) return;
    const isSamePoint = cluster.spreadKm <= SAME_POINT_SPREAD_KM;
    setSelectedIds(isSamePoint ? cluster.tools.map(({ id }) => id) : []);
    if (isSamePoint) return;
    mapRef.current?.moveCamera({
      center: cluster.point,
      radiusKm: cluster.spreadKm * CLUSTER_MARGIN_FACTOR,
    });
  }

  return (
    <View className="flex-1 overflow-hidden border-t border-border">
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of nearby tools"
        camera={camera}
        circle={{ center: origin.point, radiusKm }}
        pins={[originPin, ...toolPins]}
        distanceUnit={distanceUnit}
        onPress={() => setSelectedIds([])}
        onPinPress={openPin}
        onViewportChange={props.onViewportChange}
      />
      <IconButton
        icon="locate"
        label="Recenter map"
        color="primary-strong"
        onPress={() => mapRef.current?.moveCamera(camera)}
        className="absolute right-3 top-3 border border-border bg-surface"
      />
      {/* The bottom margin leaves the map provider's logo in view. */}
      <View className="absolute inset-x-3 bottom-8 max-h-[70%]">
        {selectedTools.length > 0 ? (
          <MapPreview
            tools={selectedTools}
            distanceUnit={distanceUnit}
            onPressTool={props.onPressTool}
            onClose={() => setSelectedIds([])}
          />
        ) : (
          props.children
        )}
      </View>
    </View>
  );
}
