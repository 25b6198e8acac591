import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { Loan } from "@domain/loans/loan";
import { getAwaitedIds } from "@domain/loans/stateMachine";
import { getLoanStatus, type NextStep } from "@domain/loans/status";

import { Celebration } from "../art/Celebration";
import { Text } from "../ui/Text";
import { TONES, type Tone } from "../ui/tones";

const CELEBRATION_SECONDS = 60;

interface NextStepCardProps extends PropsWithChildren {
  step: NextStep;
  loan: Loan;
  viewerId: string;
  now: Date;
}

function getTone({ loan, viewerId, now }: NextStepCardProps): Tone {
  const status = getLoanStatus(loan, now);
  if (status === "overdue" || status === "unresolved") return "danger";
  if (loan.isToolDelayed) return "warning";
  return getAwaitedIds(loan, now).includes(viewerId) ? "success" : "neutral";
}

function isHandoffRecent({ loan, now }: NextStepCardProps): boolean {
  const event = loan.events.at(-1);
  if (event?.type !== "pickupConfirmed" && event?.type !== "returnConfirmed") return false;
  return !event.hasProblem && differenceInSeconds(now, event.createdAt) < CELEBRATION_SECONDS;
}

/** Says whose turn it is, and by when. `children`, such as buttons, go beneath the text. */
export function NextStepCard(props: NextStepCardProps) {
  const { title, detail } = props.step;

  return (
    <View className={`gap-3 rounded-2xl p-4 ${TONES[getTone(props)].backgroundClass}`}>
      <View className="flex-row items-center gap-2">
        <View accessible aria-live="polite" className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          {detail !== "" && <Text variant="small">{detail}</Text>}
        </View>
        {isHandoffRecent(props) && <Celebration name="handoffComplete" size={72} />}
      </View>
      {props.children}
    </View>
  );
}
