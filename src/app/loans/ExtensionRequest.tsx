import { View } from "react-native";

import { formatLocalDate } from "@domain/common/dates";
import { getPartyLabel, type Loan } from "@domain/loans/loan";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useCommand } from "@/hooks/useCommand";
import { showErrorToast } from "@/utils/toast";

/** An unanswered request for more time. Renders nothing when there is none. */
export function ExtensionRequest({ loan }: { loan: Loan }) {
  const { uid, actions } = useLoanViewer(loan);
  const approval = useCommand("approveExtension");
  const rejection = useCommand("declineExtension");
  if (!loan.requestedEndDate) return null;

  const input = { loanId: loan.id, endDate: loan.requestedEndDate };
  const canAnswer = actions.has("approveExtension");
  const requester = getPartyLabel(loan, loan.borrowerId, uid);

  return (
    <Banner
      icon="calendar"
      title={`${requester} asked to keep it until ${formatLocalDate(input.endDate)}`}
      message={canAnswer ? undefined : `Waiting for ${loan.lenderName} to answer.`}
    >
      {canAnswer && (
        <View className="flex-row gap-2">
          <Button
            label="Decline"
            variant="outline"
            size="small"
            isLoading={rejection.isPending}
            onPress={() => rejection.mutate(input, { onError: showErrorToast })}
            className="flex-1"
          />
          <Button
            label="Approve"
            size="small"
            isLoading={approval.isPending}
            onPress={() => approval.mutate(input, { onError: showErrorToast })}
            className="flex-1"
          />
        </View>
      )}
    </Banner>
  );
}
