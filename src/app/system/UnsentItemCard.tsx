import { useLinkTo } from "@react-navigation/native";

import { createLink } from "@domain/common/links";

import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Photo } from "@/components/ui/Photo";
import { useNow } from "@/hooks/useNow";
import type { OutboxItem } from "@/types/outbox";
import { formatTimeOrDay } from "@/utils/timeLabels";

import { useAppNavigation } from "../navigation/stack";
import { UnsentItemStatus } from "./UnsentItemStatus";

export function UnsentItemCard({ item }: { item: OutboxItem }) {
  const navigation = useAppNavigation();
  const linkTo = useLinkTo();
  const time = formatTimeOrDay(item.createdAt, useNow());
  const isMessage = item.kind === "message";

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
      <UnsentItemStatus item={item} isCancellable onEdit={openItemScreen} />
    </Card>
  );
}
