import { formatDateRange } from "@domain/common/dates";

import { ToolSummary } from "@/components/tools/ToolSummary";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { UnsentRequest } from "@/hooks/loans/useUnsentLoanItems";

import { useAppNavigation } from "../navigation/stack";
import { UnsentItemStatus } from "../system/UnsentItemStatus";

export function UnsentRequestCard({ item, input }: UnsentRequest) {
  const navigation = useAppNavigation();
  const { toolId, ...initialValues } = input;

  return (
    <Card>
      <ToolSummary name={item.title} photoUrl={item.imageUrl ?? ""}>
        <Text variant="small" color="muted">
          {formatDateRange(input)}
        </Text>
      </ToolSummary>
      {input.message !== "" && <Text variant="small">{input.message}</Text>}
      <UnsentItemStatus
        item={item}
        onEdit={() =>
          navigation.navigate("RequestForm", { toolId, initialValues, replacedItemId: item.id })
        }
      />
    </Card>
  );
}
