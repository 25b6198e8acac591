import { useState } from "react";
import { View } from "react-native";

import { formatDateTime } from "@domain/common/dates";
import { isLoanOverdue } from "@domain/loans/deadlines";
import { getNextStage } from "@domain/loans/handoff";
import { getPartyLabel, type Loan } from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useCalendarExport } from "@/hooks/loans/useCalendarExport";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";

import { MeetingSheet } from "./MeetingSheet";

function describeMeeting(loan: Loan, viewerId: string) {
  const { meeting } = loan;
  if (!meeting) return { title: `Suggest a ${getNextStage(loan)} time` };
  const proposer = getPartyLabel(loan, meeting.proposedBy, viewerId);
  return {
    title: formatDateTime(meeting.startsAt, loan.timeZone),
    subtitle: meeting.isAccepted
      ? "You both agreed. Tap to change."
      : `${proposer} suggested this time.`,
  };
}

/** When and where the next handoff happens. Renders nothing when there is nothing to plan. */
export function HandoffPlan({ loan }: { loan: Loan }) {
  const { uid, now, actions, hasWaitingHandoff } = useLoanViewer(loan);
  const calendarExport = useCalendarExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stage = getNextStage(loan);
  const canPropose = !hasWaitingHandoff && actions.has(STAGE_ACTIONS[stage].proposeTime);
  const hasUpcomingDate = loan.meeting?.isAccepted || !isLoanOverdue(loan, now);
  if (!canPropose && loan.pickupDirections === "") return null;

  return (
    <Section title={canPropose ? `Plan the ${stage}` : "Directions"}>
      <View className="-my-2">
        {canPropose && (
          <ListRow
            leading={<IconCircle icon="time-outline" />}
            {...describeMeeting(loan, uid)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {loan.pickupDirections !== "" && (
          <ListRow
            leading={<IconCircle icon="location-outline" />}
            title={loan.pickupDirections}
            subtitle="Only you two see this."
          />
        )}
        {canPropose && hasUpcomingDate && (
          <ListRow
            leading={<IconCircle icon="calendar-outline" />}
            title="Add to calendar"
            onPress={() => calendarExport.mutate(loan)}
          />
        )}
      </View>
      {isSheetOpen && <MeetingSheet loan={loan} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
