import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { GUTTER } from "@/constants/theme";

import { Button, type ButtonProps } from "./Button";
import { FieldError } from "./FieldError";
import { useBottomInset } from "./useBottomInset";

/** Keeps the error or the suggestions beneath a focused field in view above the keyboard. */
const FOCUSED_FIELD_MARGIN = 72;

interface ScreenProps extends PropsWithChildren {
  /** The main button, in a bar that stays at the bottom of the screen and above the keyboard. */
  action?: ButtonProps;
  /** Other content of that bar, above `action`. */
  footer?: ReactNode;
  /** Why the bar's action failed. */
  error?: string;
  /** Replaces the content's default gutters and gaps. */
  contentClassName?: string;
}

/** A scrolling screen that keeps its content clear of the keyboard and the home bar. */
export function Screen({
  action,
  footer,
  error,
  contentClassName = "gap-5 p-4",
  children,
}: ScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(action ?? footer);
  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={(hasFooter ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: hasFooter ? 0 : bottomInset + GUTTER }}
      >
        <View className={`grow ${contentClassName}`}>{children}</View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View
              className="gap-2 px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <FieldError message={error} />
              {footer}
              {action && <Button {...action} />}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
