import { View } from "react-native";

import type { OutboxItem } from "@/types/outbox";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Pill } from "./Pill";

interface OutboxStatusProps {
  item: OutboxItem;
  isOnline: boolean;
  onRetry: () => void;
  onDiscard: () => void;
  onEdit?: () => void;
}

/** The mark on an unsent item: that it is waiting, or why it was rejected and what to do next. */
export function OutboxStatus({ item, isOnline, onRetry, onDiscard, onEdit }: OutboxStatusProps) {
  if (item.rejection === null) {
    return isOnline ? (
      <Pill label="sending" icon="time-outline" />
    ) : (
      <Pill label="waiting for connection" tone="warning" icon="cloud-offline-outline" />
    );
  }
  return (
    <Banner tone="danger" title="Not sent" message={item.rejection}>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label="Discard" variant="dangerText" size="small" onPress={onDiscard} />
        <Button label="Retry" variant="outline" size="small" onPress={onRetry} />
        {onEdit && <Button label="Edit" variant="outline" size="small" onPress={onEdit} />}
      </View>
    </Banner>
  );
}
