import { OutboxStatus } from "@/components/ui/OutboxStatus";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutbox } from "@/hooks/useOutbox";
import type { OutboxItem } from "@/types/outbox";
import { showErrorToast } from "@/utils/toast";

export function UnsentItemStatus({ item, onEdit }: { item: OutboxItem; onEdit?: () => void }) {
  const outbox = useOutbox();
  const isOnline = useIsOnline();

  return (
    <OutboxStatus
      item={item}
      isOnline={isOnline}
      onRetry={() => outbox.retryItem(item.id).catch(showErrorToast)}
      onDiscard={() => outbox.discardItem(item.id).catch(showErrorToast)}
      onEdit={onEdit}
    />
  );
}
