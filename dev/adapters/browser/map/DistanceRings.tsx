import { range } from "es-toolkit";
import { divIcon, type DivIcon } from "leaflet";
import { Fragment, useReducer } from "react";
import { Circle, Marker, useMapEvents } from "react-leaflet";

import { useThemeColors } from "@/hooks/useThemeColors";
import {
  formatDistance,
  getDestinationPoint,
  type DistanceUnit,
  type GeoPoint,
} from "@domain/common/geo";

const RING_STEPS = [0.1, 0.2, 0.3, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const KM_PER_UNIT = { km: 1, mi: 1.609344 };
const RING_COUNT = 6;
const MIN_RING_SPACING_PIXELS = 30;
const MIN_LABELLED_RING_SPACING_PIXELS = 62;
const MIN_LABELLED_MAP_WIDTH_PIXELS = 200;

interface DistanceRingsProps {
  center: GeoPoint;
  /** The radius of one more ring, which is filled and emphasized. */
  circleRadiusKm?: number;
  unit: DistanceUnit;
}

function createLabelIcon(label: string, isEmphasized: boolean): DivIcon {
  const html = `<span aria-hidden="true" data-label="${label}" data-emphasized="${isEmphasized}"></span>`;
  return divIcon({ html, className: "map-ring-label", iconSize: [72, 20] });
}

export function DistanceRings({ center, circleRadiusKm, unit }: DistanceRingsProps) {
  const colors = useThemeColors();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const map = useMapEvents({ zoomend: () => rerender(), resize: () => rerender() });

  const size = map.getSize();
  const hasLabels = size.x >= MIN_LABELLED_MAP_WIDTH_PIXELS;
  const minSpacing = hasLabels ? MIN_LABELLED_RING_SPACING_PIXELS : MIN_RING_SPACING_PIXELS;
  const pixelsPerKm = map
    .project(center)
    .distanceTo(map.project(getDestinationPoint(center, 1, 90)));
  const stepKm = RING_STEPS.map((step) => step * KM_PER_UNIT[unit]).find(
    (candidateKm) => candidateKm * pixelsPerKm >= minSpacing,
  );
  if (!stepKm) return null;

  const radiiKm = range(1, RING_COUNT + 1)
    .map((index) => index * stepKm)
    .filter((radiusKm) => Math.abs(radiusKm - (circleRadiusKm ?? 0)) > stepKm * 0.45)
    .concat(circleRadiusKm ?? []);
  const labelBearing = size.x > size.y ? 90 : 0;
  const ringStyle = {
    color: colors.outline,
    weight: 1,
    opacity: 0.6,
    dashArray: "2 5",
    fill: false,
  };
  const circleStyle = {
    color: colors["primary-strong"],
    weight: 1.5,
    fillColor: colors.primary,
    fillOpacity: 0.12,
  };

  return radiiKm.map((radiusKm) => {
    const isCircle = radiusKm === circleRadiusKm;
    return (
      <Fragment key={`${radiusKm}:${isCircle}`}>
        <Circle
          center={center}
          radius={radiusKm * 1000}
          interactive={false}
          pathOptions={isCircle ? circleStyle : ringStyle}
        />
        {hasLabels && (
          <Marker
            position={getDestinationPoint(center, radiusKm, labelBearing)}
            icon={createLabelIcon(formatDistance(radiusKm, unit), isCircle)}
            pane="shadowPane"
            interactive={false}
            keyboard={false}
          />
        )}
      </Fragment>
    );
  });
}
