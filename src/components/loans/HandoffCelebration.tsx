import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { View } from "react-native";

import type { Loan, LoanEventType } from "@domain/loans/loan";

import { Celebration } from "../art/Celebration";
import { Text } from "../ui/Text";

const CELEBRATION_SECONDS = 60;

const TITLES: Partial<Record<LoanEventType, string>> = {
  pickupConfirmed: "Pickup complete",
  returnConfirmed: "Return complete",
};

/** Renders nothing unless the loan's last event is a recent handoff without a problem. */
export function HandoffCelebration({ loan, now }: { loan: Loan; now: Date }) {
  const event = loan.events.at(-1);
  const record = loan.returnRecord ?? loan.pickupRecord;
  if (!event || !TITLES[event.type] || event.hasProblem || record?.hasProblem) return null;
  if (differenceInSeconds(now, event.createdAt) >= CELEBRATION_SECONDS) return null;

  return (
    <View className="items-center">
      <Celebration name="handoffComplete" size={112} />
      <Text role="heading" variant="bar" className="text-center">
        {TITLES[event.type]}
      </Text>
    </View>
  );
}
