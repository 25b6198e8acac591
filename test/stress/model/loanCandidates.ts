import { addLocalDays, getLocalDate } from "@domain/common/dates";
import { getNextStage, getUnconfirmedRecord } from "@domain/loans/handoff";
import { createMeetingInput, getMeetingDates, getMinExtensionDate } from "@domain/loans/scheduling";
import { getAvailableActions } from "@domain/loans/stateMachine";

import { uploadPhoto } from "../../support/photos";

/** `actions` are the rows of the state table that the command takes. */
function describeLoanCommands({ server, random, state }, loan, uid) {
  const stage = getNextStage(loan);
  const createExtensionAnswer = () => ({ endDate: loan.requestedEndDate ?? loan.endDate });
  return {
    approveLoan: { actions: ["approve"], weight: 5 },
    declineLoan: { actions: ["decline"], weight: 0.8 },
    cancelLoan: {
      actions: ["cancel"],
      weight: 0.12,
      createFields: () => ({ isToolWithLender: random.drawBoolean(0.8) }),
    },
    recordHandoff: {
      actions: ["recordPickup", "recordReturn"],
      weight: getUnconfirmedRecord(loan) ? 0.3 : 4,
      createFields: async () => ({
        stage,
        photoUrls: [
          await uploadPhoto(
            server,
            { uid },
            loan.participantIds.includes(uid) ? { loanId: loan.id } : {},
          ),
        ],
        missingParts: random.drawItem([[], ["Charger"]]),
      }),
    },
    confirmHandoff: {
      actions: ["confirmPickup", "confirmReturn"],
      weight: 12,
      createFields: () => ({
        stage,
        photoUrls: loan[`${stage}Photos`],
        problem: random.drawBoolean(0.2) ? { note: "The cord is frayed." } : undefined,
      }),
    },
    rateLoan: {
      actions: ["rate"],
      weight: 6,
      createFields: () => ({ stars: random.drawInteger(1, 5) }),
    },
    proposeHandoffTime: {
      actions: ["proposePickupTime", "proposeReturnTime"],
      weight: 0.5,
      createFields: () => ({
        stage,
        date: random.drawItem(getMeetingDates(loan, state.now)) ?? loan.endDate,
        time: "23:30",
      }),
    },
    acceptHandoffTime: {
      actions: ["acceptPickupTime", "acceptReturnTime"],
      weight: 6,
      createFields: () => createMeetingInput(loan, loan.meeting?.startsAt ?? state.now),
    },
    requestExtension: {
      actions: ["requestExtension"],
      weight: loan.requestedEndDate ? 0.2 : 2,
      createFields: () => ({
        endDate: addLocalDays(getMinExtensionDate(loan, state.now), random.drawInteger(0, 2)),
      }),
    },
    approveExtension: {
      actions: ["approveExtension"],
      weight: 3,
      createFields: createExtensionAnswer,
    },
    declineExtension: {
      actions: ["declineExtension"],
      weight: 4,
      createFields: createExtensionAnswer,
    },
    closeLoanUnresolved: { actions: ["closeUnresolved"], weight: 20 },
  };
}

function listActionCandidates(world, loan, uid) {
  const isParty = loan.participantIds.includes(uid);
  const availableActions = isParty ? getAvailableActions(loan, uid, world.state.now) : [];
  return Object.entries(describeLoanCommands(world, loan, uid)).map(
    ([command, { actions, weight, createFields }]) => ({
      command,
      weight,
      toolId: loan.toolId,
      isAllowed: actions.some((action) => availableActions.includes(action)),
      createInput: async () => ({ loanId: loan.id, ...(await createFields?.()) }),
    }),
  );
}

/** Requests favor the oldest tools and near dates, so that many of them overlap. */
function listRequestCandidates({ random, state }, member) {
  return state.tools.map((tool, index) => ({
    command: "requestLoan",
    weight: 2.5 / (index + 1) ** 2,
    toolId: tool.id,
    isAllowed: tool.ownerId !== member.id && tool.status !== "paused" && member.toolCount > 0,
    createInput() {
      const today = getLocalDate(state.now, tool.timeZone);
      const startDate = addLocalDays(today, random.drawItem([0, 0, 0, 1, 2, 4, 6]));
      return {
        toolId: tool.id,
        startDate,
        endDate: addLocalDays(startDate, random.drawInteger(0, 2)),
      };
    },
  }));
}

export function listLoanCandidates(world, member) {
  return [
    ...listRequestCandidates(world, member),
    ...world.state.loans.flatMap((loan) => listActionCandidates(world, loan, member.id)),
  ];
}
