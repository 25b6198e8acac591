import { useLinkTo } from "@react-navigation/native";

import { createLink } from "@domain/common/links";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useOutbox, useOutboxState } from "@/hooks/useOutbox";
import type { OutboxItem } from "@/types/outbox";

import type { ScreenProps } from "../navigation/stack";
import { UnsentItemStatus } from "./UnsentItemStatus";

export function OutboxScreen({ navigation }: ScreenProps<"Outbox">) {
  const outbox = useOutbox();
  const items = useOutboxState("items");
  const linkTo = useLinkTo();

  /** Opens the screen that shows `item` in full and can edit it. */
  function openItemScreen(item: OutboxItem) {
    if (item.kind === "message") {
      linkTo(createLink("chat", item.conversationPath));
    } else if (typeof item.input.loanId === "string") {
      navigation.navigate("RequestDetail", { loanId: item.input.loanId });
    } else {
      navigation.popTo("Tabs", { screen: "Requests", params: { direction: "outgoing" } });
    }
  }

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
          <UnsentItemStatus item={item} onEdit={() => openItemScreen(item)} />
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
