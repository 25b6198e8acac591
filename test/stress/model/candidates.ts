import { addLocalDays, getLocalDate } from "@domain/common/dates";

import { createToolInput } from "../../support/tools";
import { listLoanCandidates } from "./loanCandidates";

export const HOME_ADDRESS = "12 Alder St, Portland, OR 97202";
const TOOL_NAMES = ["Cordless Drill", "Step Ladder", "Leaf Blower"];
const PUSH_TOKENS = ["token-1", "token-2"];

/**
 * A command that the generator may draw in proportion to `weight`. `isAllowed` is false when the
 * server is certain to reject it, and commands with the same `toolId` are raced with each other.
 */
function createCandidate(command, weight, createInput, options = {}) {
  return { command, weight, createInput, isAllowed: true, ...options };
}

function listOwnCandidates({ server, random, state, progress }, member) {
  const createListing = () =>
    createToolInput(
      server,
      { uid: member.id },
      { name: random.drawItem(TOOL_NAMES), parts: ["Charger"] },
    );
  const createHome = () => ({
    homeAddress: HOME_ADDRESS,
    home: { lat: 45.48 + random.drawInteger(0, 9) / 1000, lng: -122.6365 },
  });
  const deletionWeight = state.activeMembers.length > 3 && progress > 0.6 ? 0.2 : 0;
  return [
    createCandidate("ping", 0.06, () => ({})),
    createCandidate("locateAddress", 0.06, () => ({ homeAddress: HOME_ADDRESS })),
    createCandidate("updateDisplayName", 0.08, () => ({
      displayName: `Neighbor ${random.drawInteger(10, 99)}`,
    })),
    createCandidate("updateHome", 0.06, createHome),
    createCandidate("deleteAccount", deletionWeight, () => ({})),
    createCandidate("saveTool", member.toolCount === 0 ? 20 : 0.04, createListing),
    createCandidate("sendSos", 0.1, () => ({
      title: "Wet vacuum",
      hours: random.drawInteger(1, 24),
    })),
    createCandidate("addSavedSearch", 0.05, () => ({
      text: random.drawItem(TOOL_NAMES),
      radiusKm: 5,
    })),
    createCandidate("registerPushToken", 0.06, () => ({
      platform: "ios",
      token: random.drawItem(PUSH_TOKENS),
    })),
    createCandidate("unregisterPushToken", 0.06, () => ({ token: random.drawItem(PUSH_TOKENS) })),
  ];
}

function listToolCandidates({ server, random, state }, member, tool) {
  const toolId = tool.id;
  const isOwner = tool.ownerId === member.id;
  const isPaused = tool.status === "paused";
  const ownerOptions = { toolId, isAllowed: isOwner };
  const createEdit = () =>
    createToolInput(server, null, {
      toolId,
      name: random.drawItem(TOOL_NAMES),
      photoUrls: tool.photoUrls,
      pickupDirections: random.drawItem(["", "Side gate"]),
    });
  function createBlockedDates() {
    const date = addLocalDays(getLocalDate(state.now, tool.timeZone), random.drawInteger(1, 9));
    return { toolId, startDate: date, endDate: date };
  }
  return [
    createCandidate("saveTool", 0.1, createEdit, ownerOptions),
    createCandidate(
      "setToolPaused",
      isPaused ? 5 : 0.05,
      () => ({ toolId, paused: !isPaused }),
      ownerOptions,
    ),
    createCandidate(
      "deleteTool",
      tool.bookings.length > 0 ? 0.1 : 0.03,
      () => ({ toolId }),
      ownerOptions,
    ),
    createCandidate("blockToolDates", 0.04, createBlockedDates, ownerOptions),
    ...tool.blockedRanges.map((range) =>
      createCandidate("unblockToolDates", 0.4, () => ({ toolId, ...range }), ownerOptions),
    ),
    createCandidate("addSavedTool", tool.status === "onLoan" ? 0.2 : 0.01, () => ({ toolId }), {
      toolId,
      isAllowed: !isOwner,
    }),
  ];
}

function listNeighborCandidates({ state }, member, neighbor) {
  const account = state.accounts.find(({ parentId }) => parentId === member.id);
  const isBlocked = account?.blockedIds.includes(neighbor.id);
  const createInput = () => ({ memberId: neighbor.id });
  const options = { isAllowed: neighbor.id !== member.id && !isBlocked };
  return [
    createCandidate("openDirectThread", 0.03, createInput, options),
    createCandidate("blockMember", 0.02, createInput, options),
    createCandidate("unblockMember", isBlocked ? 1 : 0, createInput),
  ];
}

function listSosCandidates({ state }, member, sos) {
  const isOpen = sos.status === "open" && sos.expiresAt > state.now;
  const isAuthor = sos.authorId === member.id;
  const createInput = () => ({ sosId: sos.id });
  return [
    createCandidate("replyToSos", 1.5, createInput, { isAllowed: isOpen && !isAuthor }),
    createCandidate("closeSos", 1.5, createInput, { isAllowed: isOpen && isAuthor }),
  ];
}

export function getConversationRef({ path }) {
  const [collection, conversationId] = path.split("/");
  return { collection, conversationId };
}

function createReadCandidate(member, conversation) {
  const weight = conversation.unreadBy.includes(member.id) ? 0.8 : 0.01;
  return createCandidate("markConversationRead", weight, () => getConversationRef(conversation), {
    toolId: conversation.toolId,
    isAllowed: conversation.participantIds.includes(member.id),
  });
}

/** Every command that a member of `world` could send in its current state. */
export function listCandidates(world) {
  const { members, tools, loans, threads, sosRequests } = world.state;
  return members.flatMap((member) =>
    [
      ...listOwnCandidates(world, member),
      ...listLoanCandidates(world, member),
      ...tools.flatMap((tool) => listToolCandidates(world, member, tool)),
      ...members.flatMap((neighbor) => listNeighborCandidates(world, member, neighbor)),
      ...sosRequests.flatMap((sos) => listSosCandidates(world, member, sos)),
      ...[...loans, ...threads].map((conversation) => createReadCandidate(member, conversation)),
    ].map((candidate) => ({
      ...candidate,
      uid: member.id,
      isAllowed: candidate.isAllowed && member.status === "active",
    })),
  );
}
