import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Overlay, type OverlayProps } from "./Overlay";
import { Text } from "./Text";

export function Sheet({ children, ...overlayProps }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} className="items-center justify-end">
      <View
        className="w-full max-w-[430px] shrink rounded-t-3xl bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center justify-between pl-4 pr-2 pt-3">
          <Text role="heading" variant="bar" className="shrink">
            {overlayProps.title}
          </Text>
          <IconButton icon="close" label="Close" color="muted" onPress={overlayProps.onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4 pt-2">
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
