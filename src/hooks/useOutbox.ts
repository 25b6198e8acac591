import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { Outbox } from "@/services/outbox/outbox";
import type { OutboxState } from "@/services/outbox/outboxStore";

export function useOutbox(): Pick<
  Outbox,
  "enqueueMessage" | "submitCommand" | "retryItem" | "discardItem"
> {
  return useSession().outbox;
}

export function useOutboxState<Key extends keyof OutboxState>(key: Key): OutboxState[Key] {
  return useStore(useSession().outbox.store.state, (state) => state[key]);
}
