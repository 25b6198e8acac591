import { useLinkTo } from "@react-navigation/native";

import { createChatLink } from "@domain/chat/conversation";
import { getDirectThreadId } from "@domain/chat/thread";

import { useSession } from "@/context/SessionContext";
import { useCommand } from "@/hooks/useCommand";
import { createThreadQuery } from "@/services/chat/chatQueries";
import { showErrorToast } from "@/utils/toast";

export function useOpenDirectThread() {
  const linkTo = useLinkTo();
  const { uid, liveQueries } = useSession();
  const { mutate, isPending } = useCommand("openDirectThread", { onError: showErrorToast });

  /** A thread that is in the offline cache opens without a request. */
  function openDirectThread(memberId: string) {
    const conversationId = getDirectThreadId(uid, memberId);
    const openChat = () => linkTo(createChatLink({ collection: "threads", conversationId }));
    if (liveQueries.getState(createThreadQuery(conversationId)).data) openChat();
    else mutate({ memberId }, { onSuccess: openChat });
  }

  return { openDirectThread, isOpening: isPending };
}
