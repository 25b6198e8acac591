import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { useThemeColors } from "@/hooks/useThemeColors";

import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { IconButton } from "./IconButton";
import { MAX_FONT_SCALE, Text } from "./Text";

/** The character counter appears once the text has used this share of its limit. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "className"> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown at the end of the label's row. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  /** Counted but not enforced, since `maxLength` would silently cut pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  characterLimit = Infinity,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const validBorderClass = isFocused ? "border-primary-strong" : "border-outline";

  return (
    <View className="gap-1.5">
      <FieldLabel label={label}>
        {labelAccessory}
        {characterCount >= characterLimit * COUNTER_THRESHOLD && (
          <Text variant="caption" color={characterCount > characterLimit ? "danger" : "muted"}>
            {characterCount}/{characterLimit}
          </Text>
        )}
      </FieldLabel>
      <View
        className={`flex-row items-center rounded-xl border bg-surface ${error ? "border-danger" : validBorderClass}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-4 py-3 font-body text-[16px] text-foreground outline-none ${inputProps.multiline ? "min-h-28" : "min-h-[54px]"}`}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide characters" : "Show characters"}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
            className="mr-1"
          />
        )}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
