import { intersection, xor } from "es-toolkit";

import type { ParsedCommandInput } from "@domain/commands";
import { getLocalDate } from "@domain/common/dates";
import { DomainError } from "@domain/common/errors";
import {
  getOtherParty,
  type HandoffRecord,
  type HandoffStage,
  type Loan,
} from "@domain/loans/loan";
import { STAGE_ACTIONS } from "@domain/loans/transitions";

import type { CommandHandler, MemberContext } from "../core/handlers";
import { updateHandoffPhotos } from "../media/photoReferences";
import { readContactableMember } from "../safety/contact";
import { declineOverlappingRequests } from "./declineRequests";
import { requirePickupAllowed } from "./pickup";
import { readOwnLoan, runLoanAction } from "./runLoanAction";

type ConfirmationInput = ParsedCommandInput<"confirmHandoff">;

/** The last record of `stage` that `uid` made, whether it is current or was replaced. */
function findPartyRecord(
  loan: Loan,
  stage: HandoffStage,
  uid: string,
): HandoffRecord["replacedRecord"] {
  const record = loan[`${stage}Record`];
  if (record?.recordedBy !== uid) return record?.replacedRecord;
  return {
    authorId: uid,
    note: loan[`${stage}Note`],
    photoUrls: loan[`${stage}Photos`],
    missingParts: record.missingParts,
    hasProblem: record.hasProblem,
    createdAt: record.recordedAt,
  };
}

/**
 * Recording counts as the recorder's confirmation. It discards their own earlier record, and keeps
 * the other party's as evidence.
 */
export const recordHandoff: CommandHandler<"recordHandoff"> = (context, input) =>
  runLoanAction(context, input.loanId, STAGE_ACTIONS[input.stage].record, async (loan) => {
    const { member, now } = context;
    const { stage, photoUrls, note, hasProblem } = input;
    const otherId = getOtherParty(loan, member.id).id;
    // A block or a suspension stops a loan only until the tool may have changed hands.
    if (loan.pickupPhotos.length === 0) await readContactableMember(context, otherId);
    if (stage === "pickup") {
      await requirePickupAllowed(context, loan, getLocalDate(now, loan.timeZone));
    }
    const previousUrls = findPartyRecord(loan, stage, member.id)?.photoUrls ?? [];
    await updateHandoffPhotos(context, loan.id, { previousUrls, nextUrls: photoUrls });

    const record: HandoffRecord = {
      recordedBy: member.id,
      recordedAt: now,
      missingParts: intersection(loan.toolParts, input.missingParts),
      hasProblem,
      objection: null,
      replacedRecord: findPartyRecord(loan, stage, otherId),
    };
    const changes = {
      [`${stage}Photos`]: photoUrls,
      [`${stage}Note`]: note,
      [`${stage}ConfirmedBy`]: [member.id],
      [`${stage}Record`]: record,
      meeting: null,
      requestedEndDate: stage === "return" ? null : loan.requestedEndDate,
    };
    return { changes, detail: note, hasProblem };
  });

function hasCurrentPhotos(loan: Loan, { stage, photoUrls }: ConfirmationInput): boolean {
  return xor(loan[`${stage}Photos`], photoUrls).length === 0;
}

async function createObjection(
  context: MemberContext,
  loan: Loan,
  { problem }: ConfirmationInput,
): Promise<HandoffRecord["objection"]> {
  if (!problem) return null;
  await updateHandoffPhotos(context, loan.id, { previousUrls: [], nextUrls: problem.photoUrls });
  const missingParts = intersection(loan.toolParts, problem.missingParts);
  return { ...problem, missingParts, authorId: context.member.id, createdAt: context.now };
}

/** An early pickup moves the start date to the day of its photos. */
async function completePickup(
  context: MemberContext,
  loan: Loan,
  record: HandoffRecord,
): Promise<Partial<Loan>> {
  const pickupDate = getLocalDate(record.recordedAt, loan.timeZone);
  await requirePickupAllowed(context, loan, pickupDate);
  if (pickupDate >= loan.startDate) return {};
  await declineOverlappingRequests(context, loan, { startDate: pickupDate, endDate: loan.endDate });
  return { startDate: pickupDate };
}

export const confirmHandoff: CommandHandler<"confirmHandoff"> = async (context, input) => {
  const { loanId, stage, problem } = input;
  const currentLoan = await readOwnLoan(context, loanId);
  const hasConfirmed = currentLoan[`${stage}ConfirmedBy`].includes(context.member.id);
  if (hasConfirmed && !problem && hasCurrentPhotos(currentLoan, input)) return {};

  return runLoanAction(context, loanId, STAGE_ACTIONS[stage].confirm, async (loan) => {
    const record = loan[`${stage}Record`];
    if (!record || !hasCurrentPhotos(loan, input)) {
      const message = "The photos have changed. Look at the new ones and confirm again.";
      throw new DomainError("failed-precondition", message);
    }
    const stageChanges: Partial<Loan> =
      stage === "pickup"
        ? await completePickup(context, loan, record)
        : { outcome: "returned", endedAt: context.now };
    const changes = {
      ...stageChanges,
      [`${stage}ConfirmedBy`]: [record.recordedBy, context.member.id],
      [`${stage}Record`]: { ...record, objection: await createObjection(context, loan, input) },
    };
    return { changes, detail: problem?.note, hasProblem: Boolean(problem) };
  });
};
