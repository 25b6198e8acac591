import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { COMMAND_NAMES } from "@domain/commands";
import { DomainError } from "@domain/common/errors";
import { runCommand } from "@functions/dispatch/runCommand";

import { readDocumentVersions } from "../../support/documentVersions";
import { createBorrower, recordHandoff } from "../../support/loans";
import { uploadPhoto } from "../../support/photos";
import { createSeeder, seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { sendSos } from "../../support/sos";
import {
  createBadValueArbitrary,
  createMutationArbitrary,
  expectReadableMessage,
  listFieldPaths,
} from "./badValues";

const MUTATIONS_PER_FIELD = 15;
const HOME = { homeAddress: "97202", home: { lat: 45.48, lng: -122.63 } };
const DATES = { startDate: "2030-07-01", endDate: "2030-07-02" };
const MEETING = { stage: "pickup", date: "2030-06-01", time: "18:00" };
const EXTENSION = { endDate: "2030-06-05" };
const LOAN_STATES = {
  approveLoan: "requested",
  declineLoan: "requested",
  closeLoanUnresolved: "active",
  rateLoan: "returned",
};

/** For each command, arranges a valid call and returns its caller and input. */
function describeValidCalls(server, loan) {
  const {
    id: loanId,
    lender,
    borrower,
    tool: { id: toolId, ...listing },
  } = loan;
  const memberId = borrower.uid;
  const reasonInput = { loanId, reason: "Sorry." };
  async function createSosInput() {
    const { sosId } = await sendSos(server, borrower);
    await server.runJobs();
    return { sosId };
  }
  async function createAnswer(command, fields) {
    await server.runCommand(borrower, command, { loanId, ...fields });
    return [lender, { loanId, ...fields }];
  }
  const createHandoffFields = async () => ({
    note: "Scratched.",
    missingParts: ["Charger"],
    photoUrls: [await uploadPhoto(server, lender, { loanId })],
  });

  return {
    ping: () => [lender, {}],
    locateAddress: () => [lender, { homeAddress: "97202" }],
    createProfile: () => [
      { uid: "newcomer", email: "new@example.com" },
      { ...HOME, displayName: "Ana", inviteCode: "ABCD2345" },
    ],
    updateDisplayName: () => [lender, { displayName: "Ana" }],
    updateHome: () => [lender, HOME],
    deleteAccount: () => [lender, {}],
    saveTool: () => [
      lender,
      { ...listing, toolId, pickup: HOME.home, parts: ["Charger"], pickupDirections: "Gate" },
    ],
    setToolPaused: () => [lender, { toolId, paused: true }],
    deleteTool: () => [lender, { toolId }],
    blockToolDates: () => [lender, { toolId, ...DATES }],
    unblockToolDates: () => [lender, { toolId, ...DATES }],
    requestLoan: () => [borrower, { toolId, ...DATES, message: "Please." }],
    approveLoan: () => [lender, reasonInput],
    declineLoan: () => [lender, reasonInput],
    cancelLoan: () => [lender, { ...reasonInput, isToolWithLender: true }],
    recordHandoff: async () => [
      lender,
      { loanId, stage: "pickup", hasProblem: true, ...(await createHandoffFields()) },
    ],
    async confirmHandoff() {
      const photoUrls = await recordHandoff(server, loan, borrower, "pickup");
      return [lender, { loanId, stage: "pickup", photoUrls, problem: await createHandoffFields() }];
    },
    rateLoan: () => [lender, { loanId, stars: 5, text: "Great." }],
    proposeHandoffTime: () => [lender, { loanId, ...MEETING }],
    acceptHandoffTime: () => createAnswer("proposeHandoffTime", MEETING),
    requestExtension: () => [borrower, { loanId, ...EXTENSION }],
    approveExtension: () => createAnswer("requestExtension", EXTENSION),
    declineExtension: () => createAnswer("requestExtension", EXTENSION),
    closeLoanUnresolved() {
      server.advanceTime({ days: 20 });
      return [lender, reasonInput];
    },
    openDirectThread: () => [lender, { memberId }],
    markConversationRead: () => [lender, { collection: "loans", conversationId: loanId }],
    sendSos: () => [lender, { title: "Wet vacuum", details: "A flood.", hours: 4 }],
    closeSos: async () => [borrower, await createSosInput()],
    replyToSos: async () => [lender, await createSosInput()],
    registerPushToken: () => [lender, { platform: "ios", token: "token" }],
    unregisterPushToken: () => [lender, { token: "token" }],
    blockMember: () => [lender, { memberId }],
    unblockMember: () => [lender, { memberId }],
    addSavedTool: () => [borrower, { toolId }],
    addSavedSearch: () => [lender, { text: "ladder", radiusKm: 5 }],
  };
}

/** The commands whose input names nothing that only certain members may use. */
const UNRESTRICTED_COMMANDS = [
  ...["ping", "locateAddress", "createProfile", "updateDisplayName", "updateHome", "deleteAccount"],
  ...["requestLoan", "openDirectThread", "sendSos", "registerPushToken", "unregisterPushToken"],
  ...["blockMember", "unblockMember", "addSavedTool", "addSavedSearch"],
];

/** Lives outside the radius of the parties' SOS requests. */
const seedOutsider = createSeeder((server) => createBorrower(server, { homeAddress: "78704" }));

describe.each(COMMAND_NAMES)("%s", (command) => {
  let server, outsider, loan, caller, validInput;

  beforeAll(async () => {
    server = createTestServer();
    outsider = await seedOutsider(server);
    loan = await seedLoan(server, { state: LOAN_STATES[command] ?? "approved" });
    [caller, validInput] = await describeValidCalls(server, loan)[command]();
  });
  afterAll(() => server.close());

  /** Resolves to whether the command committed. */
  async function sendInput({ uid, email }, input) {
    const request = { command, id: randomUUID(), input };
    try {
      await runCommand(server, { uid, email, signedInAt: server.getNow() }, request);
      return true;
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw new Error(`${JSON.stringify(input).slice(0, 500)} threw ${error.stack}`);
      }
      expectReadableMessage(error.message);
      return false;
    }
  }

  if (!UNRESTRICTED_COMMANDS.includes(command)) {
    it("refuses another member's ids and writes nothing", async () => {
      const versions = await readDocumentVersions(server);

      expect(await sendInput(outsider, validInput)).toBe(false);
      expect(await readDocumentVersions(server)).toEqual(versions);
    });
  }

  it("commits generated input, or refuses it in plain words and writes nothing", async () => {
    const { id, tool, lender, borrower } = loan;
    const badValues = createBadValueArbitrary([
      id,
      tool.id,
      tool.photoUrls[0],
      lender.uid,
      borrower.uid,
    ]);
    const validData = { input: validInput };
    const mutationCount = MUTATIONS_PER_FIELD * listFieldPaths(validData).length;
    const mutations = fc.sample(createMutationArbitrary(validData, badValues), mutationCount);
    const transactionSpy = jest.spyOn(server.db, "runTransaction");
    let versions = await readDocumentVersions(server);
    let commitCount = 0;

    for (const { input } of [...mutations, validData]) {
      transactionSpy.mockClear();
      if (await sendInput(caller, input)) {
        commitCount += 1;
        versions = await readDocumentVersions(server);
      } else if (transactionSpy.mock.calls.length > 0) {
        expect(await readDocumentVersions(server)).toEqual(versions);
      }
    }

    expect(await readDocumentVersions(server)).toEqual(versions);
    expect(commitCount).toBeGreaterThan(0);
  });
});
