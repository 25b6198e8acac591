import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorMessage } from "./errors";

export type ToastTone = "success" | "error" | "info";

interface ToastOptions {
  body?: string;
  tone?: ToastTone;
  onPress?: () => void;
}

export function showToast(title: string, { body, tone = "success", onPress }: ToastOptions = {}) {
  AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
  Toast.show({
    type: tone,
    text1: title,
    text2: body,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "error" });
}
