import { ConversationRow } from "@/components/chat/ConversationRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { useConversations } from "@/hooks/chat/useConversations";
import { useNow } from "@/hooks/useNow";

import { BrowseToolsButton } from "../discovery/BrowseToolsButton";
import type { ScreenProps } from "../navigation/stack";

export function MessagesScreen({ navigation }: ScreenProps<"Messages">) {
  const conversations = useConversations();
  const now = useNow();

  return (
    <QueryList
      query={conversations}
      keyExtractor={(summary) => summary.ref.conversationId}
      renderItem={({ item }) => (
        <ConversationRow
          summary={item}
          now={now}
          onPress={() => navigation.navigate("Chat", item.ref)}
        />
      )}
      emptyState={
        <EmptyState
          illustration="messages"
          title="No messages yet"
          message="Ask a neighbor about a tool, and your chat will show up here."
        >
          <BrowseToolsButton />
        </EmptyState>
      }
    />
  );
}
