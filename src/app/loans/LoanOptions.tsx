import { compact } from "es-toolkit";
import { View } from "react-native";

import { formatDateTime } from "@domain/common/dates";
import { isLoanOverdue } from "@domain/loans/deadlines";
import { getNextStage, getUnconfirmedRecord } from "@domain/loans/handoff";
import { getPartyLabel, type Loan } from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import type { IconName } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useCalendarExport } from "@/hooks/loans/useCalendarExport";

import { useAppNavigation } from "../navigation/stack";
import type { LoanActionProps } from "./LoanOverlay";

interface OptionRow {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: "danger";
  onPress?: () => void;
}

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

/** The time and location of the next handoff, and the actions that the footer does not hold. */
export function LoanOptions({ loan, viewer, openOverlay }: LoanActionProps) {
  const navigation = useAppNavigation();
  const calendarExport = useCalendarExport();
  const { uid, now, actions, hasWaitingHandoff } = viewer;
  const stage = getNextStage(loan);
  const canPlan = !hasWaitingHandoff && actions.has(STAGE_ACTIONS[stage].proposeTime);
  // The next step card shows a suggested time that the viewer has yet to answer.
  const showsMeeting = canPlan && !actions.has(STAGE_ACTIONS[stage].acceptTime);
  const hasDirections = loan.pickupDirections !== "";
  const needsLocation = canPlan && stage === "pickup" && !hasDirections;
  const hasUpcomingDate = canPlan && (loan.meeting?.isAccepted || !isLoanOverdue(loan, now));
  const canReplacePhotos = !hasWaitingHandoff && getUnconfirmedRecord(loan) !== null;
  const hasWaitingReturn = stage === "return" && hasWaitingHandoff;
  const canExtend = actions.has("requestExtension") && !hasWaitingReturn;
  const canCancel = actions.has("cancel") && !actions.has("decline");

  const rows = compact<OptionRow | false>([
    showsMeeting && {
      icon: "time-outline",
      ...describeMeeting(loan, uid),
      onPress: () => openOverlay("proposeHandoffTime"),
    },
    hasDirections && {
      icon: "location-outline",
      title: loan.pickupDirections,
      subtitle: "Only you two see this.",
    },
    needsLocation && {
      icon: "location-outline",
      title: "Agree on where to meet",
      onPress: () => navigation.navigate("Chat", { collection: "loans", conversationId: loan.id }),
    },
    hasUpcomingDate && {
      icon: "calendar-outline",
      title: "Add to calendar",
      onPress: () => calendarExport.mutate(loan),
    },
    canReplacePhotos && {
      icon: "camera-outline",
      title: "Take new photos",
      onPress: () => navigation.navigate("Handoff", { loanId: loan.id, stage, mode: "record" }),
    },
    canExtend && {
      icon: "hourglass-outline",
      title: "Ask for more time",
      onPress: () => openOverlay("requestExtension"),
    },
    actions.has("closeUnresolved") && {
      icon: "alert-circle-outline",
      title: "End as unresolved",
      tone: "danger",
      onPress: () => openOverlay("closeLoanUnresolved"),
    },
    canCancel && {
      icon: "ban-outline",
      title: "Cancel request",
      tone: "danger",
      onPress: () => openOverlay("cancelLoan"),
    },
  ]);
  if (rows.length === 0) return null;

  return (
    <Section title={canPlan ? `Plan the ${stage}` : "More"}>
      <View className="-my-2">
        {rows.map(({ icon, tone, ...row }) => (
          <ListRow
            key={icon}
            leading={<IconCircle icon={icon} tone={tone} />}
            titleColor={tone}
            {...row}
          />
        ))}
      </View>
    </Section>
  );
}
