import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { OutboxStatus } from "@/components/ui/OutboxStatus";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutbox, useOutboxState } from "@/hooks/useOutbox";

export function OutboxScreen() {
  const outbox = useOutbox();
  const items = useOutboxState("items");
  const isOnline = useIsOnline();

  return (
    <Screen contentClassName="gap-3 p-4">
      {items.length === 0 && (
        <EmptyState
          illustration="mail"
          title="All sent"
          message="Whatever you send without a signal waits here until you reconnect."
        />
      )}
      {items.map((item) => (
        <Card key={item.id}>
          <Text variant="bodyStrong">{item.kind === "message" ? "Message" : item.title}</Text>
          {item.kind === "message" && <Text variant="small">{item.text}</Text>}
          <OutboxStatus
            item={item}
            isOnline={isOnline}
            onRetry={() => outbox.retryItem(item.id)}
            onDiscard={() => outbox.discardItem(item.id)}
          />
          {item.rejection === null && (
            <Button
              label="Don't send"
              variant="dangerText"
              size="small"
              onPress={() => outbox.discardItem(item.id)}
              className="self-end"
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
