import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { Outbox } from "@/services/outbox/outbox";
import type { OutboxState } from "@/services/outbox/outboxStore";

import { useIsMounted } from "./useIsMounted";

export function useOutbox(): Pick<
  Outbox,
  "enqueueMessage" | "submitCommand" | "retryItem" | "discardItem"
> {
  const { outbox } = useSession();
  const isMounted = useIsMounted();

  return {
    enqueueMessage: (conversationPath, text) => outbox.enqueueMessage(conversationPath, text),
    submitCommand: (draft) => outbox.submitCommand(draft, isMounted),
    retryItem: (id) => outbox.retryItem(id),
    discardItem: (id) => outbox.discardItem(id),
  };
}

export function useOutboxState<Key extends keyof OutboxState>(key: Key): OutboxState[Key] {
  return useStore(useSession().outbox.store.state, (state) => state[key]);
}
