import { useState } from "react";
import { View } from "react-native";

import { formatDateRange, formatLocalDate } from "@domain/common/dates";
import { getUnconfirmedRecord } from "@domain/loans/handoff";
import { OPEN_LOAN_STATES, type Loan } from "@domain/loans/loan";
import { describeNextStep, getLoanStatus } from "@domain/loans/status";

import { ConditionRecord } from "@/components/loans/ConditionRecord";
import { LoanProgress } from "@/components/loans/LoanProgress";
import { LoanStatusPill } from "@/components/loans/LoanStatusPill";
import { LoanTimeline } from "@/components/loans/LoanTimeline";
import { NextStepCard } from "@/components/loans/NextStepCard";
import { ToolSummary } from "@/components/tools/ToolSummary";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLoanViewer } from "@/hooks/loans/useLoanViewer";
import { useUnsentHandoffs } from "@/hooks/loans/useUnsentLoanItems";

import { PushPermissionPrompt } from "../chat/PushPermissionPrompt";
import { useAppNavigation, type ScreenProps } from "../navigation/stack";
import { EndLoanDialog } from "./EndLoanDialog";
import { ExtensionSheet } from "./ExtensionSheet";
import { HandoffPlan } from "./HandoffPlan";
import { LoanLoader } from "./LoanLoader";
import { OtherPartyCard } from "./OtherPartyCard";
import { ProposalButtons } from "./ProposalButtons";
import { UnsentHandoffCard } from "./UnsentHandoffCard";
import { useLoanButtons, type OverlayCommand } from "./useLoanButtons";

function LoanDetail({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const { uid, now, role, otherParty, hasWaitingHandoff } = useLoanViewer(loan);
  const unsentHandoffs = useUnsentHandoffs(loan.id);
  const [overlay, setOverlay] = useState<OverlayCommand | null>(null);
  const { footerButtons, otherButtons } = useLoanButtons(loan, setOverlay);
  const nextStep = describeNextStep(loan, uid, now);
  const isAwaitingConfirmation = getUnconfirmedRecord(loan) !== null;

  const footer = footerButtons.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      {footerButtons.map((button) => (
        <Button key={button.label} {...button} className="grow" />
      ))}
    </View>
  );

  return (
    <Screen footer={footer}>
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
      {!hasWaitingHandoff && (
        <NextStepCard step={nextStep} loan={loan} viewerId={uid} now={now}>
          {nextStep.proposal && <ProposalButtons loan={loan} proposal={nextStep.proposal} />}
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
      <HandoffPlan loan={loan} />
      <OtherPartyCard loan={loan} />
      {OPEN_LOAN_STATES.includes(loan.state) && (
        <PushPermissionPrompt reason="Hear right away when it's your turn." />
      )}
      {otherButtons.length > 0 && (
        <View className="gap-2">
          {otherButtons.map((button) => (
            <Button key={button.label} variant="outline" size="small" {...button} />
          ))}
        </View>
      )}
      {!isAwaitingConfirmation && <ConditionRecord loan={loan} viewerId={uid} />}
      <LoanTimeline loan={loan} viewerId={uid} />

      {overlay === "requestExtension" ? (
        <ExtensionSheet loan={loan} onClose={() => setOverlay(null)} />
      ) : (
        overlay !== null && (
          <EndLoanDialog loan={loan} command={overlay} onClose={() => setOverlay(null)} />
        )
      )}
    </Screen>
  );
}

export function RequestDetailScreen({ route }: ScreenProps<"RequestDetail">) {
  return (
    <LoanLoader loanId={route.params.loanId}>{(loan) => <LoanDetail loan={loan} />}</LoanLoader>
  );
}
