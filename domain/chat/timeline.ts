import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";
import { differenceBy, sortBy } from "es-toolkit";

import { describeLoanEvent } from "../loans/events";
import type { Loan, LoanEvent } from "../loans/loan";
import type { Message } from "./message";

/** One sender's consecutive messages share a timestamp while they are less than this far apart. */
const GROUP_GAP_MINUTES = 5;

/** A message that is still in the outbox. */
export interface UnsentMessage {
  id: string;
  text: string;
  time: Date;
  status: "sending" | "waiting" | "rejected";
  errorMessage?: string;
}

export interface MessageEntry extends Omit<UnsentMessage, "status"> {
  type: "message";
  status: UnsentMessage["status"] | "sent" | "read" | "received";
  isLastInGroup: boolean;
}

export interface EventEntry {
  type: "event";
  id: string;
  time: Date;
  title: string;
  event: LoanEvent;
}

export type TimelineEntry = MessageEntry | EventEntry | { type: "day"; id: string; time: Date };

interface TimelineInput {
  viewerId: string;
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  /** In sending order. */
  unsentMessages: UnsentMessage[];
  loan: Loan | null;
}

function listSentMessages({ messages, viewerId }: TimelineInput): MessageEntry[] {
  return [...messages].reverse().map(({ id, text, senderId, sentAt, readBy }) => {
    const ownStatus = readBy.some((uid) => uid !== senderId) ? "read" : "sent";
    const status = senderId === viewerId ? ownStatus : "received";
    return { type: "message", id, text, time: sentAt, status, isLastInGroup: true };
  });
}

/** Omits events from before the loaded page, whose neighboring messages are not known yet. */
function listEvents({ loan, messages, hasOlderMessages, viewerId }: TimelineInput): EventEntry[] {
  if (!loan) return [];
  const pageStart = hasOlderMessages ? messages.at(-1)?.sentAt : undefined;
  return loan.events
    .filter(({ createdAt }) => !pageStart || createdAt >= pageStart)
    .map((event) => ({
      type: "event",
      id: `${event.type}:${event.actorId}:${event.createdAt.getTime()}`,
      time: event.createdAt,
      title: describeLoanEvent(loan, event, viewerId),
      event,
    }));
}

function isGroupedWith(message: MessageEntry, next: TimelineEntry | undefined): boolean {
  return (
    next?.type === "message" &&
    next.status === message.status &&
    message.status !== "rejected" &&
    isSameDay(next.time, message.time) &&
    differenceInMinutes(next.time, message.time) < GROUP_GAP_MINUTES
  );
}

/** The rows of a chat, oldest first. A message keeps its id from the outbox to the server. */
export function buildTimeline(input: TimelineInput): TimelineEntry[] {
  const entries = [
    ...sortBy([...listEvents(input), ...listSentMessages(input)], ["time"]),
    ...differenceBy(input.unsentMessages, input.messages, ({ id }) => id).map(
      (message): MessageEntry => ({ ...message, type: "message", isLastInGroup: true }),
    ),
  ];

  return entries.flatMap((entry, index): TimelineEntry[] => {
    const previous = entries[index - 1];
    const startsDay = previous ? !isSameDay(previous.time, entry.time) : !input.hasOlderMessages;
    const row =
      entry.type === "message"
        ? { ...entry, isLastInGroup: !isGroupedWith(entry, entries[index + 1]) }
        : entry;
    return startsDay ? [{ type: "day", id: `day:${entry.id}`, time: entry.time }, row] : [row];
  });
}
