import { z } from "zod";

import { conversationSchema } from "../chat/conversation";
import { localDateSchema } from "../common/dates";
import { timestampSchema } from "../common/schemas";

export const loanStateSchema = z.enum([
  "requested",
  "approved",
  "declined",
  "cancelled",
  "active",
  "returned",
  "closed",
]);
export type LoanState = z.infer<typeof loanStateSchema>;

/** The states before a loan has ended. */
export const OPEN_LOAN_STATES: LoanState[] = ["requested", "approved", "active"];

export const loanRoleSchema = z.enum(["lender", "borrower"]);
export type LoanRole = z.infer<typeof loanRoleSchema>;

export const handoffStageSchema = z.enum(["pickup", "return"], "Choose pickup or return.");
export type HandoffStage = z.infer<typeof handoffStageSchema>;

const loanEventSchema = z.object({
  type: z.enum([
    "requested",
    "approved",
    "declined",
    "cancelled",
    "requestExpired",
    "pickupExpired",
    "pickupRecorded",
    "pickupConfirmed",
    "returnRecorded",
    "returnConfirmed",
    "rated",
    "closed",
    "closedUnresolved",
    "pickupTimeProposed",
    "pickupTimeAccepted",
    "returnTimeProposed",
    "returnTimeAccepted",
    "extensionRequested",
    "extensionApproved",
    "extensionDeclined",
    "toolDelayed",
    "toolDelayCleared",
  ]),
  /** Null when the server caused the event. */
  actorId: z.string().nullable(),
  /** A second line: a reason, a note, a date or a time. May be empty. */
  detail: z.string(),
  hasProblem: z.boolean().optional(),
  createdAt: timestampSchema,
});
export type LoanEvent = z.infer<typeof loanEventSchema>;
export type LoanEventType = LoanEvent["type"];

/** The tool's condition according to the party who did not make a handoff's record. */
const statementSchema = z.object({
  authorId: z.string(),
  note: z.string(),
  photoUrls: z.array(z.string()),
  missingParts: z.array(z.string()),
  createdAt: timestampSchema,
});

/** What a handoff records beyond its photos, note and confirmations. */
const handoffRecordSchema = z.object({
  recordedBy: z.string(),
  recordedAt: timestampSchema,
  missingParts: z.array(z.string()),
  /** Whether the recorder marked their own photos and note as a problem. */
  hasProblem: z.boolean(),
  /** Set when the other party confirmed "with a problem". */
  objection: statementSchema.nullable(),
  /** The other party's last record of this handoff, if they made one. */
  replacedRecord: statementSchema.extend({ hasProblem: z.boolean() }).optional(),
});
export type HandoffRecord = z.infer<typeof handoffRecordSchema>;

/** `loans/{id}`. Fields with a default are absent until a step sets them. */
export const loanSchema = conversationSchema.extend({
  id: z.string(),
  toolId: z.string(),
  toolName: z.string(),
  toolPhotoUrl: z.string(),
  toolParts: z.array(z.string()).default([]),
  timeZone: z.string(),
  lenderId: z.string(),
  lenderName: z.string(),
  borrowerId: z.string(),
  borrowerName: z.string(),
  startDate: localDateSchema,
  endDate: localDateSchema,
  message: z.string(),
  state: loanStateSchema,
  /** How a loan that reached a handoff ended, and when. */
  outcome: z.enum(["returned", "unresolved"]).nullable().default(null),
  endedAt: timestampSchema.nullable().default(null),

  pickupPhotos: z.array(z.string()).default([]),
  pickupNote: z.string().default(""),
  pickupConfirmedBy: z.array(z.string()).default([]),
  pickupRecord: handoffRecordSchema.nullable().default(null),
  returnPhotos: z.array(z.string()).default([]),
  returnNote: z.string().default(""),
  returnConfirmedBy: z.array(z.string()).default([]),
  returnRecord: handoffRecordSchema.nullable().default(null),
  ratedBy: z.array(z.string()).default([]),

  /** The lender's private directions. Empty unless the loan is approved or active. */
  pickupDirections: z.string().default(""),
  /** The proposed or agreed time of the next handoff. */
  meeting: z
    .object({ startsAt: timestampSchema, proposedBy: z.string(), isAccepted: z.boolean() })
    .nullable()
    .default(null),
  /** The end date of an extension that the lender has yet to answer. */
  requestedEndDate: localDateSchema.nullable().default(null),
  /** Whether an earlier loan is keeping the tool past its end date. */
  isToolDelayed: z.boolean().default(false),

  /** Oldest first. */
  events: z.array(loanEventSchema).default([]),
  /** The parties who owe an answer, which a query can filter on. */
  awaitedIds: z.array(z.string()).default([]),
  /** Reminders that were due up to this time have been sent. */
  remindedAt: timestampSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Loan = z.infer<typeof loanSchema>;

export type LoanParties = Pick<Loan, "lenderId" | "lenderName" | "borrowerId" | "borrowerName">;

/** `uid` must be one of the two parties. */
export function getLoanRole(loan: LoanParties, uid: string): LoanRole {
  return loan.lenderId === uid ? "lender" : "borrower";
}

export function getOtherParty(loan: LoanParties, uid: string) {
  const role: LoanRole = loan.lenderId === uid ? "borrower" : "lender";
  return { role, id: loan[`${role}Id`], name: loan[`${role}Name`] };
}

/** The name of the party `uid` as `viewerId` reads it at the start of a sentence. */
export function getPartyLabel(loan: LoanParties, uid: string, viewerId: string): string {
  return uid === viewerId ? "You" : getOtherParty(loan, viewerId).name;
}
