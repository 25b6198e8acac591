import { partition, sortBy, sumBy, uniqBy } from "es-toolkit";

import type { GeoPoint } from "@domain/common/geo";
import { type NearbyTool, sortNearestFirst } from "@domain/search/nearestFirst";
import { getPickupPoint, type Tool } from "@domain/tools/tool";

import {
  getBoundingBox,
  getLongestSideDegrees,
  getMinDistanceKm,
  getPointBox,
  splitBox,
  subtractBox,
} from "@domain/search/boxes";
import { chooseExtent, type Extent } from "./chooseExtent";
import type { Region, ToolSource } from "./toolSource";

interface NearestToolsRequest {
  center: GeoPoint;
  radiusKm: number;
  /** The first guess at the radius that holds the results. */
  initialRadiusKm: number;
  /** Applies the conditions that the source cannot. */
  isAccepted: (tool: Tool) => boolean;
  /** Whether to read a region that counts as empty, in order to hear of new tools in it. */
  watchesEmptyRegions: boolean;
}

interface NearestTools {
  /** A prefix of the exact nearest-first order. */
  tools: NearbyTool[];
  /** Whether the radius may hold accepted tools beyond `tools`. */
  hasMore: boolean;
}

interface UnreadRegion {
  region: Region;
  minDistanceKm: number;
  /** Undefined until the region is counted. */
  estimatedCount?: number;
}

/** The most tools that one query returns. */
export const REGION_MAX_COUNT = 120;
/** The page size in a crowded region that is too small to split. One page fills a Search. */
export const PILE_PAGE_SIZE = 50;
/** A finder starts no query once it holds this many tools. */
export const FINDER_MAX_COUNT = 3000;
/** About 300 m. A crowded region this small is read with cursors, as a point cannot be split. */
const MIN_SPLIT_DEGREES = 0.003;

/**
 * An incremental best-first search. It covers a growing box around the center with regions and
 * reads each at most once. A tool is returned only when no unread region could hold a nearer one.
 */
export class NearestToolFinder {
  private extent: Extent | undefined;
  private readonly unreadRegions = new Set<UnreadRegion>();
  private readonly readRegions = new Map<Region, { readCount: number; acceptedTools: Tool[] }>();
  private readonly regionKeys = new Set<string>();

  constructor(
    private readonly source: ToolSource,
    private readonly request: NearestToolsRequest,
  ) {}

  /** The nearest `count` tools. Reuses earlier reads; calls must not overlap. */
  async findNearest(count: number): Promise<NearestTools> {
    for (;;) {
      const candidates = this.getCandidates();
      const last = candidates[count - 1];
      const boundKm = last?.distanceKm ?? this.request.radiusKm;
      const blockingRegions = this.getRegionsBefore(boundKm, last?.id);
      const coveredKm = this.extent?.radiusKm ?? -1;
      if (blockingRegions.length === 0 && coveredKm >= boundKm) {
        return { tools: candidates.slice(0, count), hasMore: last !== undefined };
      }
      if (this.getReadCount() >= FINDER_MAX_COUNT) {
        const exactKm = Math.min(coveredKm, blockingRegions[0]?.minDistanceKm ?? coveredKm);
        const tools = candidates.filter(({ distanceKm }) => distanceKm < exactKm);
        return { tools, hasMore: true };
      }
      if (blockingRegions.length > 0) await this.visitRegions(blockingRegions);
      else this.growTo(await (last ? this.measureBound(boundKm) : this.estimateExtent(count)));
    }
  }

  private getReadCount(): number {
    return sumBy([...this.readRegions.values()], ({ readCount }) => readCount);
  }

  private getAcceptedTools(): Tool[] {
    return [...this.readRegions.values()].flatMap(({ acceptedTools }) => acceptedTools);
  }

  private getCandidates(): NearbyTool[] {
    const tools = uniqBy(this.getAcceptedTools(), (tool) => tool.id);
    return sortNearestFirst(tools, this.request.center, this.request.radiusKm);
  }

  /** The unread regions that could hold a tool ordered before `toolId` at `distanceKm`. */
  private getRegionsBefore(distanceKm: number, toolId: string | undefined): UnreadRegion[] {
    const regions = [...this.unreadRegions].filter(({ region, minDistanceKm }) => {
      const afterId = region.after?.[2];
      const isLosingTie = toolId !== undefined && afterId !== undefined && afterId >= toolId;
      return isLosingTie ? minDistanceKm < distanceKm : minDistanceKm <= distanceKm;
    });
    return sortBy(regions, ["minDistanceKm"]);
  }

