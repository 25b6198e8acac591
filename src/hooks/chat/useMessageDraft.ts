import { z } from "zod";

import { getConversationPath, type ConversationRef } from "@domain/chat/conversation";
import { messageTextSchema } from "@domain/chat/message";

import { useOutbox } from "@/hooks/useOutbox";
import { useStoredState } from "@/hooks/useStoredState";
import type { MessageItem } from "@/types/outbox";
import { showErrorToast } from "@/utils/toast";

/** The composer's text, which survives leaving the chat and restarting the app. */
export function useMessageDraft(conversationRef: ConversationRef) {
  const outbox = useOutbox();
  const path = getConversationPath(conversationRef);
  const [text = "", storeText] = useStoredState(`messageDraft/${path}`, z.string());
  const { data: validText, error } = messageTextSchema.safeParse(text);
  const lengthIssue = error?.issues.find(({ code }) => code === "too_big");

  function setText(nextText: string) {
    storeText(nextText || undefined);
  }

  function sendMessage() {
    if (!validText) return;
    outbox.enqueueMessage(path, validText).catch((enqueueError) => {
      setText(text);
      showErrorToast(enqueueError);
    });
    setText("");
  }

  /** Moves a rejected message back into the composer, above what is already typed. */
  async function editMessage(item: MessageItem) {
    setText(text ? `${item.text}\n${text}` : item.text);
    await outbox.discardItem(item.id);
  }

  return {
    text,
    errorMessage: lengthIssue && `${lengthIssue.message} It has ${text.length}.`,
    canSend: validText !== undefined,
    setText,
    sendMessage,
    editMessage,
  };
}
