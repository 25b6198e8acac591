import { View } from "react-native";

import { getUnreadCount } from "@domain/chat/conversation";
import { formatDateRange } from "@domain/common/dates";
import type { Loan } from "@domain/loans/loan";
import { getAwaitedIds } from "@domain/loans/stateMachine";
import { getLoanStatus } from "@domain/loans/status";

import { LoanStatusPill } from "@/components/loans/LoanStatusPill";
import { ToolSummary } from "@/components/tools/ToolSummary";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useUnsentHandoffs } from "@/hooks/loans/useUnsentLoanItems";

import { useAppNavigation } from "../navigation/stack";

export function LoanRow({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const { uid, now, otherParty, hasWaitingHandoff } = useLoanViewer(loan);
  const hasRejectedHandoff = useUnsentHandoffs(loan.id).some(({ rejection }) => rejection !== null);
  const isViewerTurn = !hasWaitingHandoff && getAwaitedIds(loan, now).includes(uid);
  const unreadCount = getUnreadCount(loan, uid);

  return (
    <View className="py-2.5">
      <ToolSummary
        name={loan.toolName}
        photoUrl={loan.toolPhotoUrl}
        onPress={() => navigation.navigate("RequestDetail", { loanId: loan.id })}
      >
        <Text variant="small" color="muted" numberOfLines={2}>
          {formatDateRange(loan)} · {otherParty.name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <LoanStatusPill status={getLoanStatus(loan, now)} />
          {isViewerTurn && <Pill label="Your turn" tone="warning" icon="hand-left" />}
          {unreadCount > 0 && (
            <Pill label={`${unreadCount} unread`} tone="danger" icon="chatbubble" />
          )}
          {hasWaitingHandoff && (
            <Pill label="waiting for connection" tone="warning" icon="cloud-offline-outline" />
          )}
          {hasRejectedHandoff && <Pill label="Not sent" tone="danger" icon="alert-circle" />}
        </View>
      </ToolSummary>
    </View>
  );
}