  private addRegion(region: Region, estimatedCount?: number): void {
    const key = JSON.stringify(region);
    if (this.regionKeys.has(key)) return;
    this.regionKeys.add(key);
    const minDistanceKm = getMinDistanceKm(this.request.center, region.box);
    this.unreadRegions.add({ region, minDistanceKm, estimatedCount });
  }

  private async measureExtent(radiusKm: number, maxCount: number): Promise<Extent> {
    const box = getBoundingBox(this.request.center, radiusKm);
    return { radiusKm, count: await this.source.count(box, maxCount) };
  }

  private measureBound(boundKm: number): Promise<Extent> {
    return this.measureExtent(boundKm, (this.extent?.count ?? 0) + REGION_MAX_COUNT);
  }

  private estimateExtent(count: number): Promise<Extent> {
    const acceptedShare = (this.getAcceptedTools().length + 1) / (this.getReadCount() + 1);
    return chooseExtent({
      // The cap keeps one blocked owner's tools from causing a much wider read.
      circleCount: Math.min(count / acceptedShare, count + this.getReadCount()),
      previous: this.extent,
      initialRadiusKm: this.request.initialRadiusKm,
      maxRadiusKm: this.request.radiusKm,
      measureExtent: (radiusKm, maxCount) => this.measureExtent(radiusKm, maxCount),
    });
  }

  private growTo(extent: Extent): void {
    const { center } = this.request;
    const outerBox = getBoundingBox(center, extent.radiusKm);
    const boxes = this.extent
      ? subtractBox(outerBox, getBoundingBox(center, this.extent.radiusKm))
      : [outerBox];
    const addedCount = Math.max(extent.count - (this.extent?.count ?? 0), 1);
    const estimatedCount = addedCount < REGION_MAX_COUNT ? addedCount / boxes.length : undefined;
    for (const box of boxes) this.addRegion({ box }, estimatedCount);
    this.extent = extent;
  }

  /** Makes one round trip for `regions`, which are sorted nearest first. */
  private async visitRegions(regions: UnreadRegion[]): Promise<void> {
    const [uncounted, counted] = partition(
      regions,
      (unread) => unread.estimatedCount === undefined,
    );
    if (uncounted.length > 0) {
      await Promise.all(uncounted.map((unread) => this.countRegion(unread)));
      return;
    }
    const batch: UnreadRegion[] = [];
    let batchToolCount = 0;
    for (const unread of counted) {
      batchToolCount += unread.estimatedCount ?? 0;
      if (batch.length > 0 && batchToolCount >= REGION_MAX_COUNT) break;
      batch.push(unread);
    }
    await Promise.all(batch.map((unread) => this.splitOrReadRegion(unread)));
  }

  private async countRegion(unread: UnreadRegion): Promise<void> {
    unread.estimatedCount = await this.source.count(unread.region.box, REGION_MAX_COUNT);
    if (unread.estimatedCount === 0 && !this.request.watchesEmptyRegions) {
      this.unreadRegions.delete(unread);
    }
  }

  private async splitOrReadRegion(unread: UnreadRegion): Promise<void> {
    const { region, estimatedCount } = unread;
    const isCrowded = estimatedCount === REGION_MAX_COUNT;
    if (isCrowded && getLongestSideDegrees(region.box) > MIN_SPLIT_DEGREES) {
      for (const box of splitBox(region.box)) this.addRegion({ ...region, box });
    } else {
      const maxCount = isCrowded ? PILE_PAGE_SIZE : REGION_MAX_COUNT;
      await this.source.read(region, maxCount, (tools) => this.storeTools(region, tools, maxCount));
    }
    this.unreadRegions.delete(unread);
  }

  private storeTools(region: Region, tools: Tool[], maxCount: number): void {
    const acceptedTools = tools.filter(this.request.isAccepted);
    this.readRegions.set(region, { readCount: tools.length, acceptedTools });
    const lastTool = tools[maxCount - 1];
    if (!lastTool) return;
    // The rest of the last point is a region of its own, so that a large pile can be skipped.
    const point = getPickupPoint(lastTool);
    this.addRegion(
      { box: getPointBox(point), after: [point.lat, point.lng, lastTool.id] },
      REGION_MAX_COUNT,
    );
    this.addRegion({ box: region.box, after: [point.lat, point.lng] }, REGION_MAX_COUNT);
  }
}
