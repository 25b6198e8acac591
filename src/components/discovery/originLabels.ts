import type { Origin } from "@/hooks/discovery/useOrigin";

export const ORIGIN_LABELS: Record<Origin["kind"], string> = {
  home: "your home",
  device: "your location",
};
