import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import type { QueryResult } from "@/types/data";

import { useAppNavigation } from "../navigation/stack";

/** The screen for a tool that is loading, failed to load or, once `query` is ready, is gone. */
export function ToolFallback({ query }: { query: QueryResult<unknown> }) {
  const navigation = useAppNavigation();

  return (
    <Screen>
      {query.status === "ready" ? (
        <EmptyState
          illustration="noTools"
          title="This tool isn't available"
          message="Its owner may have paused or removed it."
        >
          <Button
            label="Browse tools"
            onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton="detail" />
      )}
    </Screen>
  );
}
