import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";
import { sortBy } from "es-toolkit";

import { describeLoanEvent } from "../loans/events";
import type { Loan, LoanEvent } from "../loans/loan";
import type { Message } from "./message";

/** One sender's consecutive messages share a timestamp while they are less than this far apart. */
const GROUP_GAP_MINUTES = 5;

/** A message as the outbox knows it. A "sent" one may not have reached the listener yet. */
export interface OutboxMessage {
  id: string;
  text: string;
  time: Date;
  status: "sending" | "waiting" | "rejected" | "sent";
}

export interface MessageEntry extends Omit<OutboxMessage, "status"> {
  type: "message";
  status: OutboxMessage["status"] | "read" | "received";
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
  outboxMessages: OutboxMessage[];
  loan: Loan | null;
}

function listServerMessages({ messages, viewerId }: TimelineInput): MessageEntry[] {
  return [...messages].reverse().map(({ id, text, senderId, sentAt, readBy }) => {
    const ownStatus = readBy.some((uid) => uid !== senderId) ? "read" : "sent";
    const status = senderId === viewerId ? ownStatus : "received";
    return { type: "message", id, text, time: sentAt, status, isLastInGroup: true };
  });
}

function isInLoadedRange({ messages, hasOlderMessages }: TimelineInput, time: Date): boolean {
  const oldestMessage = messages.at(-1);
  return !hasOlderMessages || !oldestMessage || time >= oldestMessage.sentAt;
}

/** A sent message that the page lacks is either on its way to the listener or older than the page. */
function listUndeliveredMessages(input: TimelineInput): MessageEntry[] {
  const loadedIds = new Set(input.messages.map(({ id }) => id));
  const lastLoadedIndex = input.outboxMessages.findLastIndex(({ id }) => loadedIds.has(id));
  return input.outboxMessages
    .filter(({ id, status, time }, index) =>
      status === "sent"
        ? index > lastLoadedIndex && isInLoadedRange(input, time)
        : !loadedIds.has(id),
    )
    .map((message) => ({ ...message, type: "message", isLastInGroup: true }));
}

/** Omits events from before the loaded page, whose neighboring messages are not known yet. */
function listEvents(input: TimelineInput): EventEntry[] {
  const { loan, viewerId } = input;
  if (!loan) return [];
  return loan.events
    .filter(({ createdAt }) => isInLoadedRange(input, createdAt))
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
    ...sortBy([...listEvents(input), ...listServerMessages(input)], ["time"]),
    ...listUndeliveredMessages(input),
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
