import type { FallbackProps } from "react-error-boundary";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen contentClassName="justify-center p-4">
      <EmptyState
        illustration="error"
        title="Something broke"
        message="We've been told about it. Your drafts and unsent messages are safe."
      >
        <Button label="Restart Overfence" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
