import { useImperativeHandle, type Ref } from "react";
import { TextInput, View } from "react-native";

import type { ConversationRef } from "@domain/chat/conversation";

import { FieldError } from "@/components/ui/FieldError";
import { IconButton } from "@/components/ui/IconButton";
import { MAX_FONT_SCALE } from "@/components/ui/Text";
import { useMessageDraft } from "@/hooks/chat/useMessageDraft";
import { useThemeColors } from "@/hooks/useThemeColors";

export type ComposerHandle = Pick<ReturnType<typeof useMessageDraft>, "editMessage">;

interface ComposerProps {
  conversationRef: ConversationRef;
  ref: Ref<ComposerHandle>;
}

/** Holds the draft itself, so that a keystroke does not render the timeline. */
export function Composer({ conversationRef, ref }: ComposerProps) {
  const colors = useThemeColors();
  const { text, errorMessage, canSend, setText, sendMessage, editMessage } =
    useMessageDraft(conversationRef);
  useImperativeHandle(ref, () => ({ editMessage }));

  return (
    <View className="gap-1.5">
      <FieldError message={errorMessage} />
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message…"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          className={`max-h-32 min-h-12 min-w-0 flex-1 rounded-3xl border bg-surface px-4 py-[11px] font-body text-[16px] text-foreground outline-none ${errorMessage ? "border-danger" : "border-outline focus:border-primary-strong"}`}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="on-primary"
          isDisabled={!canSend}
          onPress={sendMessage}
          className="size-12 bg-primary"
        />
      </View>
    </View>
  );
}
