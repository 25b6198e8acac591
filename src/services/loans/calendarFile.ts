import { compact } from "es-toolkit";
import { createEvents, type DateArray, type EventAttributes } from "ics";

import { addLocalDays, type LocalDate } from "@domain/common/dates";
import { getNextStage } from "@domain/loans/handoff";
import { getOtherParty, type HandoffStage, type Loan } from "@domain/loans/loan";

import type { TextFile } from "@/types/adapters/sharing";

const MEETING_DURATION = { minutes: 15 };

function convertToDateArray(date: LocalDate): DateArray {
  return date.split("-").map(Number) as DateArray;
}

/** A timed event for an agreed handoff, and an all-day event otherwise. */
function createHandoffEvent(loan: Loan, stage: HandoffStage, viewerId: string): EventAttributes {
  const fields = {
    uid: `${loan.id}-${stage}@overfence`,
    // A higher sequence makes a calendar update the event that an earlier file created.
    sequence: loan.events.length,
    title: `${stage === "pickup" ? "Pickup" : "Return"}: ${loan.toolName}`,
    description: compact([
      `With ${getOtherParty(loan, viewerId).name}.`,
      loan.pickupDirections,
    ]).join("\n"),
  };
  if (loan.meeting?.isAccepted && stage === getNextStage(loan)) {
    return { ...fields, start: loan.meeting.startsAt.getTime(), duration: MEETING_DURATION };
  }
  const date = stage === "pickup" ? loan.startDate : loan.endDate;
  return {
    ...fields,
    start: convertToDateArray(date),
    end: convertToDateArray(addLocalDays(date, 1)),
  };
}

/** An iCalendar file with the handoffs that an approved or active loan still has ahead. */
export function createCalendarFile(loan: Loan, viewerId: string): TextFile {
  const stages: HandoffStage[] =
    getNextStage(loan) === "pickup" ? ["pickup", "return"] : ["return"];
  const events = stages.map((stage) => createHandoffEvent(loan, stage, viewerId));
  const { error, value } = createEvents(events, { productId: "Overfence" });
  if (!value) throw new Error(`Creating the calendar of loan ${loan.id} failed.`, { cause: error });
  return { fileName: "overfence-loan.ics", mimeType: "text/calendar", content: value };
}
