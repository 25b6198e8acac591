import { useState } from "react";
import { View } from "react-native";

import { formatDateRange, type DateRange, type LocalDate } from "@domain/common/dates";
import { getStartDateBounds, getUnavailableRanges } from "@domain/loans/availability";
import { getBlockDatesError, getCurrentBlockedRanges } from "@domain/tools/blockedRanges";

import { ToolSummary } from "@/components/tools/ToolSummary";
import { Button } from "@/components/ui/Button";
import { Calendar } from "@/components/ui/Calendar";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useTool } from "@/hooks/tools/useTools";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { completeRange, selectRangeDate } from "@/utils/calendar";
import { showErrorToast, showToast } from "@/utils/toast";

import type { ScreenProps } from "../navigation/stack";
import { ToolFallback } from "./ToolFallback";

function BlockedRangeRow({ toolId, range }: { toolId: string; range: DateRange }) {
  const unblockDates = useCommand("unblockToolDates", { onError: showErrorToast });
  return (
    <ListRow
      title={formatDateRange(range)}
      leading={<IconCircle icon="lock-closed" tone="neutral" />}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${formatDateRange(range)}`}
          variant="outline"
          size="small"
          isLoading={unblockDates.isPending}
          onPress={() => unblockDates.mutate({ toolId, ...range })}
        />
      }
    />
  );
}

export function BlockDatesScreen({ route }: ScreenProps<"BlockDates">) {
  const { toolId } = route.params;
  const toolQuery = useTool(toolId);
  const blockDates = useCommand("blockToolDates");
  const now = useNow();
  const [selection, setSelection] = useState<Partial<DateRange>>({});

  const tool = toolQuery.data;
  if (!tool) return <ToolFallback query={toolQuery} />;

  const dates = completeRange(selection);
  const selectionError = dates && getBlockDatesError(tool, dates, now);
  const blockedRanges = getCurrentBlockedRanges(tool, now);

  function selectDate(date: LocalDate) {
    if (blockDates.isError) blockDates.reset();
    setSelection(selectRangeDate(selection, date));
  }

  function submitDates() {
    if (!dates) return;
    const onSuccess = () => {
      showToast("Dates blocked");
      setSelection({});
    };
    blockDates.mutate({ toolId, ...dates }, { onSuccess });
  }

  return (
    <Screen
      error={selectionError?.message ?? blockDates.errorMessage}
      action={{
        label: dates ? `Block ${formatDateRange(dates)}` : "Choose dates to block",
        isDisabled: !dates || selectionError !== null,
        isLoading: blockDates.isPending,
        onPress: submitDates,
      }}
    >
      <ToolSummary name={tool.name} photoUrl={tool.photoUrls[0]}>
        <Text variant="small" color="muted">
          Need it yourself, or going away? Tap the first and last day.
        </Text>
      </ToolSummary>
      <Calendar
        {...getStartDateBounds(tool.timeZone, now)}
        unavailableRanges={getUnavailableRanges(tool, now)}
        selection={selection}
        onPressDate={selectDate}
      />
      {blockedRanges.length > 0 && (
        <Section title="Blocked by you">
          <View>
            {blockedRanges.map((range) => (
              <BlockedRangeRow key={range.startDate} toolId={toolId} range={range} />
            ))}
          </View>
        </Section>
      )}
    </Screen>
  );
}
