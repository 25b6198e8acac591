import { useState } from "react";

import type { ParsedCommandInput } from "@domain/commands";
import {
  countDaysBetween,
  formatDateRange,
  type DateRange,
  type LocalDate,
} from "@domain/common/dates";
import { getToolPath } from "@domain/common/paths";
import { formatCount } from "@domain/common/text";
import { LIMITS } from "@domain/limits";
import {
  DATES_UNAVAILABLE_MESSAGE,
  findNearestFreeRanges,
  getStartDateBounds,
  getUnavailableRanges,
  isRangeFree,
  TOOL_UNAVAILABLE_MESSAGE,
} from "@domain/loans/availability";
import { loanCommands } from "@domain/loans/commands";
import { getMaxEndDate } from "@domain/loans/scheduling";
import type { Tool } from "@domain/tools/tool";

import { FreeDateChips } from "@/components/loans/FreeDateChips";
import { ToolSummary } from "@/components/tools/ToolSummary";
import { Calendar } from "@/components/ui/Calendar";
import { FormField } from "@/components/ui/FormField";
import { RatingLabel } from "@/components/ui/RatingLabel";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { useOutbox } from "@/hooks/useOutbox";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { completeRange, selectRangeDate } from "@/utils/calendar";

import { DiscardChangesGuard } from "../navigation/DiscardChangesGuard";
import { useAppNavigation, type RootRoutes } from "../navigation/stack";

type RequestFormProps = RootRoutes["RequestForm"] & { tool: Tool; isListed: boolean };

function describeDates(dates: DateRange | null): string {
  if (!dates) return "Tap the pickup day, then the return day";
  const dayCount = countDaysBetween(dates.startDate, dates.endDate);
  const length = dayCount === 0 ? "back the same day" : formatCount(dayCount, "day");
  return `${formatDateRange(dates)} · ${length}`;
}

export function RequestForm({ tool, isListed, initialValues, replacedItemId }: RequestFormProps) {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const now = useNow();
  const [selection, setSelection] = useState<Partial<DateRange>>(initialValues ?? {});
  const form = useSchemaForm({
    schema: loanCommands.requestLoan.input,
    defaultValues: { toolId: tool.id, startDate: "", endDate: "", message: "", ...initialValues },
    onSubmit: sendRequest,
  });

  async function sendRequest(input: ParsedCommandInput<"requestLoan">) {
    const outcome = await outbox.submitCommand({
      command: "requestLoan",
      input,
      orderingKey: getToolPath(tool.id),
      title: `Request for ${tool.name}`,
      imageUrl: tool.photoUrls[0],
    });
    if (replacedItemId) await outbox.discardItem(replacedItemId);
    if (!navigation.isFocused()) return;
    if (outcome.status === "sent") navigation.replace("RequestDetail", outcome.result);
    else navigation.popTo("Tabs", { screen: "Requests", params: { direction: "outgoing" } });
  }

  function changeSelection(nextSelection: Partial<DateRange>) {
    const nextDates = completeRange(nextSelection);
    setSelection(nextSelection);
    form.clearErrors(["root", "startDate"]);
    form.setValue("startDate", nextDates?.startDate ?? "");
    form.setValue("endDate", nextDates?.endDate ?? "", { shouldValidate: true });
  }

  /** A press that makes an overlong range short enough keeps its start date. */
  function selectDate(date: LocalDate) {
    const { startDate = date, endDate = date } = selection;
    const maxEndDate = getMaxEndDate(startDate);
    const isShortening = endDate > maxEndDate && date <= maxEndDate;
    changeSelection(selectRangeDate(isShortening ? { startDate } : selection, date));
  }

  const dates = completeRange(selection);
  const unavailableRanges = getUnavailableRanges(tool, now);
  const hasOverlap = dates !== null && !isRangeFree(unavailableRanges, dates);
  const overlapError = hasOverlap ? DATES_UNAVAILABLE_MESSAGE : undefined;
  const availabilityError = isListed ? overlapError : TOOL_UNAVAILABLE_MESSAGE;
  const { errors, dirtyFields } = form.formState;
  const error =
    (errors.endDate ?? errors.startDate)?.message ?? availabilityError ?? form.submitError;

  return (
    <Screen
      contentClassName="gap-4 p-4"
      action={{
        label: "Send request",
        isLoading: form.isSubmitting,
        isDisabled: availabilityError !== undefined,
        onPress: form.submit,
      }}
      error={error}
      footer={
        <>
          {!error && (
            <Text variant="label" aria-live="polite" className="text-center">
              {describeDates(dates)}
            </Text>
          )}
          {hasOverlap && (
            <FreeDateChips
              ranges={findNearestFreeRanges(tool, dates, now)}
              onSelect={changeSelection}
            />
          )}
        </>
      }
    >
      <ToolSummary name={tool.name} photoUrl={tool.photoUrls[0]}>
        <Text variant="small" color="muted" numberOfLines={2}>
          From {tool.ownerName}
        </Text>
        <RatingLabel average={tool.ownerRatingAvg} count={tool.ownerRatingCount} />
      </ToolSummary>
      <Calendar
        {...getStartDateBounds(tool.timeZone, now)}
        unavailableRanges={unavailableRanges}
        selection={selection}
        onPressDate={selectDate}
      />
      <Text variant="caption" color="muted" className="-mt-2">
        Keep it for up to {LIMITS.loanMaxDays} days.
        {unavailableRanges.length > 0 && " Crossed-out days are taken."}
      </Text>
      <FormField
        control={form.control}
        name="message"
        label="Message"
        placeholder="Say hello, and what you're working on."
        hint="Optional, but a few words go a long way."
        characterLimit={LIMITS.loanMessageMaxLength}
        multiline
      />
      <DiscardChangesGuard hasChanges={Boolean(dirtyFields.message) && !form.isSubmitting} />
    </Screen>
  );
}
