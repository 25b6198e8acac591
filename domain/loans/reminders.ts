import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { compact } from "es-toolkit";

import {
  addLocalDays,
  formatDateTime,
  formatLocalDate,
  getInstant,
  getLocalDate,
  type LocalDate,
} from "../common/dates";
import { getRatingDeadline, getReturnDeadline } from "./deadlines";
import { getNextStage, getUnconfirmedRecord } from "./handoff";
import { getOtherParty, type Loan } from "./loan";
import { getScheduledAction } from "./stateMachine";

const MORNING_HOUR = 8;
const MEETING_LEAD_HOURS = 1;
const CONFIRMATION_DELAYS_HOURS = [24, 48];

interface Reminder {
  dueAt: Date;
  /** A late schedule drops the reminder after this time instead of sending it out of date. */
  expiresAt: Date | null;
  recipientIds: string[];
  title: string;
  body: string;
}

/** From the morning of `date` until the end of that day, in the loan's time zone. */
function getDayWindow({ timeZone }: Loan, date: LocalDate) {
  return {
    dueAt: getInstant(date, timeZone, MORNING_HOUR),
    expiresAt: getInstant(addLocalDays(date, 1), timeZone),
  };
}

function listPickupReminders(loan: Loan): Reminder[] {
  if (loan.state !== "approved" || loan.pickupRecord) return [];
  if (loan.meeting?.isAccepted || loan.isToolDelayed) return [];
  return [
    {
      ...getDayWindow(loan, loan.startDate),
      recipientIds: loan.participantIds,
      title: "Pickup is today",
      body: `${loan.toolName}: take a photo together when it changes hands.`,
    },
  ];
}

function listMeetingReminders(loan: Loan): Reminder[] {
  if (!loan.meeting?.isAccepted || loan.isToolDelayed) return [];
  const { startsAt } = loan.meeting;
  return [
    {
      dueAt: addHours(startsAt, -MEETING_LEAD_HOURS),
      expiresAt: startsAt,
      recipientIds: loan.participantIds,
      title: getNextStage(loan) === "pickup" ? "Pickup is coming up" : "Return is coming up",
      body: `${loan.toolName}: ${formatDateTime(startsAt, loan.timeZone)}.`,
    },
  ];
}

function listDueDateReminders(loan: Loan): Reminder[] {
  if (loan.state !== "active" || loan.returnRecord) return [];
  return [
    {
      ...getDayWindow(loan, addLocalDays(loan.endDate, -1)),
      recipientIds: loan.participantIds,
      title: "Due back tomorrow",
      body: `${loan.toolName} is due back on ${formatLocalDate(loan.endDate)}.`,
    },
  ];
}

/** The series has no end, so this lists only its current reminder and the one after. */
function listOverdueReminders(loan: Loan, now: Date): Reminder[] {
  if (loan.state !== "active") return [];
  const today = getLocalDate(now, loan.timeZone);
  const firstDate = today > loan.endDate ? today : addLocalDays(loan.endDate, 1);
  const nextStep = loan.returnRecord
    ? "Its return still has to be confirmed."
    : "Please arrange its return.";
  return [firstDate, addLocalDays(firstDate, 1)].map((date) => ({
    ...getDayWindow(loan, date),
    recipientIds: loan.participantIds,
    title: "A loan is overdue",
    body: `${loan.toolName} was due back on ${formatLocalDate(loan.endDate)}. ${nextStep}`,
  }));
}

function listConfirmationReminders(loan: Loan): Reminder[] {
  const record = getUnconfirmedRecord(loan);
  if (!record) return [];
  const recipientId = getOtherParty(loan, record.recordedBy).id;
  const recorderName = getOtherParty(loan, recipientId).name;
  const dueTimes = CONFIRMATION_DELAYS_HOURS.map((hours) => addHours(record.recordedAt, hours));
  return dueTimes.map((dueAt, index) => ({
    dueAt,
    expiresAt: dueTimes[index + 1] ?? null,
    recipientIds: [recipientId],
    title: `Please confirm the ${getNextStage(loan)}`,
    body: `${loan.toolName}: ${recorderName} is waiting for you to check the photos.`,
  }));
}

function isUnprocessed(loan: Loan, time: Date): boolean {
  return time > (loan.remindedAt ?? loan.createdAt);
}

function listUnsentReminders(loan: Loan, now: Date): Reminder[] {
  return [
    ...listPickupReminders(loan),
    ...listMeetingReminders(loan),
    ...listDueDateReminders(loan),
    ...listOverdueReminders(loan, now),
    ...listConfirmationReminders(loan),
  ].filter(({ dueAt }) => isUnprocessed(loan, dueAt));
}

export function listDueReminders(loan: Loan, now: Date): Reminder[] {
  return listUnsentReminders(loan, now).filter(
    ({ dueAt, expiresAt }) => dueAt <= now && (expiresAt === null || now < expiresAt),
  );
}

/** The next time at which the passing of time alone changes something about `loan`. */
export function getNextCheckTime(loan: Loan, now: Date): Date | null {
  const boundaries = compact([
    loan.state === "active" && getReturnDeadline(loan),
    loan.outcome === "unresolved" && getRatingDeadline(loan),
    loan.meeting?.startsAt,
  ]);
  const times = compact([
    getScheduledAction(loan)?.dueAt,
    ...listUnsentReminders(loan, now).map(({ dueAt }) => dueAt),
    ...boundaries.filter((time) => isUnprocessed(loan, time)),
  ]);
  return times.length > 0 ? min(times) : null;
}
