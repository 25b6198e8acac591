import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useOutboxState } from "@/hooks/useOutbox";

import { UnsentItemCard } from "./UnsentItemCard";

export function OutboxScreen() {
  const items = useOutboxState("items");
  return (
    <Screen contentClassName="gap-3 p-4">
      {items.length === 0 && (
        <EmptyState
          illustration="mail"
          title="Nothing left to send"
          message="Whatever you send without a signal waits here until you reconnect."
        />
      )}
      {items.map((item) => (
        <UnsentItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
