import { View } from "react-native";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

interface PageStepperProps {
  index: number;
  pageCount: number;
  onChange: (index: number) => void;
}

/** The position in a set of photos, with arrows for members who cannot swipe. */
export function PageStepper({ index, pageCount, onChange }: PageStepperProps) {
  if (pageCount < 2) return null;
  return (
    <View className="flex-row items-center rounded-full bg-scrim/75">
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        color="on-scrim"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="captionStrong" color="on-scrim" aria-live="polite">
        {index + 1} of {pageCount}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        color="on-scrim"
        isDisabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}
