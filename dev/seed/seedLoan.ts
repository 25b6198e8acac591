import { min } from "date-fns/min";
import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";

import { getMessagesPath } from "@domain/chat/conversation";
import { addLocalDays, getInstant, getLocalDate } from "@domain/common/dates";
import type { HandoffStage } from "@domain/loans/loan";
import { createLoanPhotoPath } from "@domain/photos/paths";
import { deliverMessage } from "@functions/chat/deliverMessage";
import type { Server } from "@functions/core/server";
import { storePhoto } from "@functions/media/storePhoto";

import type { SampleLoan } from "./loans";
import { renderToolPicture } from "./pictures";
import { SeedContext } from "./seedContext";
import { TOOLS } from "./tools";

const TIME_ZONE = "America/Los_Angeles";

async function seedChat(context: SeedContext, loanId: string, loan: SampleLoan): Promise<void> {
  const ref = { collection: "loans", conversationId: loanId } as const;
  const messages = context.server.db.collection(getMessagesPath(ref));
  for (const [index, text] of (loan.chat ?? []).entries()) {
    const senderId = index % 2 === 0 ? TOOLS[loan.tool].owner : loan.borrower;
    await context.runCommand(senderId, "markConversationRead", ref);
    const { id: messageId } = await messages.add({ senderId, text, sentAt: context.now });
    await deliverMessage(context.server, { ...ref, messageId });
  }
}

async function seedHandoff(
  context: SeedContext,
  loanId: string,
  loan: SampleLoan,
  stage: HandoffStage,
) {
  const lender = TOOLS[loan.tool].owner;
  const photoUrl = await storePhoto(context.server, {
    uploaderId: lender,
    path: createLoanPhotoPath(loanId, `${stage}.jpg`),
    file: await renderToolPicture(loan.tool, stage === "pickup" ? 1 : 2),
  });
  const input = { loanId, stage, photoUrls: [photoUrl] };
  await context.runCommand(lender, "recordHandoff", input);
  await context.runCommand(loan.borrower, "confirmHandoff", input);
}

/** Takes `loan` to its state, one command at a time. */
export async function seedLoan(server: Server, toolId: string, loan: SampleLoan): Promise<unknown> {
  const { borrower, state, message, dayOffsets } = loan;
  const lender = TOOLS[loan.tool].owner;
  const today = getLocalDate(server.getNow(), TIME_ZONE);
  const startDate = addLocalDays(today, dayOffsets[0]);
  const endDate = addLocalDays(today, dayOffsets[1]);
  const pickupTime = getInstant(startDate, TIME_ZONE, 9);
  const requestTime = min([subDays(pickupTime, 1), subHours(server.getNow(), 3)]);
  const context = new SeedContext(server, requestTime);

  const request = { toolId, startDate, endDate, message };
  const { loanId } = await context.runCommand(borrower, "requestLoan", request);
  if (state === "requested") return;
  if (state === "cancelled") return context.runCommand(borrower, "cancelLoan", { loanId });
  if (state === "declined") {
    return context.runCommand(lender, "declineLoan", { loanId, reason: "Sorry, I'm away then." });
  }

  await context.runCommand(lender, "approveLoan", { loanId });
  await seedChat(context, loanId, loan);
  if (state === "approved") return;

  context.now = pickupTime;
  await seedHandoff(context, loanId, loan, "pickup");
  if (state === "active") return;

  context.now = getInstant(endDate, TIME_ZONE, 17);
  await seedHandoff(context, loanId, loan, "return");
  for (const author of [borrower, lender]) {
    const review = author === borrower ? loan.reviewOfLender : loan.reviewOfBorrower;
    if (review)
      await context.runCommand(author, "rateLoan", { loanId, stars: review[0], text: review[1] });
  }
}
