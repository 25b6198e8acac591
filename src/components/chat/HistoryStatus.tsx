import { View } from "react-native";

import type { PagedQueryResult } from "@/types/data";

import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

/** The top of a chat whose earlier messages are not loaded. */
export function HistoryStatus({
  query,
  isOnline,
}: {
  query: PagedQueryResult<unknown>;
  isOnline: boolean;
}) {
  const isComplete = query.data !== undefined && !query.hasMore;
  return (
    // The height is constant, so that loading the last page does not shift the rows.
    <View className="min-h-11 items-center justify-center">
      {!isComplete && isOnline && (
        <Button
          label="Load earlier messages"
          variant="text"
          size="small"
          isLoading={query.isLoadingMore || query.status === "loading"}
          onPress={query.data ? query.loadMore : query.refresh}
        />
      )}
      {!isComplete && !isOnline && (
        <Text variant="caption" color="muted" className="text-center">
          Earlier messages load when you reconnect.
        </Text>
      )}
    </View>
  );
}
