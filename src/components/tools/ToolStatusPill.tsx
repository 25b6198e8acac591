import { STATUS_LABELS } from "@domain/tools/labels";
import type { ToolStatus } from "@domain/tools/tool";

import { Pill } from "../ui/Pill";
import type { Tone } from "../ui/tones";

const STATUS_TONES: Record<ToolStatus, Tone> = {
  available: "success",
  onLoan: "warning",
  paused: "neutral",
};

export function ToolStatusPill({ status }: { status: ToolStatus }) {
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
