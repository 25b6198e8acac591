import { useState } from "react";
import { View } from "react-native";

import { formatLocalDate, type DateRange, type LocalDate } from "@domain/common/dates";

import { getAdjacentMonth, getMonthStart, getMonthWeeks } from "@/utils/calendar";

import { CalendarDay } from "./CalendarDay";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const WEEKDAY_LABELS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

interface CalendarProps {
  minDate: LocalDate;
  maxDate: LocalDate;
  /** Struck through, yet still pressable, so that the form can say why they are refused. */
  unavailableRanges?: readonly DateRange[];
  selection?: Partial<DateRange>;
  /** Omit it for a read-only calendar. `selectRangeDate` turns presses into a range. */
  onPressDate?: (date: LocalDate) => void;
}

/** A month of calendar dates. It never handles instants, so the phone's time zone cannot shift it. */
export function Calendar({
  minDate,
  maxDate,
  unavailableRanges = [],
  selection = {},
  onPressDate,
}: CalendarProps) {
  const anchorDate = selection.endDate ?? selection.startDate ?? minDate;
  // Paging holds only until the selection changes, so a date set by the form comes into view.
  const [paging, setPaging] = useState<{ anchorDate: LocalDate; month: LocalDate }>();
  const month = paging?.anchorDate === anchorDate ? paging.month : getMonthStart(anchorDate);

  function isUnavailable(date: LocalDate) {
    return unavailableRanges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
  }

  return (
    // On a narrow screen it extends into the gutters, so that each day is 44 points wide.
    <View className="w-full min-w-[308px] gap-0.5 self-center">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={month <= minDate}
          onPress={() => setPaging({ anchorDate, month: getAdjacentMonth(month, -1) })}
        />
        <Text variant="bodyStrong" aria-live="polite" className="shrink text-center">
          {formatLocalDate(month, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={getAdjacentMonth(month, 1) > maxDate}
          onPress={() => setPaging({ anchorDate, month: getAdjacentMonth(month, 1) })}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="caption" color="muted" className="flex-1 text-center">
            {label}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            getMonthStart(date) === month ? (
              <CalendarDay
                key={date}
                date={date}
                selection={selection}
                isUnavailable={isUnavailable(date)}
                isOutOfBounds={date < minDate || date > maxDate}
                onPress={onPressDate}
              />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
