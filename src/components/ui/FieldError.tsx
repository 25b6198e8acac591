import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon isInline name="alert-circle" size={18} color="danger" />
      <Text variant="small" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
