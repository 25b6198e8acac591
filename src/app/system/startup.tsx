import { View } from "react-native";

import { Wordmark } from "@/components/art/Wordmark";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Spinner } from "@/components/ui/Spinner";
import type { QueryResult } from "@/types/data";

/** Shown until the app knows who is signed in and has their profile. */
export function StartupScreen({
  query,
}: {
  query: Pick<QueryResult<unknown>, "status" | "refresh">;
}) {
  return (
    <View className="flex-1 justify-center gap-6 bg-background">
      <View className="items-center">
        <Wordmark size="large" />
      </View>
      {query.status === "offline" || query.status === "error" ? (
        <QueryFallback query={query} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
