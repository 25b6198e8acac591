import type { ReactNode } from "react";
import { View } from "react-native";

import { getSosStatus, type Sos } from "@domain/sos/sos";

import { ConversationRow } from "@/components/chat/ConversationRow";
import { SosCard } from "@/components/neighbors/SosCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { StatRow } from "@/components/ui/StatRow";
import { Text } from "@/components/ui/Text";
import { useSosReplies } from "@/hooks/neighbors/useSos";

import { PushPermissionPrompt } from "../chat/PushPermissionPrompt";
import { useAppNavigation } from "../navigation/stack";
import { CloseSosButton } from "./CloseSosButton";

function NoReplies({ isOpen, recipientCount }: { isOpen: boolean; recipientCount: number }) {
  const navigation = useAppNavigation();
  if (recipientCount === 0) {
    return (
      <EmptyState
        illustration="invite"
        title="No neighbors in range yet"
        message="No one close by is on Overfence. Invite your street, so your next SOS is heard."
      >
        <Button label="Invite neighbors" onPress={() => navigation.navigate("Invite")} />
      </EmptyState>
    );
  }
  if (isOpen) {
    const message = "Each neighbor who can help gets a private chat with you.";
    return <EmptyState illustration="messages" title="No replies yet" message={message} />;
  }
  const message = "Next time, try keeping it open for longer.";
  return <EmptyState illustration="messages" title="No one replied" message={message} />;
}

/** The author's view of a request, with its replies. */
export function OwnSos({ sos, now, header }: { sos: Sos; now: Date; header?: ReactNode }) {
  const navigation = useAppNavigation();
  const replies = useSosReplies(sos.id);
  const status = getSosStatus(sos, now);
  const isOpen = status === "open";
  const { recipientCount, replyCount } = sos;

  return (
    <QueryList
      query={replies}
      keyExtractor={(summary) => summary.ref.conversationId}
      renderItem={({ item }) => (
        <ConversationRow
          summary={{ ...item, subject: null }}
          now={now}
          onPress={() => navigation.navigate("Chat", item.ref)}
        />
      )}
      emptyState={<NoReplies isOpen={isOpen} recipientCount={recipientCount} />}
      ListHeaderComponent={
        <View className="gap-4">
          {header}
          <SosCard sos={sos} status={status} now={now}>
            <StatRow
              stats={[
                {
                  value: recipientCount,
                  label: recipientCount === 1 ? "neighbor reached" : "neighbors reached",
                },
                { value: replyCount, label: replyCount === 1 ? "reply" : "replies" },
              ]}
            />
            {isOpen && (
              <>
                <CloseSosButton sosId={sos.id} />
                <Text variant="caption" color="muted" className="text-center">
                  You can have one open SOS at a time.
                </Text>
              </>
            )}
          </SosCard>
          {isOpen && recipientCount > 0 && replyCount === 0 && (
            <PushPermissionPrompt reason="Hear right away when a neighbor offers to help." />
          )}
          {replyCount > 0 && (
            <Text role="heading" variant="heading">
              Replies
            </Text>
          )}
        </View>
      }
    />
  );
}
