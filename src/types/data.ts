/** The result of a read. `data` is defined exactly when `status` is "ready". */
export interface QueryResult<T> {
  data: T | undefined;
  /** "offline" and "error" apply only while there is no data, cached or fresh, to show. */
  status: "loading" | "ready" | "offline" | "error";
  /** False while `data` comes from the offline cache or a previous query. */
  isSynced: boolean;
  /** Whether the last attempt failed, even if older data is still there to show. */
  hasFailed?: boolean;
  refresh: () => void;
}

export interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}
