import type { Tool, ToolCategory } from "@domain/tools/tool";

import type { Region } from "./regions";

/** The two queries that a nearest-first search makes, over tools that pass fixed filters. */
export interface ToolSource {
  count(region: Region, maxCount: number): Promise<number>;
  /** Passes the first `maxCount` tools of `region` to `onTools`, then again on each change. */
  read(region: Region, maxCount: number, onTools: (tools: Tool[]) => void): Promise<void>;
}

export interface ToolFilters {
  category?: ToolCategory;
  zip?: string;
  /** Selects tools that have any of these search keys. */
  searchKeys?: string[];
}

export type ToolSourceFactory = (filters: ToolFilters) => ToolSource;
