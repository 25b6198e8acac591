import { useEffect, useRef } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { Outbox } from "@/services/outbox/outbox";
import type { OutboxState } from "@/services/outbox/outboxStore";

export function useOutbox(): Pick<
  Outbox,
  "enqueueMessage" | "submitCommand" | "retryItem" | "discardItem"
> {
  const { outbox } = useSession();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    enqueueMessage: (conversationPath, text) => outbox.enqueueMessage(conversationPath, text),
    submitCommand: (draft) => outbox.submitCommand(draft, () => isMounted.current),
    retryItem: (id) => outbox.retryItem(id),
    discardItem: (id) => outbox.discardItem(id),
  };
}

export function useOutboxState<Key extends keyof OutboxState>(key: Key): OutboxState[Key] {
  return useStore(useSession().outbox.store.state, (state) => state[key]);
}
