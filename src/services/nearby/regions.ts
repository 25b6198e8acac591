import { type Box, getLongestSideDegrees, getPointBox, splitBox } from "@domain/search/boxes";
import { getPickupPoint, type Tool } from "@domain/tools/tool";

/** The tools in `box`, ordered by latitude, longitude and id. */
export interface Region {
  box: Box;
  /** An exclusive cursor on the south edge. Without an id, it skips every tool on that point. */
  after?: [lat: number, lng: number] | [lat: number, lng: number, id: string];
}

/** About 3 km. A crowded region this small most likely holds a pile: many tools on one point. */
const FIRST_PAGE_MAX_DEGREES = 0.03;
/** About 300 m. */
const NEXT_PAGE_MAX_DEGREES = 0.003;

/** Whether a crowded `region` is large enough to split. A smaller one is read in pages. */
export function canSplitRegion({ box, after }: Region): boolean {
  return getLongestSideDegrees(box) > (after ? NEXT_PAGE_MAX_DEGREES : FIRST_PAGE_MAX_DEGREES);
}

export function splitRegion({ box, after }: Region): Region[] {
  return splitBox(box).map((cell) => ({
    box: cell,
    after: cell.south === box.south ? after : undefined,
  }));
}

export function isPileRegion({ box }: Region): boolean {
  return getLongestSideDegrees(box) === 0;
}

/** The rest of `region`. The tool's own point is a separate region, so that a pile can be skipped. */
export function getRegionsAfter(region: Region, tool: Tool): Region[] {
  const { lat, lng } = getPickupPoint(tool);
  const pileRegion: Region = { box: getPointBox({ lat, lng }), after: [lat, lng, tool.id] };
  if (isPileRegion(region)) return [pileRegion];
  return [pileRegion, { box: { ...region.box, south: lat }, after: [lat, lng] }];
}
