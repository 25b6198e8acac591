import { View } from "react-native";

import { formatDateRange, type DateRange } from "@domain/common/dates";
import { LIMITS } from "@domain/limits";
import {
  getStartDateBounds,
  getUnavailableRanges,
  type ToolCalendar,
} from "@domain/loans/availability";

import { selectRangeDate } from "@/utils/calendar";

import { Calendar } from "../ui/Calendar";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";

interface LoanDatesPickerProps {
  calendar: ToolCalendar;
  now: Date;
  selection: Partial<DateRange>;
  /** Free ranges to offer in place of a selection that is not free. */
  alternatives: DateRange[];
  onChange: (selection: Partial<DateRange>) => void;
}

export function LoanDatesPicker({
  calendar,
  now,
  selection,
  alternatives,
  onChange,
}: LoanDatesPickerProps) {
  const unavailableRanges = getUnavailableRanges(calendar, now);

  return (
    <View className="gap-2">
      <Calendar
        {...getStartDateBounds(calendar.timeZone, now)}
        unavailableRanges={unavailableRanges}
        selection={selection}
        onPressDate={(date) => onChange(selectRangeDate(selection, date))}
      />
      {alternatives.length > 0 ? (
        <>
          <Text variant="label">Nearest free dates</Text>
          <View className="flex-row flex-wrap gap-2">
            {alternatives.map((dates) => (
              <Chip
                key={dates.startDate}
                label={formatDateRange(dates)}
                onPress={() => onChange(dates)}
              />
            ))}
          </View>
        </>
      ) : (
        <Text variant="caption" color="muted">
          Tap the pickup day, then the return day, up to {LIMITS.loanMaxDays} days later.
          {unavailableRanges.length > 0 && " Crossed-out days are booked."}
        </Text>
      )}
    </View>
  );
}
