import type { FallbackProps } from "react-error-boundary";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

import { SystemScreen } from "./SystemScreen";

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <SystemScreen>
      <EmptyState
        illustration="error"
        title="Something broke"
        message="Sorry about that. Your drafts and unsent messages are safe."
      >
        <Button label="Restart Overfence" onPress={resetErrorBoundary} />
      </EmptyState>
    </SystemScreen>
  );
}
