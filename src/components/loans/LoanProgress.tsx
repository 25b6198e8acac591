import { View } from "react-native";

import type { LoanState } from "@domain/loans/loan";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const STEPS: { state: LoanState; label: string }[] = [
  { state: "requested", label: "Request" },
  { state: "approved", label: "Approval" },
  { state: "active", label: "Pickup" },
  { state: "returned", label: "Return" },
  { state: "closed", label: "Ratings" },
];

/** The five steps of a loan. Renders nothing for a state that is not one of them. */
export function LoanProgress({ state }: { state: LoanState }) {
  const doneCount = STEPS.findIndex((step) => step.state === state) + 1;
  if (doneCount === 0) return null;

  /** The line that leads to the step at `index`. */
  function getLineClass(index: number) {
    if (index === 0 || index === STEPS.length) return "bg-transparent";
    return index < doneCount ? "bg-primary" : "bg-border";
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${STEPS.length} steps done`}
      className="-mx-2 flex-row"
    >
      {STEPS.map(({ label }, index) => {
        const pendingClass = index === doneCount ? "border-primary-strong" : "border-border";
        const isDone = index < doneCount;
        return (
          <View key={label} className="flex-1 items-center gap-1">
            <View className="flex-row items-center self-stretch">
              <View className={`h-0.5 flex-1 ${getLineClass(index)}`} />
              <View
                className={`size-6 items-center justify-center rounded-full border-2 ${isDone ? "border-primary bg-primary" : pendingClass}`}
              >
                {isDone && <Icon name="checkmark" size={15} color="on-primary" />}
                {index === doneCount && <View className="size-2 rounded-full bg-primary-strong" />}
              </View>
              <View className={`h-0.5 flex-1 ${getLineClass(index + 1)}`} />
            </View>
            <Text
              variant={index === doneCount ? "captionStrong" : "caption"}
              color={index === doneCount ? "foreground" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
