import { useRef } from "react";
import { TextInput, View } from "react-native";

import { LIMITS } from "@domain/limits";

import { useThemeColors } from "@/hooks/useThemeColors";

import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { MAX_FONT_SCALE, Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const BAR_CLASSES = "min-h-12 flex-row items-center gap-2 rounded-xl border bg-subtle pl-3.5";
const LABEL = "Search tools";

/** Looks like a `SearchField`, and opens the screen that has one. */
export function SearchButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      aria-label={LABEL}
      onPress={() => onPress()}
      className={`${BAR_CLASSES} border-border`}
    >
      <Icon name="search" size={20} color="muted" />
      <Text color="muted" className="shrink">
        {LABEL}
      </Text>
    </Touchable>
  );
}

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function SearchField({ value, onChange, onSubmit }: SearchFieldProps) {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <View className={`${BAR_CLASSES} flex-1 border-outline pr-1`}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        ref={inputRef}
        aria-label={LABEL}
        placeholder="Drill, ladder, mower…"
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
        maxLength={LIMITS.searchTextMaxLength}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        className="min-h-11 min-w-0 flex-1 py-2 font-body text-[16px] text-foreground outline-none"
      />
      {value !== "" && (
        <IconButton icon="close-circle" label="Clear search" color="muted" onPress={clearText} />
      )}
    </View>
  );
}
