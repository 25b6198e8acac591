import { View } from "react-native";

import { getUnreadCount } from "@domain/chat/conversation";
import { formatDateRange } from "@domain/common/dates";
import { getOtherParty, type Loan } from "@domain/loans/loan";
import { getAwaitedIds } from "@domain/loans/stateMachine";
import { getLoanStatus } from "@domain/loans/status";

import { LoanStatusPill } from "@/components/loans/LoanStatusPill";
import { ToolSummary } from "@/components/tools/ToolSummary";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useUnsentHandoffs } from "@/hooks/loans/useUnsentLoanItems";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useNow } from "@/hooks/useNow";

import { useAppNavigation } from "../navigation/stack";
import { UnsentItemStatus } from "../system/UnsentItemStatus";

export function LoanRow({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const uid = useCurrentMember().member.id;
  const now = useNow();
  const unsentHandoffs = useUnsentHandoffs(loan.id);
  const waitingHandoff = unsentHandoffs.find(({ rejection }) => rejection === null);
  const hasRejectedHandoff = unsentHandoffs.some(({ rejection }) => rejection !== null);
  const isViewerTurn = !waitingHandoff && getAwaitedIds(loan, now).includes(uid);
  const unreadCount = getUnreadCount(loan, uid);

  return (
    <Touchable
      onPress={() => navigation.navigate("RequestDetail", { loanId: loan.id })}
      className="py-2.5"
    >
      <ToolSummary name={loan.toolName} photoUrl={loan.toolPhotoUrl}>
        <Text variant="small" color="muted" numberOfLines={2}>
          {formatDateRange(loan)} · {getOtherParty(loan, uid).name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <LoanStatusPill status={getLoanStatus(loan, now)} />
          {isViewerTurn && <Pill label="Your turn" tone="warning" />}
          {unreadCount > 0 && (
            <Pill label={`${unreadCount} unread`} tone="danger" icon="chatbubble" />
          )}
          {waitingHandoff && <UnsentItemStatus item={waitingHandoff} />}
          {hasRejectedHandoff && <Pill label="Not sent" tone="danger" icon="alert-circle" />}
        </View>
      </ToolSummary>
    </Touchable>
  );
}
