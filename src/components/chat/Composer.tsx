import { TextInput, View } from "react-native";

import { useThemeColors } from "@/hooks/useThemeColors";

import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { MAX_FONT_SCALE } from "../ui/Text";

interface ComposerProps {
  text: string;
  errorMessage?: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function Composer({ text, errorMessage, canSend, onChangeText, onSend }: ComposerProps) {
  const colors = useThemeColors();
  return (
    <View className="gap-1.5">
      <FieldError message={errorMessage} />
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          className={`max-h-32 min-h-12 min-w-0 flex-1 rounded-3xl border bg-surface px-4 py-[11px] font-body text-[16px] text-foreground outline-none ${errorMessage ? "border-danger" : "border-outline focus:border-primary-strong"}`}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="on-primary"
          isDisabled={!canSend}
          onPress={onSend}
          className="size-12 bg-primary"
        />
      </View>
    </View>
  );
}
