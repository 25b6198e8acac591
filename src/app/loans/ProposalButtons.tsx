import { useState } from "react";
import { View } from "react-native";

import type { LocalDate } from "@domain/common/dates";
import type { Loan } from "@domain/loans/loan";
import { createMeetingInput } from "@domain/loans/scheduling";
import type { Proposal } from "@domain/loans/status";

import { Button } from "@/components/ui/Button";
import { useCommand } from "@/hooks/useCommand";
import { showErrorToast } from "@/utils/toast";

import { MeetingSheet } from "./MeetingSheet";

const BUTTON_PROPS = { variant: "outline", size: "small", className: "grow" } as const;

function ExtensionButtons({ loan, endDate }: { loan: Loan; endDate: LocalDate }) {
  const approveExtension = useCommand("approveExtension", { onError: showErrorToast });
  const declineExtension = useCommand("declineExtension", { onError: showErrorToast });
  const input = { loanId: loan.id, endDate };

  return (
    <>
      <Button
        {...BUTTON_PROPS}
        label="Decline"
        isLoading={declineExtension.isPending}
        onPress={() => declineExtension.mutate(input)}
      />
      <Button
        {...BUTTON_PROPS}
        label="Approve"
        icon="checkmark"
        isLoading={approveExtension.isPending}
        onPress={() => approveExtension.mutate(input)}
      />
    </>
  );
}

function MeetingButtons({ loan, startsAt }: { loan: Loan; startsAt: Date }) {
  const acceptTime = useCommand("acceptHandoffTime", { onError: showErrorToast });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button {...BUTTON_PROPS} label="Another time" onPress={() => setIsSheetOpen(true)} />
      <Button
        {...BUTTON_PROPS}
        label="Accept"
        icon="checkmark"
        isLoading={acceptTime.isPending}
        onPress={() => acceptTime.mutate(createMeetingInput(loan, startsAt))}
      />
      {isSheetOpen && <MeetingSheet loan={loan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The answers to the other party's suggested time or request for more time. */
export function ProposalButtons({ loan, proposal }: { loan: Loan; proposal: Proposal }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {"endDate" in proposal ? (
        <ExtensionButtons loan={loan} {...proposal} />
      ) : (
        <MeetingButtons loan={loan} {...proposal} />
      )}
    </View>
  );
}
