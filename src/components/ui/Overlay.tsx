import type { PropsWithChildren } from "react";
import { Keyboard, Modal, Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/theme";

export interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called on a tap outside the content, and on Android's back button. */
  onClose: () => void;
}

/** The dimmed modal layer under a `Sheet` or `Dialog`. `className` positions the content. */
export function Overlay({
  isVisible,
  title,
  onClose,
  className,
  children,
}: OverlayProps & { className: string }) {
  const insets = useSafeAreaInsets();
  // Unmounting dismisses at once. iOS drops a modal that opens while another is still fading out.
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 ${className}`}
          style={{ paddingTop: insets.top + GUTTER }}
          onAccessibilityEscape={onClose}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
            className="absolute inset-0 bg-scrim/60 outline-none"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
