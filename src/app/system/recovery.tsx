import type { FallbackProps } from "react-error-boundary";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        illustration="error"
        title="Something broke"
        message="We've been told about it. Your drafts and unsent messages are safe."
      >
        <Button label="Restart Overfence" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
