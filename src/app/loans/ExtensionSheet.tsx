import { useState } from "react";

import { formatLocalDate, type LocalDate } from "@domain/common/dates";
import { LIMITS } from "@domain/limits";
import {
  DATES_UNAVAILABLE_MESSAGE,
  getUnavailableRanges,
  isRangeFree,
  omitBooking,
} from "@domain/loans/availability";
import type { Loan } from "@domain/loans/loan";
import { getAddedDates, getMaxEndDate, getMinExtensionDate } from "@domain/loans/scheduling";

import { Button } from "@/components/ui/Button";
import { Calendar } from "@/components/ui/Calendar";
import { FieldError } from "@/components/ui/FieldError";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useTool } from "@/hooks/tools/useTools";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";

export function ExtensionSheet({ loan, onClose }: { loan: Loan; onClose: () => void }) {
  const now = useNow();
  const { data: tool } = useTool(loan.toolId);
  const { mutate, isPending, errorMessage } = useCommand("requestExtension");
  const [endDate, setEndDate] = useState<LocalDate>();

  const maxDate = getMaxEndDate(loan.startDate);
  const minDate = getMinExtensionDate(loan, now);
  const unavailableRanges = tool ? getUnavailableRanges(omitBooking(tool, loan.id), now) : [];
  const hasOverlap =
    endDate !== undefined && !isRangeFree(unavailableRanges, getAddedDates(loan, endDate));

  return (
    <Sheet isVisible title="Ask for more time" onClose={onClose}>
      <Text variant="small" color="muted">
        Now due back {formatLocalDate(loan.endDate)}. A loan can last up to {LIMITS.loanMaxDays}{" "}
        days in all.
      </Text>
      <Calendar
        minDate={minDate}
        maxDate={maxDate}
        unavailableRanges={unavailableRanges}
        selection={{ startDate: endDate }}
        onPressDate={setEndDate}
      />
      <FieldError message={hasOverlap ? DATES_UNAVAILABLE_MESSAGE : errorMessage} />
      <Button
        label={endDate ? `Ask to keep it until ${formatLocalDate(endDate)}` : "Choose a return day"}
        isDisabled={!endDate || hasOverlap}
        isLoading={isPending}
        onPress={() => endDate && mutate({ loanId: loan.id, endDate }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
