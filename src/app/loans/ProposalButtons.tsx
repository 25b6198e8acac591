import { View } from "react-native";

import { createMeetingInput } from "@domain/loans/scheduling";
import type { Proposal } from "@domain/loans/status";

import { Button } from "@/components/ui/Button";
import { useCommand } from "@/hooks/useCommand";
import { showErrorToast } from "@/utils/toast";

import type { LoanActionProps } from "./LoanOverlay";

const BUTTON_PROPS = { variant: "outline", size: "small", className: "grow" } as const;

type ProposalButtonsProps = LoanActionProps & { proposal: Proposal };

/** The answers to the other party's suggested time or request for more time. */
export function ProposalButtons({ loan, proposal, openOverlay }: ProposalButtonsProps) {
  const acceptTime = useCommand("acceptHandoffTime", { onError: showErrorToast });
  const approveExtension = useCommand("approveExtension", { onError: showErrorToast });
  const declineExtension = useCommand("declineExtension", { onError: showErrorToast });

  if ("startsAt" in proposal) {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...BUTTON_PROPS}
          label="Another time"
          onPress={() => openOverlay("proposeHandoffTime")}
        />
        <Button
          {...BUTTON_PROPS}
          label="Accept"
          icon="checkmark"
          isLoading={acceptTime.isPending}
          onPress={() => acceptTime.mutate(createMeetingInput(loan, proposal.startsAt))}
        />
      </View>
    );
  }

  const extension = { loanId: loan.id, endDate: proposal.endDate };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...BUTTON_PROPS}
        label="Decline"
        isLoading={declineExtension.isPending}
        onPress={() => declineExtension.mutate(extension)}
      />
      <Button
        {...BUTTON_PROPS}
        label="Approve"
        icon="checkmark"
        isLoading={approveExtension.isPending}
        onPress={() => approveExtension.mutate(extension)}
      />
    </View>
  );
}
