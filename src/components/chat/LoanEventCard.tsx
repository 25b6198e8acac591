import { View } from "react-native";

import type { EventEntry } from "@domain/chat/timeline";
import type { LoanEventType } from "@domain/loans/loan";

import { formatClockTime } from "@/utils/timeLabels";

import type { IconName } from "../ui/Icon";
import { IconCircle } from "../ui/IconCircle";
import { Text } from "../ui/Text";
import type { Tone } from "../ui/tones";

const PROBLEM_ICON = { icon: "warning-outline", tone: "warning" } as const;

const EVENT_ICONS: Record<LoanEventType, { icon: IconName; tone: Tone }> = {
  requested: { icon: "hand-right-outline", tone: "info" },
  approved: { icon: "checkmark", tone: "success" },
  declined: { icon: "close", tone: "danger" },
  cancelled: { icon: "close", tone: "neutral" },
  requestExpired: { icon: "hourglass-outline", tone: "neutral" },
  pickupExpired: { icon: "hourglass-outline", tone: "neutral" },
  pickupRecorded: { icon: "camera-outline", tone: "info" },
  pickupConfirmed: { icon: "checkmark-done", tone: "success" },
  returnRecorded: { icon: "camera-outline", tone: "info" },
  returnConfirmed: { icon: "checkmark-done", tone: "success" },
  rated: { icon: "star-outline", tone: "warning" },
  closed: { icon: "flag-outline", tone: "neutral" },
  closedUnresolved: PROBLEM_ICON,
  pickupTimeProposed: { icon: "time-outline", tone: "info" },
  pickupTimeAccepted: { icon: "time-outline", tone: "success" },
  returnTimeProposed: { icon: "time-outline", tone: "info" },
  returnTimeAccepted: { icon: "time-outline", tone: "success" },
  extensionRequested: { icon: "calendar-outline", tone: "info" },
  extensionApproved: { icon: "calendar-outline", tone: "success" },
  extensionDeclined: { icon: "calendar-outline", tone: "danger" },
  toolDelayed: PROBLEM_ICON,
  toolDelayCleared: { icon: "checkmark", tone: "success" },
};

export function LoanEventCard({ entry: { title, time, event } }: { entry: EventEntry }) {
  return (
    <View
      accessible
      className="mb-2.5 flex-row gap-3 rounded-2xl border border-border bg-surface p-3"
    >
      <IconCircle {...(event.hasProblem ? PROBLEM_ICON : EVENT_ICONS[event.type])} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {event.detail !== "" && (
          <Text selectable variant="small">
            {event.detail}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {formatClockTime(time)}
        </Text>
      </View>
    </View>
  );
}
