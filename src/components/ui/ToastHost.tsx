import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { HEADER_HEIGHT } from "@/constants/theme";
import type { ToastTone } from "@/utils/toast";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import type { Tone } from "./tones";
import { Touchable } from "./Touchable";

function createToastRenderer(icon: IconName, tone: Tone) {
  return function renderToast({ isVisible, text1, text2, onPress }: ToastConfigParams<unknown>) {
    // The library keeps a hidden toast mounted off screen, where screen readers would find it.
    if (!isVisible) return null;
    return (
      <View role="status" className="w-full px-4 pt-2">
        <Touchable
          onPress={onPress}
          className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-3 shadow-lg"
        >
          <IconCircle icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="label">{text1}</Text>
            {Boolean(text2) && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {text2}
              </Text>
            )}
          </View>
        </Touchable>
      </View>
    );
  };
}

const TOAST_CONFIG = {
  success: createToastRenderer("checkmark", "success"),
  error: createToastRenderer("alert", "danger"),
  info: createToastRenderer("notifications", "info"),
} satisfies Record<ToastTone, unknown>;

/** Draws what `showToast` shows, below the header so that its buttons stay within reach. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}
