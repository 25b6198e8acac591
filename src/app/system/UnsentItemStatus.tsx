import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { OutboxStatus } from "@/components/ui/OutboxStatus";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutbox } from "@/hooks/useOutbox";
import type { OutboxItem } from "@/types/outbox";
import { showErrorToast } from "@/utils/toast";

interface UnsentItemStatusProps {
  item: OutboxItem;
  /** Offers to discard `item` while it waits, and not only once it is rejected. */
  isCancellable?: boolean;
  onEdit?: () => void;
}

export function UnsentItemStatus({ item, isCancellable, onEdit }: UnsentItemStatusProps) {
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPhotos = item.kind === "command" && item.photos.length > 0;
  const discardItem = () => outbox.discardItem(item.id).catch(showErrorToast);
  const requestDiscard = hasPhotos ? () => setIsConfirming(true) : discardItem;

  const status = (
    <OutboxStatus
      item={item}
      isOnline={isOnline}
      onRetry={() => outbox.retryItem(item.id).catch(showErrorToast)}
      onDiscard={requestDiscard}
      onEdit={onEdit}
    />
  );

  return (
    <>
      {isCancellable && item.rejection === null ? (
        <View className="-my-2 flex-row flex-wrap items-center">
          <View className="max-w-full">{status}</View>
          <Button
            label="Don't send"
            variant="dangerText"
            size="small"
            onPress={requestDiscard}
            className="-mr-3 ml-auto"
          />
        </View>
      ) : (
        status
      )}
      <Dialog
        isVisible={isConfirming}
        title="Delete these photos?"
        message="They're only on this phone, so you'd have to take them again."
        action={{ label: "Delete photos", variant: "danger", onPress: discardItem }}
        cancelLabel="Keep them"
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
