import { useMemo } from "react";

import { getConversationPath } from "@domain/chat/conversation";
import type { ConversationSummary } from "@domain/chat/summary";
import { buildTimeline, type OutboxMessage, type TimelineEntry } from "@domain/chat/timeline";

import { useSession } from "@/context/SessionContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOutboxState } from "@/hooks/useOutbox";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { createMessagesQuery } from "@/services/chat/chatQueries";
import type { PagedQueryResult } from "@/types/data";
import type { OutboxItem } from "@/types/outbox";

const MESSAGE_PAGE_SIZE = 40;

function listOutboxMessages(
  items: OutboxItem[],
  conversationPath: string,
  status: OutboxMessage["status"],
): OutboxMessage[] {
  return items
    .filter((item) => item.kind === "message")
    .filter((item) => item.conversationPath === conversationPath)
    .map(({ id, text, createdAt, rejection }) => ({
      id,
      text,
      time: createdAt,
      status: rejection === null ? status : "rejected",
    }));
}

/** A chat's rows. `entries` holds the outbox's messages even while `query` has no data. */
export function useTimeline({ ref, subject }: ConversationSummary): {
  entries: TimelineEntry[];
  query: PagedQueryResult<unknown>;
} {
  const { uid } = useSession();
  const isOnline = useIsOnline();
  const unsentItems = useOutboxState("items");
  const sentItems = useOutboxState("sentItems");
  const query = usePagedQuery((maxCount) => createMessagesQuery(ref, maxCount), MESSAGE_PAGE_SIZE);
  const path = getConversationPath(ref);
  const loan = subject?.type === "loan" ? subject.loan : null;

  const entries = useMemo(
    () =>
      buildTimeline({
        viewerId: uid,
        messages: query.data ?? [],
        hasOlderMessages: query.hasMore,
        outboxMessages: [
          ...listOutboxMessages(sentItems, path, "sent"),
          ...listOutboxMessages(unsentItems, path, isOnline ? "sending" : "waiting"),
        ],
        loan,
      }),
    [uid, query.data, query.hasMore, sentItems, unsentItems, path, isOnline, loan],
  );
  return { entries, query };
}
