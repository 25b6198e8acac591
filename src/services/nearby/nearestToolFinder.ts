import { clamp, sortBy, sumBy, takeWhile, uniqBy } from "es-toolkit";

import type { GeoPoint } from "@domain/common/geo";
import { getBoundingBox, getMinDistanceKm, subtractBox } from "@domain/search/boxes";
import { type NearbyTool, sortNearestFirst } from "@domain/search/nearestFirst";
import type { Tool } from "@domain/tools/tool";

import { chooseExtents, type Extent, getBoxCountRange } from "./chooseExtent";
import { canSplitRegion, getRegionsAfter, isPileRegion, type Region, splitRegion } from "./regions";
import type { ToolSource } from "./toolSource";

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

/** The numbers of tools that one round trip may download. */
interface ReadLimits {
  /** From all regions together. */
  totalCount: number;
  /** From one region. A region that holds more is crowded. */
  regionCount: number;
  /** From one far region. It is small, since few of that region's tools are among the nearest. */
  farRegionCount: number;
  /** From a crowded region. */
  pageCount: number;
  /** From the pile at `distanceKm`. */
  getPileCount: (distanceKm: number) => number;
}

/** The most tools that one query returns. */
export const REGION_MAX_COUNT = 120;
/** A finder starts no query once it holds this many tools. */
export const FINDER_MAX_COUNT = 3000;
/** A page of a crowded region, as a share of the number of tools to find. */
const PAGE_SHARE = 1 / 3;
const FAR_REGION_MIN_KM = 25;
const FAR_REGION_MAX_COUNT = 10;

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

  /**
   * The nearest `count` tools, or at least `minCount` of them where the rest would exceed the read
   * budget, which is the largest box for `count`. Reuses earlier reads; calls must not overlap.
   */
  async findNearest(count: number, minCount = count): Promise<NearestTools> {
    for (;;) {
      const candidates = this.getCandidates().slice(0, count);
      const last = candidates[count - 1];
      const boundKm = last?.distanceKm ?? this.request.radiusKm;
      if (this.isReadUpTo(boundKm, last?.id)) {
        return { tools: candidates, hasMore: last !== undefined };
      }

      const tools = takeWhile(candidates, ({ distanceKm, id }) => this.isReadUpTo(distanceKm, id));
      const limits = this.getReadLimits(count, candidates);
      const isBudgetSpent = limits.totalCount === limits.pageCount;
      if ((isBudgetSpent && tools.length >= minCount) || this.getReadCount() >= FINDER_MAX_COUNT) {
        return { tools, hasMore: true };
      }

      const blockingRegions = this.getRegionsBefore(boundKm, last?.id);
      if (blockingRegions.length > 0) {
        await this.visitRegions(blockingRegions, limits);
      } else {
        const extents = last
          ? [await this.measureBound(boundKm)]
          : await this.estimateExtents(count);
        for (const extent of extents) this.growExtent(extent, limits);
      }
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

  private getReadLimits(count: number, candidates: NearbyTool[]): ReadLimits {
    const acceptedCount = this.getAcceptedTools().length;
    const rejectedCount = this.getReadCount() - acceptedCount;
    // Pages double for as long as they hold only rejected tools, such as a blocked owner's.
    const getLimit = (toolCount: number) =>
      clamp(toolCount + rejectedCount, 1, REGION_MAX_COUNT - 1);
    const pageCount = Math.ceil(count * PAGE_SHARE);
    const remainingCount = getBoxCountRange(count).maxCount - acceptedCount;
    // Only the first region may take the whole budget, since it is usually the only one.
    const reservedCount = acceptedCount > 0 ? pageCount : 0;
    return {
      totalCount: getLimit(Math.max(remainingCount, pageCount)),
      regionCount: getLimit(Math.max(remainingCount - reservedCount, pageCount)),
      farRegionCount: getLimit(FAR_REGION_MAX_COUNT),
      pageCount: getLimit(pageCount),
      getPileCount: (distanceKm) =>
        getLimit(count - candidates.filter((tool) => tool.distanceKm <= distanceKm).length),
    };
  }

  private isReadUpTo(distanceKm: number, toolId: string | undefined): boolean {
    const isCovered = this.extent !== undefined && this.extent.radiusKm >= distanceKm;
    return isCovered && this.getRegionsBefore(distanceKm, toolId).length === 0;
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
    return { radiusKm, count: await this.source.count({ box }, maxCount) };
  }

  private measureBound(boundKm: number): Promise<Extent> {
    return this.measureExtent(boundKm, (this.extent?.count ?? 0) + REGION_MAX_COUNT);
  }

  private estimateExtents(count: number): Promise<Extent[]> {
    const acceptedShare = (this.getAcceptedTools().length + 1) / (this.getReadCount() + 1);
    return chooseExtents({
      // The cap keeps one blocked owner's tools from causing a much wider read.
      circleCount: Math.min(count / acceptedShare, count + this.getReadCount()),
      previous: this.extent,
      initialRadiusKm: this.request.initialRadiusKm,
      maxRadiusKm: this.request.radiusKm,
      measureExtent: (radiusKm, maxCount) => this.measureExtent(radiusKm, maxCount),
    });
  }

  private growExtent(extent: Extent, { totalCount }: ReadLimits): void {
    const { center } = this.request;
    const outerBox = getBoundingBox(center, extent.radiusKm);
    const boxes = this.extent
      ? subtractBox(outerBox, getBoundingBox(center, this.extent.radiusKm))
      : [outerBox];
    const addedCount = Math.max(extent.count - (this.extent?.count ?? 0), 1);
    const needsCounts = extent.count - this.getReadCount() > totalCount && boxes.length > 1;
    const estimatedCount = needsCounts ? undefined : addedCount / boxes.length;
    for (const box of boxes) this.addRegion({ box }, estimatedCount);
    this.extent = extent;
  }

  /** Makes at most one round trip for `regions`, which are sorted nearest first. */
  private async visitRegions(regions: UnreadRegion[], limits: ReadLimits): Promise<void> {
    const uncountedRegions = regions.filter(({ estimatedCount }) => estimatedCount === undefined);
    if (uncountedRegions.length > 0) {
      await Promise.all(uncountedRegions.map((unread) => this.countRegion(unread)));
      return;
    }
    const reads: Promise<void>[] = [];
    let toolCount = 0;
    for (const unread of regions) {
      const { region, minDistanceKm, estimatedCount = 0 } = unread;
      const isFar = minDistanceKm > FAR_REGION_MIN_KM;
      const isCrowded = estimatedCount > (isFar ? limits.farRegionCount : limits.regionCount);
      if (isCrowded && canSplitRegion(region)) {
        if (reads.length > 0) break;
        this.unreadRegions.delete(unread);
        for (const cell of splitRegion(region)) this.addRegion(cell);
        return;
      }
      const pageCount = isPileRegion(region)
        ? limits.getPileCount(minDistanceKm)
        : limits.pageCount;
      toolCount += isCrowded ? pageCount : estimatedCount;
      if (reads.length > 0 && toolCount > limits.totalCount) break;
      this.unreadRegions.delete(unread);
      const maxCount = isCrowded ? Math.min(pageCount, limits.totalCount) : REGION_MAX_COUNT;
      reads.push(this.readRegion(region, maxCount));
    }
    await Promise.all(reads);
  }

  private async countRegion(unread: UnreadRegion): Promise<void> {
    unread.estimatedCount = await this.source.count(unread.region, REGION_MAX_COUNT);
    if (unread.estimatedCount === 0 && !this.request.watchesEmptyRegions) {
      this.unreadRegions.delete(unread);
    }
  }

  private readRegion(region: Region, maxCount: number): Promise<void> {
    return this.source.read(region, maxCount, (tools) => {
      const acceptedTools = tools.filter(this.request.isAccepted);
      this.readRegions.set(region, { readCount: tools.length, acceptedTools });
      const lastTool = tools[maxCount - 1];
      for (const rest of lastTool ? getRegionsAfter(region, lastTool) : []) {
        this.addRegion(rest, isPileRegion(rest) ? REGION_MAX_COUNT : undefined);
      }
    });
  }
}
