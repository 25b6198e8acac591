import { useState } from "react";
import { View } from "react-native";

import { formatDateTime } from "@domain/common/dates";
import { getNextStage } from "@domain/loans/handoff";
import { getPartyLabel, type Loan } from "@domain/loans/loan";
import { createMeetingInput } from "@domain/loans/scheduling";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import { Button } from "@/components/ui/Button";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useCalendarExport } from "@/hooks/loans/useCalendarExport";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useCommand } from "@/hooks/useCommand";
import { showErrorToast } from "@/utils/toast";

import { MeetingSheet } from "./MeetingSheet";

function MeetingRow({ loan, onSuggest }: { loan: Loan; onSuggest: () => void }) {
  const { uid, actions } = useLoanViewer(loan);
  const acceptTime = useCommand("acceptHandoffTime");
  const stage = getNextStage(loan);
  const { meeting } = loan;
  const icon = <IconCircle icon="time-outline" />;

  if (!actions.has(STAGE_ACTIONS[stage].proposeTime)) return null;
  if (!meeting)
    return <ListRow leading={icon} title={`Suggest a ${stage} time`} onPress={onSuggest} />;

  const title = formatDateTime(meeting.startsAt, loan.timeZone);
  const subtitle = meeting.isAccepted
    ? "You both agreed"
    : `${getPartyLabel(loan, meeting.proposedBy, uid)} suggested this time`;
  if (!actions.has(STAGE_ACTIONS[stage].acceptTime)) {
    const changeButton = (
      <Button
        label="Change"
        accessibilityLabel="Change the time"
        variant="text"
        size="small"
        onPress={onSuggest}
      />
    );
    return <ListRow leading={icon} title={title} subtitle={subtitle} trailing={changeButton} />;
  }

  return (
    <>
      <ListRow leading={icon} title={title} subtitle={subtitle} />
      <View className="mb-2 flex-row flex-wrap gap-2">
        <Button
          label="Suggest another"
          variant="outline"
          size="small"
          onPress={onSuggest}
          className="grow"
        />
        <Button
          label="Accept time"
          variant="secondary"
          size="small"
          isLoading={acceptTime.isPending}
          onPress={() =>
            acceptTime.mutate(createMeetingInput(loan, meeting.startsAt), {
              onError: showErrorToast,
            })
          }
          className="grow"
        />
      </View>
    </>
  );
}

/** When and where the next handoff of an approved or active loan happens. */
export function HandoffPlan({ loan }: { loan: Loan }) {
  const calendarExport = useCalendarExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (loan.state !== "approved" && loan.state !== "active") return null;

  return (
    <Section title={`Plan the ${getNextStage(loan)}`}>
      <View className="-my-2">
        <MeetingRow loan={loan} onSuggest={() => setIsSheetOpen(true)} />
        {loan.pickupDirections !== "" && (
          <ListRow
            leading={<IconCircle icon="location-outline" />}
            title={loan.pickupDirections}
            subtitle="Only you two see this"
          />
        )}
        <ListRow
          leading={<IconCircle icon="calendar-outline" />}
          title="Add to calendar"
          onPress={() => calendarExport.mutate(loan)}
        />
      </View>
      {isSheetOpen && <MeetingSheet loan={loan} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
