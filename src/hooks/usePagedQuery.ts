import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useLiveQuery } from "@/context/useLiveQuery";
import type { DataQuery } from "@/services/core/dataQuery";
import type { PagedQueryResult } from "@/types/data";

const DEFAULT_PAGE_SIZE = 20;

interface PageWindow<Item> {
  firstPageKey: string;
  maxCount: number;
  /** Shown until the larger window has loaded. */
  previousItems: Item[];
}

/**
 * A live list that grows on demand. One listener covers every loaded item, so no change can fall
 * between pages. Each step doubles the window, which keeps total reads under twice its size.
 */
export function usePagedQuery<Item>(
  createQuery: (maxCount: number) => DataQuery<Item[]>,
  pageSize = DEFAULT_PAGE_SIZE,
): PagedQueryResult<Item> {
  const navigation = useNavigation();
  const firstPageQuery = createQuery(pageSize);
  const [lastWindow, setLastWindow] = useState<PageWindow<Item>>();
  const pageWindow = lastWindow?.firstPageKey === firstPageQuery.key ? lastWindow : undefined;
  const maxCount = pageWindow?.maxCount ?? pageSize;

  // Only the first page is copied to the offline cache.
  const result = useLiveQuery(
    pageWindow ? { ...createQuery(maxCount), cache: undefined } : firstPageQuery,
  );
  const items = result.data ?? pageWindow?.previousItems;
  const hasMore = result.data ? result.data.length >= maxCount : pageWindow !== undefined;

  function loadMore() {
    // A hidden list measures its rows as empty, and would ask for one page after another.
    if (!navigation.isFocused()) return;
    if (result.status === "error") result.refresh();
    if (!result.data || !hasMore) return;
    const firstPageKey = firstPageQuery.key;
    setLastWindow({ firstPageKey, maxCount: maxCount * 2, previousItems: result.data });
  }

  return {
    ...result,
    data: items,
    status: items ? "ready" : result.status,
    hasMore,
    isLoadingMore: pageWindow !== undefined && result.status === "loading",
    loadMore,
  };
}
