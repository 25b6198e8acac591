import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Spinner } from "@/components/ui/Spinner";
import type { QueryResult } from "@/types/data";

import { SystemScreen } from "./SystemScreen";

interface StartupScreenProps {
  query: Pick<QueryResult<unknown>, "status" | "refresh">;
}

function StartupStatus({ query }: StartupScreenProps) {
  if (query.status === "error") return <QueryFallback query={query} />;
  if (query.status !== "offline") return <Spinner />;
  return (
    <EmptyState
      illustration="offline"
      title="You're offline"
      message="Overfence needs a signal once to load your profile. It will open as soon as you reconnect."
    >
      <Button label="Try again" variant="secondary" onPress={query.refresh} />
    </EmptyState>
  );
}

/** Shown until the app knows who is signed in and has their profile. */
export function StartupScreen({ query }: StartupScreenProps) {
  return (
    <SystemScreen>
      <StartupStatus query={query} />
    </SystemScreen>
  );
}
