import { getStartDateBounds, getUnavailableRanges } from "@domain/loans/availability";
import type { Tool } from "@domain/tools/tool";

import { AfterFirstFrame } from "@/components/ui/AfterFirstFrame";
import { Calendar } from "@/components/ui/Calendar";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

export function AvailabilitySection({ tool, now }: { tool: Tool; now: Date }) {
  const unavailableRanges = getUnavailableRanges(tool, now);
  return (
    <Section title="Availability">
      <Text variant="small" color="muted" className="-mt-2">
        {unavailableRanges.length > 0 ? "Crossed-out days are taken." : "No days are taken yet."}
      </Text>
      <AfterFirstFrame>
        <Calendar
          {...getStartDateBounds(tool.timeZone, now)}
          unavailableRanges={unavailableRanges}
        />
      </AfterFirstFrame>
    </Section>
  );
}
