import type { Ref } from "react";

import type { DistanceUnit, GeoPoint } from "@domain/common/geo";
import type { ToolCategory } from "@domain/tools/tool";

export interface MapArea {
  center: GeoPoint;
  radiusKm: number;
}

/** What the map shows. `radiusKm` reaches from `center` to the nearest edge. */
export interface MapViewport extends MapArea {
  bounds: [west: number, south: number, east: number, north: number];
  /** The fractional Web Mercator zoom level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export type MapPinAppearance =
  | { kind: "tool"; category: ToolCategory; isSelected?: boolean }
  | { kind: "cluster"; count: number; isSelected?: boolean }
  | { kind: "home" }
  | { kind: "you" };

export type MapPin = MapPinAppearance & {
  id: string;
  point: GeoPoint;
  accessibilityLabel: string;
  isDraggable?: boolean;
};

export interface MapHandle {
  /** Animates the camera until `area` just fits. */
  moveCamera: (area: MapArea) => void;
}

/** The map fills its parent, which sets its size and corner radius. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  /** The area to fit, at first and whenever its values change. */
  camera: MapArea;
  pins: readonly MapPin[];
  /** Draws a lightweight map for cards and list rows. Touches pass through it to its parent. */
  isStatic?: boolean;
  circle?: MapArea;
  /** The unit of any distance that the map itself labels. Defaults to km. */
  distanceUnit?: DistanceUnit;
  /** A tap on the map that hits no pin. */
  onPress?: (point: GeoPoint) => void;
  onPinPress?: (pin: MapPin) => void;
  onPinDragEnd?: (point: GeoPoint) => void;
  /** Called once the map is laid out, and after each pan, zoom or camera move. */
  onViewportChange?: (viewport: MapViewport) => void;
}
