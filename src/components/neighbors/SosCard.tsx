import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { Sos, SosStatus } from "@domain/sos/sos";
import { formatTimeLeft } from "@domain/sos/timeLeft";

import { formatClockTime, formatDay } from "@/utils/timeLabels";

import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";

/** A recipient's copy does not say why a request ended. */
const ENDED_LABELS = { closed: "Closed", expired: "Expired", ended: "Ended" };

interface SosCardProps extends PropsWithChildren {
  sos: Pick<Sos, "title" | "details" | "createdAt" | "expiresAt">;
  status: SosStatus | "ended";
  now: Date;
}

/** A request in full. `children` go beneath its text. */
export function SosCard({ sos, status, now, children }: SosCardProps) {
  const { title, details, createdAt, expiresAt } = sos;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {status === "open" ? (
          <Pill
            tone="success"
            icon="megaphone"
            label={`Open · ${formatTimeLeft(expiresAt, now)} left`}
          />
        ) : (
          <Pill label={ENDED_LABELS[status]} />
        )}
        <Text variant="caption" color="muted">
          {formatDay(createdAt, now)}, {formatClockTime(createdAt)}
        </Text>
      </View>
      <Text role="heading" variant="bar">
        {title}
      </Text>
      {details !== "" && <Text selectable>{details}</Text>}
      {children}
    </Card>
  );
}
