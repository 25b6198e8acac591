import { View } from "react-native";

import { describeLoanEvent } from "@domain/loans/events";
import type { Loan } from "@domain/loans/loan";

import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { formatEventTime } from "./formatEventTime";

/** The loan's events, newest first. */
export function LoanTimeline({ loan, viewerId }: { loan: Loan; viewerId: string }) {
  const events = [...loan.events].reverse();

  return (
    <Section title="Timeline">
      <View>
        {events.map((event, index) => (
          <View key={events.length - index} accessible className="flex-row gap-3">
            <View className="items-center gap-1.5 pt-1.5">
              <View
                className={`size-2.5 rounded-full ${index === 0 ? "bg-primary-strong" : "bg-outline"}`}
              />
              {index < events.length - 1 && <View className="w-px flex-1 bg-border" />}
            </View>
            <View className="flex-1 pb-3">
              <Text variant="label">{describeLoanEvent(loan, event, viewerId)}</Text>
              {event.detail !== "" && <Text variant="small">{event.detail}</Text>}
              <Text variant="caption" color="muted">
                {formatEventTime(event.createdAt, loan.timeZone)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}
