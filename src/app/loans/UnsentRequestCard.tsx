import { formatDateRange } from "@domain/common/dates";

import { ToolSummary } from "@/components/tools/ToolSummary";
import { Card } from "@/components/ui/Card";
import { OutboxStatus } from "@/components/ui/OutboxStatus";
import { Text } from "@/components/ui/Text";
import type { UnsentRequest } from "@/hooks/loans/useUnsentLoanItems";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutbox } from "@/hooks/useOutbox";

import { useAppNavigation } from "../navigation/stack";

export function UnsentRequestCard({ item, input }: UnsentRequest) {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { toolId, ...initialValues } = input;

  return (
    <Card>
      <ToolSummary name={item.title} photoUrl={item.imageUrl ?? ""}>
        <Text variant="small" color="muted">
          {formatDateRange(input)}
        </Text>
      </ToolSummary>
      {input.message !== "" && <Text variant="small">{input.message}</Text>}
      <OutboxStatus
        item={item}
        isOnline={isOnline}
        onRetry={() => outbox.retryItem(item.id)}
        onDiscard={() => outbox.discardItem(item.id)}
        onEdit={() =>
          navigation.navigate("RequestForm", { toolId, initialValues, replacedItemId: item.id })
        }
      />
    </Card>
  );
}
