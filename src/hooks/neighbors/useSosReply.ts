import { useLinkTo } from "@react-navigation/native";

import { createChatLink } from "@domain/chat/conversation";

import { useCommand } from "@/hooks/useCommand";
import { showErrorToast } from "@/utils/toast";

export function useSosReply(sosId: string) {
  const linkTo = useLinkTo();
  const { mutate, isPending } = useCommand("replyToSos", { onError: showErrorToast });

  function openChat({ threadId }: { threadId: string }) {
    linkTo(createChatLink({ collection: "threads", conversationId: threadId }));
  }

  return {
    openReplyThread: () => mutate({ sosId }, { onSuccess: openChat }),
    isOpening: isPending,
  };
}
