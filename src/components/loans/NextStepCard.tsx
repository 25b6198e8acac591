import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { Loan } from "@domain/loans/loan";
import { getAwaitedIds } from "@domain/loans/stateMachine";
import { getLoanStatus, type NextStep } from "@domain/loans/status";

import { Text } from "../ui/Text";
import { TONES, type Tone } from "../ui/tones";

interface NextStepCardProps extends PropsWithChildren {
  step: NextStep;
  loan: Loan;
  viewerId: string;
  now: Date;
}

function getTone(loan: Loan, viewerId: string, now: Date): Tone {
  const status = getLoanStatus(loan, now);
  if (status === "overdue" || status === "unresolved") return "danger";
  if (loan.isToolDelayed) return "warning";
  return getAwaitedIds(loan, now).includes(viewerId) ? "success" : "neutral";
}

/** Says whose turn it is, and by when. `children`, such as buttons, go beneath the text. */
export function NextStepCard({ step, loan, viewerId, now, children }: NextStepCardProps) {
  const { backgroundClass } = TONES[getTone(loan, viewerId, now)];

  return (
    <View className={`gap-3 rounded-2xl p-4 ${backgroundClass}`}>
      <View accessible className="gap-0.5">
        <Text variant="bodyStrong">{step.title}</Text>
        {step.detail !== "" && <Text variant="small">{step.detail}</Text>}
      </View>
      {children}
    </View>
  );
}
