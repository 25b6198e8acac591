import { range } from "es-toolkit";

import { createChatLink } from "@domain/chat/conversation";
import { createLink } from "@domain/common/links";
import { LIMITS } from "@domain/limits";

import { createLoan } from "../../support/loans";
import { sendSos } from "../../support/sos";
import {
  createResident,
  createSampleTool,
  recordSampleHandoff,
  rewindServer,
  sendMessages,
} from "./fixtures";
import {
  createLongText,
  createUnbrokenText,
  LONG_NAME,
  LONG_TOOL_NAME,
  UNBROKEN_NAME,
  UNBROKEN_TOOL_NAME,
} from "./longTexts";

const PARTS = range(LIMITS.toolPartMaxCount).map((index) =>
  createUnbrokenText(LIMITS.toolPartMaxLength, String(index)),
);

function createLongestTool(server, owner, kind, name) {
  return createSampleTool(server, owner, kind, {
    name,
    description: createLongText(LIMITS.toolDescriptionMaxLength),
    parts: PARTS,
    pickupDirections: createLongText(LIMITS.pickupDirectionsMaxLength),
    variants: Array(LIMITS.toolPhotoMaxCount).fill(0),
  });
}

/** A closed loan with a problem, an objection and a review on each side. */
async function createDisputedLoan(server, parties) {
  const loan = await createLoan(server, { ...parties, state: "approved" });
  const problem = { note: createLongText(LIMITS.handoffNoteMaxLength), missingParts: [PARTS[0]] };
  const variants = Array(LIMITS.handoffPhotoMaxCount).fill(0);
  const pickup = await recordSampleHandoff(server, loan, "pickup");
  await server.runCommand(loan.borrower, "confirmHandoff", pickup);
  const returnFields = { ...problem, hasProblem: true, variants };
  const confirmation = await recordSampleHandoff(server, loan, "return", returnFields);
  await server.runCommand(loan.borrower, "confirmHandoff", { ...confirmation, problem });
  for (const party of [loan.lender, loan.borrower]) {
    const text = createUnbrokenText(LIMITS.reviewMaxLength);
    await server.runCommand(party, "rateLoan", { loanId: loan.id, stars: 3, text });
  }
  return loan;
}

function sendLongestSos(server, author, createText) {
  return sendSos(server, author, {
    title: createText(LIMITS.sosTitleMaxLength),
    details: createText(LIMITS.sosDetailsMaxLength),
    hours: LIMITS.sosMaxHours,
  });
}

/** Two neighbors whose every text has its maximum length. Resolves like `arrangeEverydayData`. */
export async function arrangeLongestData(baseServer) {
  const server = rewindServer(baseServer, 0.5);
  const [member, neighbor, blockedMember] = await Promise.all([
    createResident(server, LONG_NAME),
    createResident(server, UNBROKEN_NAME, 2),
    createResident(server, UNBROKEN_NAME, 4),
  ]);
  const [ownTool, tool] = await Promise.all([
    createLongestTool(server, member, "jigsaw", UNBROKEN_TOOL_NAME),
    createLongestTool(server, neighbor, "chainsaw", LONG_TOOL_NAME),
  ]);
  await server.runCommand(member, "blockMember", { memberId: blockedMember.uid });

  const disputed = await createDisputedLoan(server, { lender: neighbor, borrower: member, tool });
  const requested = await createLoan(server, {
    lender: member,
    borrower: neighbor,
    tool: ownTool,
    message: createLongText(LIMITS.loanMessageMaxLength),
  });
  const chat = { collection: "loans", conversationId: requested.id };
  await sendMessages(server, chat, [
    [member, createLongText(LIMITS.messageMaxLength)],
    [neighbor, createUnbrokenText(LIMITS.messageMaxLength)],
  ]);
  await sendLongestSos(server, member, createLongText);
  const { sosId } = await sendLongestSos(server, neighbor, createUnbrokenText);

  return {
    member,
    links: {
      tool: createLink("tool", tool.id),
      neighbor: createLink("member", neighbor.uid),
      requestedLoan: createLink("loan", requested.id),
      disputedLoan: createLink("loan", disputed.id),
      chat: createChatLink(chat),
      sos: createLink("sos", sosId),
    },
  };
}
