import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import type { ConversationSummary } from "@domain/chat/summary";

import { HistoryStatus } from "@/components/chat/HistoryStatus";
import { Timeline } from "@/components/chat/Timeline";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useBottomInset } from "@/components/ui/useBottomInset";
import { useContactStatus } from "@/hooks/chat/useConversation";
import { useMarkConversationRead } from "@/hooks/chat/useMarkConversationRead";
import { useTimeline } from "@/hooks/chat/useTimeline";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useOutboxState } from "@/hooks/useOutbox";

import { UnsentItemStatus } from "../system/UnsentItemStatus";
import { Composer, type ComposerHandle } from "./Composer";
import { PushPermissionPrompt } from "./PushPermissionPrompt";

const READ_ONLY_MESSAGES = {
  blocked: "You blocked this neighbor. Unblock them in Settings to write again.",
  inactive: "This neighbor is no longer on Overfence, so you can't write to them.",
};

export function ChatBody({ conversation }: { conversation: ConversationSummary }) {
  const { otherId, otherName } = conversation;
  const now = useNow();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const outboxItems = useOutboxState("items");
  const contactStatus = useContactStatus(otherId);
  const composerRef = useRef<ComposerHandle>(null);
  const { entries, query } = useTimeline(conversation);
  useMarkConversationRead(conversation, query.isSynced);

  const canWrite = contactStatus === "available";
  const messages = entries.filter((entry) => entry.type === "message");
  const hasSentMessage = messages.some(({ status }) => status === "sent" || status === "read");

  function renderRejection(messageId: string) {
    const item = outboxItems.find(({ id }) => id === messageId);
    if (item?.kind !== "message") return null;
    return (
      <UnsentItemStatus
        item={item}
        onEdit={canWrite ? () => composerRef.current?.editMessage(item) : undefined}
      />
    );
  }

  function renderHistory() {
    if (query.status === "loading" && messages.length === 0) {
      return (
        <View className="p-4">
          <Skeleton />
        </View>
      );
    }
    if (query.status === "ready" && entries.length === 0) {
      return (
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
          <EmptyState
            illustration="messages"
            title="Say hello"
            message={`Only you and ${otherName} can see this chat.`}
          />
        </ScrollView>
      );
    }
    return (
      <Timeline
        entries={entries}
        otherName={otherName}
        now={now}
        header={<HistoryStatus query={query} isOnline={isOnline} />}
        footer={
          canWrite && hasSentMessage ? (
            <PushPermissionPrompt
              reason={`Hear right away when ${otherName} writes back.`}
              className="pb-3"
            />
          ) : null
        }
        onStartReached={query.loadMore}
        renderRejection={renderRejection}
      />
    );
  }

  return (
    // The keyboard covers the home bar, so the composer's bottom inset slides under it.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View className="flex-1 overflow-hidden">{renderHistory()}</View>
      <View className="border-t border-border" style={{ paddingBottom: bottomInset }}>
        <View className="px-4 py-2">
          {canWrite ? (
            <Composer ref={composerRef} conversationRef={conversation.ref} />
          ) : (
            <Banner
              tone="neutral"
              icon="lock-closed-outline"
              message={READ_ONLY_MESSAGES[contactStatus]}
            />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
