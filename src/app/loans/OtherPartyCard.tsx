import { View } from "react-native";

import { getUnreadCount } from "@domain/chat/conversation";
import type { Loan } from "@domain/loans/loan";

import { TrustSummary } from "@/components/loans/TrustSummary";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RatingLabel } from "@/components/ui/RatingLabel";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useMember } from "@/hooks/account/useMember";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";

import { useAppNavigation } from "../navigation/stack";

/** The other party and the way to the chat. An incoming request adds their message and record. */
export function OtherPartyCard({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const { uid, otherParty, actions } = useLoanViewer(loan);
  const { data: member } = useMember(otherParty.id);
  const isIncomingRequest = actions.has("approve");
  const unreadCount = getUnreadCount(loan, uid);

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Touchable
          onPress={() => navigation.navigate("Member", { memberId: otherParty.id })}
          className="flex-1 flex-row items-center gap-3"
        >
          <Avatar name={otherParty.name} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {otherParty.name}
            </Text>
            {member && <RatingLabel average={member.ratingAvg} count={member.ratingCount} />}
          </View>
        </Touchable>
        <View>
          <Button
            label="Chat"
            accessibilityLabel={unreadCount > 0 ? `Chat, ${unreadCount} unread` : "Chat"}
            icon="chatbubble-ellipses-outline"
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate("Chat", { collection: "loans", conversationId: loan.id })
            }
          />
          <Badge count={unreadCount} className="absolute -right-1 -top-1" />
        </View>
      </View>
      {isIncomingRequest && loan.message !== "" && <Text>“{loan.message}”</Text>}
      {isIncomingRequest && member && <TrustSummary member={member} />}
    </Card>
  );
}
