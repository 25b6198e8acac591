import type { ComponentProps } from "react";

import { EmptyState } from "./EmptyState";
import { QueryFallback } from "./QueryFallback";
import { Screen } from "./Screen";

type DocumentFallbackProps = ComponentProps<typeof QueryFallback> &
  ComponentProps<typeof EmptyState>;

/** The screen for a document that is loading, failed to load or, once `query` is ready, is gone. */
export function DocumentFallback({
  query,
  skeleton = "detail",
  ...emptyStateProps
}: DocumentFallbackProps) {
  return (
    <Screen contentClassName={query.status === "loading" ? "p-4" : "justify-center p-4 pb-16"}>
      {query.status === "ready" ? (
        <EmptyState {...emptyStateProps} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
