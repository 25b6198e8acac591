import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";

import { formatDistance } from "@domain/common/geo";
import type { Tool, ToolCategory } from "@domain/tools/tool";

import { ToolGrid } from "@/components/tools/ToolGrid";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { NearbyToolsResult } from "@/hooks/discovery/useNearbyTools";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePreferences } from "@/hooks/usePreferences";

import { NoToolsNearby } from "./NoToolsNearby";

const TRUNCATION_NOTE = (
  <Banner message="That's as far as this list goes. Pick a category or search to see more." />
);

interface BrowseListProps extends PropsWithChildren {
  query: NearbyToolsResult;
  category: ToolCategory | undefined;
  onPressTool: (tool: Tool) => void;
}

/** `children` scroll with the list, above its first row. */
export function BrowseList({ query, category, onPressTool, children }: BrowseListProps) {
  const { distanceUnit, distanceOrigin } = usePreferences().preferences;
  const { refreshPosition } = useOrigin();
  const { member } = useCurrentMember();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && (query.isSynced || query.hasFailed || !isOnline)) setIsRefreshing(false);

  const hasOnlyOwnTools =
    !query.hasMore && query.data?.every(({ ownerId }) => ownerId === member.id);

  function refreshList() {
    if (distanceOrigin === "device") void refreshPosition();
    query.refresh();
    setIsRefreshing(true);
  }

  return (
    <ToolGrid
      query={hasOnlyOwnTools && !query.isLoadingMore ? { ...query, data: [] } : query}
      emptyState={<NoToolsNearby category={category} />}
      getDistanceLabel={({ ownerId, distanceKm }) =>
        ownerId === member.id ? "Yours" : formatDistance(distanceKm, distanceUnit)
      }
      onPressTool={onPressTool}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      {...(query.isTruncated && { ListFooterComponent: TRUNCATION_NOTE })}
      ListHeaderComponent={
        <View className="-mt-2 gap-3 pb-3">
          {children}
          {query.hasFailed && isOnline && query.status === "ready" && (
            <Banner
              tone="warning"
              message="We couldn't update this list, so it may be out of date."
            >
              <Button label="Try again" variant="outline" size="small" onPress={query.refresh} />
            </Banner>
          )}
        </View>
      }
    />
  );
}
