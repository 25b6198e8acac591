import { createChatLink } from "@domain/chat/conversation";
import { getDestinationPoint } from "@domain/common/geo";
import { createLink } from "@domain/common/links";
import { getNoticesPath } from "@domain/common/paths";

import { createDirectThread } from "../../support/chat";
import { createLoan } from "../../support/loans";
import { sendSos } from "../../support/sos";
import {
  createResident,
  createSampleTool,
  getDateRange,
  recordSampleHandoff,
  rewindServer,
  sendMessages,
} from "./fixtures";

async function createOwner(server, displayName, [distanceKm, bearing], toolOverrides) {
  const member = await createResident(server, displayName, distanceKm, bearing);
  const tools = {};
  for (const [kind, overrides] of Object.entries(toolOverrides)) {
    tools[kind] = await createSampleTool(server, member, kind, overrides);
  }
  return { ...member, tools };
}

async function createMembers(server) {
  const getPoint = (distanceKm, bearing) =>
    getDestinationPoint(server.neighborhood.center, distanceKm, bearing);
  const [maya, ben, priya, walt] = await Promise.all([
    createOwner(server, "Maya Okafor", [0, 0], {
      drill: { variants: [0, 1] },
      hedgeTrimmer: {},
      stepLadder: {},
    }),
    createOwner(server, "Ben Castillo", [0.6, 220], {
      pressureWasher: {
        variants: [0, 1],
        pickup: getPoint(0.1, 220),
        pickupDirections: "14 Alder St. Use the side gate.",
      },
      circularSaw: { pickup: getPoint(0.18, 220) },
    }),
    createOwner(server, "Priya Raman", [1.2, 40], {
      lawnMower: { pickup: getPoint(0.14, 40) },
      carpetCleaner: {},
    }),
    createOwner(server, "Walt Lindqvist", [2.6, 130], {
      miterSaw: {},
      extensionLadder: { pickup: getPoint(0.19, 130) },
      pipeWrench: {},
      clamps: {},
      handSaw: {},
      wheelbarrow: {},
      floorJack: { pickup: getPoint(4, 350) },
    }),
  ]);
  return { maya, ben, priya, walt };
}

function lendTool(server, lender, kind, borrower, options) {
  return createLoan(server, { lender, borrower, tool: lender.tools[kind], ...options });
}

/** Takes a new loan through `stages`, each with a picture of its tool. */
async function handOverTool(server, lender, kind, borrower, stages) {
  const loan = await lendTool(server, lender, kind, borrower, { state: "approved" });
  for (const stage of stages) {
    const confirmation = await recordSampleHandoff(server, loan, stage);
    await server.runCommand(borrower, "confirmHandoff", confirmation);
  }
  return loan;
}

async function createReviews(server, { maya, ben, priya, walt }) {
  for (const [lender, kind, borrower, stars, reviewOfLender, reviewOfBorrower] of [
    [maya, "drill", ben, 5, "Both batteries were charged.", "Back early, and clean."],
    [walt, "miterSaw", maya, 5, "Walt's lesson saved me a whole board.", "Careful and on time."],
    [maya, "stepLadder", priya, 4, "It took two tries to meet up.", "Not a drop of paint on it."],
    [ben, "circularSaw", maya, 5, "Easy pickup and a fresh blade.", "Brought cookies."],
  ]) {
    const { id: loanId } = await lendTool(server, lender, kind, borrower, { state: "returned" });
    await server.runCommand(borrower, "rateLoan", { loanId, stars, text: reviewOfLender });
    await server.runCommand(lender, "rateLoan", { loanId, stars: 5, text: reviewOfBorrower });
  }
}

async function createApprovedLoan(server, { maya, ben }) {
  const dates = getDateRange(server, 1, 3);
  const request = { state: "approved", message: "Our patio has turned green.", ...dates };
  const loan = await lendTool(server, ben, "pressureWasher", maya, request);
  const chat = { collection: "loans", conversationId: loan.id };
  await sendMessages(server, chat, [
    [ben, "Happy to lend it! Does tomorrow morning work?"],
    [maya, "Perfect. Is 9 too early?"],
    [ben, "9 is great. I'll have it by the side gate."],
  ]);
  const meeting = { loanId: loan.id, stage: "pickup", date: dates.startDate, time: "09:00" };
  await server.runCommand(ben, "proposeHandoffTime", meeting);
  return { ...loan, chat };
}

async function markNoticesRead(server, member) {
  const notices = await server.db.collection(getNoticesPath(member.uid)).listDocuments();
  await Promise.all(notices.map((notice) => notice.update({ isRead: true })));
}

/** Four neighbors with a loan in each state. Resolves to Maya's account and links to her data. */
export async function arrangeEverydayData(baseServer) {
  const server = rewindServer(baseServer, 0.5);
  const members = await createMembers(rewindServer(server, 200 * 24));
  const { maya, ben, priya, walt } = members;

  const lastMonth = rewindServer(server, 20 * 24);
  const lastWeek = rewindServer(server, 5 * 24);
  await createReviews(lastMonth, members);
  const returned = await handOverTool(lastWeek, priya, "carpetCleaner", maya, ["pickup", "return"]);
  const overdue = await handOverTool(lastMonth, maya, "hedgeTrimmer", walt, ["pickup"]);
  await markNoticesRead(server, maya);

  const active = await handOverTool(server, walt, "wheelbarrow", maya, ["pickup"]);
  const unconfirmed = await lendTool(server, priya, "lawnMower", maya, { state: "approved" });
  await recordSampleHandoff(server, unconfirmed, "pickup", { note: "One scuff on the deck." });
  const requested = await lendTool(server, maya, "drill", ben, getDateRange(server, 2, 4));
  const approved = await createApprovedLoan(server, members);

  const emptyChat = await createDirectThread(server, maya, walt);
  const { sosId } = await sendSos(server, priya, { title: "A sump pump, tonight" });
  const toolId = maya.tools.drill.id;
  await server.runCommand(maya, "blockToolDates", { toolId, ...getDateRange(server, 8, 10) });
  for (const savedTool of [walt.tools.miterSaw, walt.tools.wheelbarrow]) {
    await server.runCommand(maya, "addSavedTool", { toolId: savedTool.id });
  }
  await server.runCommand(maya, "addSavedSearch", { text: "tile cutter", radiusKm: 5 });

  return {
    member: maya,
    links: {
      ownTool: createLink("tool", toolId),
      tool: createLink("tool", ben.tools.pressureWasher.id),
      neighbor: createLink("member", walt.uid),
      requestedLoan: createLink("loan", requested.id),
      approvedLoan: createLink("loan", approved.id),
      unconfirmedLoan: createLink("loan", unconfirmed.id),
      activeLoan: createLink("loan", active.id),
      overdueLoan: createLink("loan", overdue.id),
      returnedLoan: createLink("loan", returned.id),
      chat: createChatLink(approved.chat),
      emptyChat: createChatLink(emptyChat),
      sos: createLink("sos", sosId),
    },
  };
}
