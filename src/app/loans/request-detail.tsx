import { useEffect, useLayoutEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { formatDateRange, formatLocalDate } from "@domain/common/dates";
import { createLink } from "@domain/common/links";
import { getUnconfirmedRecord } from "@domain/loans/handoff";
import { OPEN_LOAN_STATES, type Loan, type LoanState } from "@domain/loans/loan";
import { describeNextStep, getLoanStatus } from "@domain/loans/status";

import { ConditionRecord } from "@/components/loans/ConditionRecord";
import { HandoffCelebration } from "@/components/loans/HandoffCelebration";
import { LoanProgress } from "@/components/loans/LoanProgress";
import { LoanStatusPill } from "@/components/loans/LoanStatusPill";
import { LoanTimeline } from "@/components/loans/LoanTimeline";
import { NextStepCard } from "@/components/loans/NextStepCard";
import { ToolSummary } from "@/components/tools/ToolSummary";
import { AfterFirstFrame } from "@/components/ui/AfterFirstFrame";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useUnsentHandoffs } from "@/hooks/loans/useUnsentLoanItems";
import { useMarkLinkedNoticesRead } from "@/hooks/notices/useNotices";

import { PushPermissionPrompt } from "../chat/PushPermissionPrompt";
import { useAppNavigation, type ScreenProps } from "../navigation/stack";
import { LoanLoader } from "./LoanLoader";
import { LoanOptions } from "./LoanOptions";
import { LoanOverlay, type OverlayCommand } from "./LoanOverlay";
import { OtherPartySummary } from "./OtherPartySummary";
import { ProposalButtons } from "./ProposalButtons";
import { UnsentHandoffCard } from "./UnsentHandoffCard";
import { useLoanButtons } from "./useLoanButtons";

const PICKED_UP_STATES: LoanState[] = ["active", "returned", "closed"];

function LoanDetail({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const viewer = useLoanViewer(loan);
  const unsentHandoffs = useUnsentHandoffs(loan.id);
  const [overlay, setOverlay] = useState<OverlayCommand | null>(null);
  const actionProps = { loan, viewer, openOverlay: setOverlay };
  const footerButtons = useLoanButtons(actionProps);

  const { uid, now, role, otherParty, hasWaitingHandoff } = viewer;
  const title = PICKED_UP_STATES.includes(loan.state) ? "Loan" : "Request";
  const nextStep = describeNextStep(loan, uid, now);
  const isAwaitingConfirmation = getUnconfirmedRecord(loan) !== null;
  // Each of these reorders the content. A new key resets the scroll offset, to show the next step.
  const layoutKey = [loan.state, isAwaitingConfirmation, hasWaitingHandoff].join();

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
  useMarkLinkedNoticesRead(createLink("loan", loan.id));
  // Screen readers need an announcement of each new step, since iOS has no live regions.
  useEffect(() => {
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(nextStep.title);
  }, [navigation, nextStep.title]);

  const footer = footerButtons.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      {footerButtons.map((button) => (
        <Button key={button.label} {...button} className="grow" />
      ))}
    </View>
  );

  return (
    <>
      <Screen key={layoutKey} footer={footer}>
        <ToolSummary
          name={loan.toolName}
          photoUrl={loan.toolPhotoUrl}
          onPress={() => navigation.navigate("ToolDetail", { toolId: loan.toolId })}
        >
          <Text variant="small" color="muted">
            {formatDateRange(loan)}
          </Text>
          <LoanStatusPill status={getLoanStatus(loan, now)} />
        </ToolSummary>
        {loan.outcome !== "unresolved" && <LoanProgress state={loan.state} />}
        <HandoffCelebration loan={loan} now={now} />
        {!hasWaitingHandoff && (
          <NextStepCard step={nextStep} loan={loan} viewerId={uid} now={now}>
            {nextStep.proposal && <ProposalButtons {...actionProps} proposal={nextStep.proposal} />}
          </NextStepCard>
        )}
        {unsentHandoffs.map((item) => (
          <UnsentHandoffCard key={item.id} loan={loan} item={item} />
        ))}
        {role === "borrower" && loan.requestedEndDate !== null && (
          <Banner
            icon="hourglass"
            title={`You asked to keep it until ${formatLocalDate(loan.requestedEndDate)}`}
            message={`Waiting for ${otherParty.name} to answer.`}
          />
        )}
        {isAwaitingConfirmation && <ConditionRecord loan={loan} viewerId={uid} />}
        <OtherPartySummary loan={loan} viewer={viewer} />
        <LoanOptions {...actionProps} />
        <AfterFirstFrame>
          {OPEN_LOAN_STATES.includes(loan.state) && (
            <PushPermissionPrompt reason="Hear right away when it's your turn." />
          )}
          {!isAwaitingConfirmation && <ConditionRecord loan={loan} viewerId={uid} />}
          <LoanTimeline loan={loan} viewerId={uid} />
        </AfterFirstFrame>
      </Screen>
      {overlay && <LoanOverlay loan={loan} command={overlay} onClose={() => setOverlay(null)} />}
    </>
  );
}

export function RequestDetailScreen({ route }: ScreenProps<"RequestDetail">) {
  return (
    <LoanLoader loanId={route.params.loanId}>{(loan) => <LoanDetail loan={loan} />}</LoanLoader>
  );
}
