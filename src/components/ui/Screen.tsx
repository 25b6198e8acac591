import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { GUTTER } from "@/constants/theme";

import { useBottomInset } from "./useBottomInset";

/** Keeps a focused field's error text in view above the keyboard. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps extends PropsWithChildren {
  /** An action bar that stays at the bottom of the screen, and rides above the keyboard. */
  footer?: ReactNode;
  /** Replaces the content's default gutters and gaps. */
  contentClassName?: string;
}

/** A scrolling screen that keeps its content clear of the keyboard and the home bar. */
export function Screen({ footer, contentClassName = "gap-5 p-4", children }: ScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset + GUTTER }}
      >
        <View className={`grow ${contentClassName}`}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View
              className="gap-2 px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
