import { ScrollView } from "react-native";

import { formatDateRange, type DateRange } from "@domain/common/dates";

import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";

interface FreeDateChipsProps {
  ranges: DateRange[];
  onSelect: (dates: DateRange) => void;
}

/** Free dates to choose in place of a selection that is booked. */
export function FreeDateChips({ ranges, onSelect }: FreeDateChipsProps) {
  if (ranges.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="items-center gap-2 px-4"
    >
      <Text variant="label">Free:</Text>
      {ranges.map((dates) => (
        <Chip
          key={dates.startDate}
          label={formatDateRange(dates)}
          onPress={() => onSelect(dates)}
        />
      ))}
    </ScrollView>
  );
}
