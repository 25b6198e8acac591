import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { View } from "react-native";

import type { Loan } from "@domain/loans/loan";
import { getAwaitedIds } from "@domain/loans/stateMachine";
import { describeNextStep, getLoanStatus } from "@domain/loans/status";

import { Celebration } from "../art/Celebration";
import { Text } from "../ui/Text";
import { TONES, type Tone } from "../ui/tones";

const CELEBRATION_SECONDS = 60;

interface NextStepCardProps {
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

function hasJustChangedHands({ loan, now }: NextStepCardProps): boolean {
  const event = loan.events.at(-1);
  if (event?.type !== "pickupConfirmed" && event?.type !== "returnConfirmed") return false;
  return !event.hasProblem && differenceInSeconds(now, event.createdAt) < CELEBRATION_SECONDS;
}

/** Says whose turn it is, and by when. */
export function NextStepCard(props: NextStepCardProps) {
  const { title, detail } = describeNextStep(props.loan, props.viewerId, props.now);

  return (
    <View
      className={`flex-row items-center gap-2 rounded-2xl p-4 ${TONES[getTone(props)].backgroundClass}`}
    >
      <View accessible aria-live="polite" className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        {detail !== "" && <Text variant="small">{detail}</Text>}
      </View>
      {hasJustChangedHands(props) && <Celebration name="handoffComplete" size={72} />}
    </View>
  );
}
