import { Pressable, View } from "react-native";

import { formatLocalDate, type DateRange, type LocalDate } from "@domain/common/dates";

import { Text } from "./Text";

interface CalendarDayProps {
  date: LocalDate;
  selection: Partial<DateRange>;
  isUnavailable: boolean;
  isOutOfBounds: boolean;
  onPress?: (date: LocalDate) => void;
}

export function CalendarDay({
  date,
  selection,
  isUnavailable,
  isOutOfBounds,
  onPress,
}: CalendarDayProps) {
  const { startDate, endDate = startDate } = selection;
  const isSelected = Boolean(startDate && endDate && startDate <= date && date <= endDate);
  const isEndpoint = date === startDate || date === endDate;
  const label = [
    formatLocalDate(date, "EEEE, MMMM d, yyyy"),
    isUnavailable && "booked",
    isSelected && "selected",
  ];
  const rangeClasses = [
    isSelected && "bg-primary-soft",
    date === startDate && "rounded-l-xl",
    date === endDate && "rounded-r-xl",
  ];
  const restingClass = isUnavailable ? "mx-px bg-subtle" : "";
  const restingColor = isUnavailable ? "muted" : "foreground";

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(", ")}
      disabled={!onPress || isOutOfBounds}
      onPress={() => onPress?.(date)}
      className={`flex-1 active:opacity-70 ${isOutOfBounds ? "opacity-30" : ""} ${rangeClasses.filter(Boolean).join(" ")}`}
    >
      <View
        className={`min-h-11 items-center justify-center rounded-xl ${isEndpoint ? "bg-primary" : restingClass}`}
      >
        <Text
          variant={isSelected ? "label" : "small"}
          color={isEndpoint ? "on-primary" : restingColor}
          className={isUnavailable ? "line-through" : ""}
        >
          {formatLocalDate(date, "d")}
        </Text>
      </View>
    </Pressable>
  );
}
