import type { QueryResult } from "@/types/data";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Skeleton, type SkeletonLayout } from "./Skeleton";

const FAILURE_STATES = {
  offline: {
    illustration: "offline",
    title: "You're offline",
    message: "This isn't saved on your phone yet. It will load as soon as you reconnect.",
  },
  error: {
    illustration: "error",
    title: "That didn't load",
    message: "Something went wrong on our side. Give it another try.",
  },
} as const;

interface QueryFallbackProps {
  query: Pick<QueryResult<unknown>, "status" | "refresh">;
  skeleton?: SkeletonLayout;
}

/** What to show while a query has no data: a skeleton, or its offline or error state. */
export function QueryFallback({ query: { status, refresh }, skeleton }: QueryFallbackProps) {
  if (status !== "offline" && status !== "error") return <Skeleton layout={skeleton} />;
  return (
    <EmptyState {...FAILURE_STATES[status]}>
      <Button label="Try again" variant="secondary" onPress={refresh} />
    </EmptyState>
  );
}
