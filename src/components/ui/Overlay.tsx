import { Keyboard, Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/theme";

import { ScreenModal, type ScreenModalProps } from "./ScreenModal";

export interface OverlayProps extends ScreenModalProps {
  isVisible: boolean;
}

/** The dimmed layer under a `Sheet` or `Dialog`. `className` positions the content. */
export function Overlay({
  isVisible,
  title,
  onClose,
  className,
  children,
}: OverlayProps & { className: string }) {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <ScreenModal title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={`flex-1 ${className}`} style={{ paddingTop: insets.top + GUTTER }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
            className="absolute inset-0 bg-scrim/60 outline-none"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}
