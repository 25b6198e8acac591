import type { LoanStatus } from "@domain/loans/status";

import type { IconName } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import type { Tone } from "../ui/tones";

const STATUS_PILLS: Record<LoanStatus, { label: string; tone: Tone; icon: IconName }> = {
  requested: { label: "Requested", tone: "info", icon: "hourglass-outline" },
  approved: { label: "Approved", tone: "success", icon: "checkmark-circle-outline" },
  active: { label: "Active", tone: "success", icon: "hammer-outline" },
  overdue: { label: "Overdue", tone: "danger", icon: "alarm-outline" },
  returned: { label: "Returned", tone: "success", icon: "home-outline" },
  closed: { label: "Closed", tone: "neutral", icon: "checkmark-done-outline" },
  unresolved: { label: "Unresolved", tone: "danger", icon: "alert-circle-outline" },
  declined: { label: "Declined", tone: "neutral", icon: "close-circle-outline" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "ban-outline" },
};

export function LoanStatusPill({ status }: { status: LoanStatus }) {
  return <Pill {...STATUS_PILLS[status]} />;
}
