import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "./Button";
import { FieldError } from "./FieldError";
import { Overlay, type OverlayProps } from "./Overlay";
import { Text } from "./Text";

interface DialogProps extends OverlayProps {
  message: string;
  action: ButtonProps;
  cancelLabel?: string;
  /** Why `action` failed. */
  error?: string;
}

/** A centered question with one action. `children` go between the message and the buttons. */
export function Dialog({
  message,
  action,
  cancelLabel = "Cancel",
  error,
  children,
  ...overlayProps
}: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} className="items-center justify-center px-5 pb-4">
      <View
        className="w-full max-w-[360px] shrink overflow-hidden rounded-3xl border border-border bg-surface"
        style={{ marginBottom: insets.bottom }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5 pb-3">
          <Text role="heading" variant="bar" className="text-center">
            {overlayProps.title}
          </Text>
          <Text variant="small" color="muted" className="text-center">
            {message}
          </Text>
          {children}
          <FieldError message={error} />
          <View className="mt-1 gap-1">
            <Button {...action} />
            <Button label={cancelLabel} variant="text" onPress={overlayProps.onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
