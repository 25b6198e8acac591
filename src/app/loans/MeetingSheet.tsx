import { useState } from "react";

import { formatInTimeZone } from "@domain/common/dates";
import { getNextStage } from "@domain/loans/handoff";
import type { Loan } from "@domain/loans/loan";
import { createMeetingInput, getMeetingDates } from "@domain/loans/scheduling";

import { MeetingTimePicker } from "@/components/loans/MeetingTimePicker";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Sheet } from "@/components/ui/Sheet";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";

export function MeetingSheet({ loan, onClose }: { loan: Loan; onClose: () => void }) {
  const now = useNow();
  const { mutate, isPending, errorMessage } = useCommand("proposeHandoffTime");
  const [startsAt, setStartsAt] = useState<Date>();
  const stage = getNextStage(loan);

  return (
    <Sheet isVisible title={`Suggest a ${stage} time`} onClose={onClose}>
      <MeetingTimePicker
        dates={getMeetingDates(loan, now)}
        preferredDate={stage === "pickup" ? loan.startDate : loan.endDate}
        timeZone={loan.timeZone}
        now={now}
        value={startsAt}
        onChange={setStartsAt}
      />
      <FieldError message={errorMessage} />
      <Button
        label={
          startsAt
            ? `Suggest ${formatInTimeZone(startsAt, loan.timeZone, "EEE 'at' h:mm a")}`
            : "Choose a time"
        }
        isDisabled={!startsAt}
        isLoading={isPending}
        onPress={() =>
          startsAt && mutate(createMeetingInput(loan, startsAt), { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
