import { View } from "react-native";

import { Text } from "./Text";

const MAX_SHOWN_COUNT = 9;
/** At the largest font scale, this line height fills the circle and keeps it round. */
const COUNT_STYLE = { lineHeight: 16 };

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** A red count, hidden at zero. Its parent's accessible label should state the count. */
export function Badge({ count, className = "" }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1 ${className}`}
    >
      <Text
        variant="captionStrong"
        color="on-danger"
        maxFontSizeMultiplier={1.3}
        style={COUNT_STYLE}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
