import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Modal, type ViewStyle } from "react-native";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";

const FADE_IN_ANIMATION: CSSAnimationProperties<ViewStyle> = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: "150ms",
};

export interface ScreenModalProps extends PropsWithChildren {
  title: string;
  /** Also called on Android's back button and on VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A full-screen modal that hides while a push or a link has opened another screen. */
export function ScreenModal({ title, onClose, children }: ScreenModalProps) {
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    // No `animationType`: iOS drops a modal that opens while another is animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[{ flex: 1 }, FADE_IN_ANIMATION]} onAccessibilityEscape={onClose}>
        {children}
      </Animated.View>
    </Modal>
  );
}
