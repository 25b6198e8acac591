import { useLinkTo } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { createLink } from "@domain/common/links";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Photo } from "@/components/ui/Photo";
import { useNow } from "@/hooks/useNow";
import { useOutbox } from "@/hooks/useOutbox";
import type { OutboxItem } from "@/types/outbox";
import { formatTimeOrDay } from "@/utils/timeLabels";
import { showErrorToast } from "@/utils/toast";

import { useAppNavigation } from "../navigation/stack";
import { UnsentItemStatus } from "./UnsentItemStatus";

export function UnsentItemCard({ item }: { item: OutboxItem }) {
  const navigation = useAppNavigation();
  const linkTo = useLinkTo();
  const outbox = useOutbox();
  const time = formatTimeOrDay(item.createdAt, useNow());
  const [isConfirming, setIsConfirming] = useState(false);
  const isMessage = item.kind === "message";
  const hasPhotos = !isMessage && item.photos.length > 0;
  const discardItem = () => outbox.discardItem(item.id).catch(showErrorToast);

  /** Opens the screen that shows `item` in full and can edit it. */
  function openItemScreen() {
    if (isMessage) {
      linkTo(createLink("chat", item.conversationPath));
    } else if (typeof item.input.loanId === "string") {
      navigation.navigate("RequestDetail", { loanId: item.input.loanId });
    } else {
      navigation.popTo("Tabs", { screen: "Requests", params: { direction: "outgoing" } });
    }
  }

  return (
    <Card className="pt-2">
      <ListRow
        title={isMessage ? item.text : item.title}
        subtitle={isMessage ? `Message · ${time}` : time}
        leading={
          isMessage ? (
            <IconCircle icon="chatbubble-ellipses" />
          ) : (
            <Photo url={item.imageUrl ?? ""} className="size-10 rounded-xl" />
          )
        }
        onPress={openItemScreen}
      />
      {item.rejection === null ? (
        <View className="-my-2 flex-row flex-wrap items-center">
          <View className="max-w-full">
            <UnsentItemStatus item={item} />
          </View>
          <Button
            label="Don't send"
            variant="dangerText"
            size="small"
            onPress={hasPhotos ? () => setIsConfirming(true) : discardItem}
            className="-mr-3 ml-auto"
          />
        </View>
      ) : (
        <UnsentItemStatus item={item} onEdit={openItemScreen} />
      )}
      <Dialog
        isVisible={isConfirming}
        title="Delete these photos?"
        message="They're only on this phone, so you'd have to take them again."
        action={{ label: "Delete photos", variant: "danger", onPress: discardItem }}
        cancelLabel="Keep them"
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
