import { uniqBy } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import { getDistanceKm } from "@domain/common/geo";
import { sortNearestFirst } from "@domain/search/nearestFirst";
import type { Tool, ToolCategory } from "@domain/tools/tool";

import { ToolMap } from "@/components/discovery/ToolMap";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useMapAreaTools, type NearbyToolsResult } from "@/hooks/discovery/useNearbyTools";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { useAdapters } from "@/hooks/useAdapters";
import { usePreferences } from "@/hooks/usePreferences";
import type { MapArea, MapViewport } from "@/types/adapters";

/** Until the member pans or zooms out by this much, the list's tools serve the map. */
const MIN_PAN_SHARE = 0.1;
const MIN_ZOOM_OUT_FACTOR = 1.5;
const DEBOUNCE_MS = 250;

interface BrowseMapProps {
  listQuery: NearbyToolsResult;
  category: ToolCategory | undefined;
  onPressTool: (tool: Tool) => void;
}

function getEnclosingArea({ center, bounds: [west, south] }: MapViewport): MapArea {
  return { center, radiusKm: getDistanceKm(center, { lat: south, lng: west }) };
}

function getNote(query: NearbyToolsResult) {
  if (query.status === "offline") return { text: "Reconnect to load this area" };
  if (query.status === "error") {
    return { text: "That didn't load", action: { label: "Try again", onPress: query.refresh } };
  }
  if (!query.data) return { text: "Looking for tools…" };
  if (query.data.length === 0) return { text: "No tools nearby yet. Move the map to look around." };
  if (!query.hasMore || !query.isSynced) return undefined;
  return {
    text: `The ${query.data.length} nearest the center`,
    action: query.isTruncated ? undefined : { label: "Show more", onPress: query.loadMore },
  };
}

export function BrowseMap({ listQuery, category, onPressTool }: BrowseMapProps) {
  const { MapView } = useAdapters();
  const { radiusKm, distanceUnit } = usePreferences().preferences;
  const { origin } = useOrigin();
  const [viewport, setViewport] = useState<MapViewport>();
  const [settledViewport] = useDebounce(viewport, DEBOUNCE_MS);
  const isExploring =
    settledViewport !== undefined &&
    (getDistanceKm(settledViewport.center, origin.point) >
      settledViewport.radiusKm * MIN_PAN_SHARE ||
      settledViewport.radiusKm > radiusKm * MIN_ZOOM_OUT_FACTOR);
  const areaQuery = useMapAreaTools(
    isExploring ? { ...getEnclosingArea(settledViewport), category } : null,
  );
  const tools = uniqBy([...(listQuery.data ?? []), ...(areaQuery.data ?? [])], ({ id }) => id);
  const note = getNote(isExploring ? areaQuery : listQuery);

  return (
    <ToolMap
      MapView={MapView}
      tools={sortNearestFirst(tools, origin.point)}
      origin={origin}
      radiusKm={radiusKm}
      distanceUnit={distanceUnit}
      viewport={viewport}
      onViewportChange={setViewport}
      onPressTool={onPressTool}
    >
      {note && (
        <View className="min-h-11 flex-row items-center self-center rounded-3xl border border-border bg-surface px-1">
          <Text role="status" variant="caption" className="shrink px-3 py-1.5 text-center">
            {note.text}
          </Text>
          {note.action && <Button {...note.action} variant="text" size="small" />}
        </View>
      )}
    </ToolMap>
  );
}
