import { useLayoutEffect } from "react";

import { ChatSubjectBar } from "@/components/chat/ChatSubjectBar";
import { ChatTitle } from "@/components/chat/ChatTitle";
import { Button } from "@/components/ui/Button";
import { DocumentFallback } from "@/components/ui/DocumentFallback";
import { useConversation } from "@/hooks/chat/useConversation";
import { useNow } from "@/hooks/useNow";

import type { ScreenProps } from "../navigation/stack";
import { ChatBody } from "./ChatBody";

export function ChatScreen({ navigation, route }: ScreenProps<"Chat">) {
  const now = useNow();
  const query = useConversation(route.params);
  const conversation = query.data;
  const { otherId, otherName, subject } = conversation ?? {};

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle:
        otherId && otherName
          ? () => (
              <ChatTitle
                name={otherName}
                onPress={() => navigation.navigate("Member", { memberId: otherId })}
              />
            )
          : undefined,
    });
  }, [navigation, otherId, otherName]);

  if (!conversation) {
    return (
      <DocumentFallback
        query={query}
        skeleton="rows"
        illustration="messages"
        title="This chat isn't available"
        message="The link may be old, or meant for another neighbor."
      >
        <Button label="See your messages" onPress={() => navigation.replace("Messages")} />
      </DocumentFallback>
    );
  }

  return (
    <>
      {subject && (
        <ChatSubjectBar
          subject={subject}
          now={now}
          onPress={() =>
            subject.type === "loan"
              ? navigation.navigate("RequestDetail", { loanId: subject.loan.id })
              : navigation.navigate("Sos", { sosId: subject.id })
          }
        />
      )}
      <ChatBody key={conversation.ref.conversationId} conversation={conversation} />
    </>
  );
}
