import { View } from "react-native";

import { getUnreadCount } from "@domain/chat/conversation";
import type { Loan } from "@domain/loans/loan";

import { TrustSummary } from "@/components/loans/TrustSummary";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { RatingLabel } from "@/components/ui/RatingLabel";
import { Text } from "@/components/ui/Text";
import { useMember } from "@/hooks/account/useMember";
import type { LoanViewer } from "@/hooks/loans/useLoanViewer";

import { useAppNavigation } from "../navigation/stack";
import { MemberLink } from "../neighbors/MemberLink";

/** The other party and a link to the chat. An incoming request adds their message and counts. */
export function OtherPartySummary({ loan, viewer }: { loan: Loan; viewer: LoanViewer }) {
  const navigation = useAppNavigation();
  const { uid, otherParty, actions } = viewer;
  const { data: member } = useMember(otherParty.id);
  const isIncomingRequest = actions.has("approve");
  const unreadCount = getUnreadCount(loan, uid);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <MemberLink memberId={otherParty.id} name={otherParty.name}>
          {member && <RatingLabel average={member.ratingAvg} count={member.ratingCount} />}
        </MemberLink>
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
    </View>
  );
}
