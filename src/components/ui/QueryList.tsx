import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { GUTTER } from "@/constants/theme";
import type { PagedQueryResult, QueryResult } from "@/types/data";

import { useIsAfterFirstFrame } from "./AfterFirstFrame";
import { QueryFallback } from "./QueryFallback";
import type { SkeletonLayout } from "./Skeleton";
import { Spinner } from "./Spinner";
import { useBottomInset } from "./useBottomInset";

/** How far beyond the viewport a list renders rows, in points. */
export const DRAW_DISTANCE = 250;
/** By default, FlashList fills its first frame two rows at a time, with a layout pass for each. */
const FIRST_FRAME_PROPS = { initialDrawBatchSize: 10 };

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
  query: QueryResult<Item[]> & Partial<PagedQueryResult<Item>>;
  emptyState: ReactElement;
  skeleton?: SkeletonLayout;
}

/** A full-screen list of a query's items, with its paging and its states. */
export function QueryList<Item>({ query, emptyState, skeleton, ...props }: QueryListProps<Item>) {
  const bottomInset = useBottomInset();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  return (
    <FlashList
      data={query.data ?? []}
      drawDistance={isAfterFirstFrame ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_FRAME_PROPS}
      contentContainerStyle={{ padding: GUTTER, paddingBottom: bottomInset }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise keep the old first row in place, and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<View className="py-4">{query.isLoadingMore && <Spinner />}</View>}
      {...props}
    />
  );
}
