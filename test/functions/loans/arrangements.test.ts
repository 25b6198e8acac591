import { completeHandoff, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";
import { getPortlandTime, runScheduleAt } from "./helpers";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

describe("a handoff time", () => {
  let loan, input;
  beforeEach(async () => {
    loan = await seedLoan(server, { state: "approved" });
    input = { loanId: loan.id, stage: "pickup", date: "2030-06-01", time: "17:30" };
    await server.runCommand(loan.borrower, "proposeHandoffTime", input);
  });

  test("is agreed on the tool's clock when the other party accepts", async () => {
    await server.runCommand(loan.lender, "acceptHandoffTime", input);

    expect((await readLoan(server, loan.id)).meeting).toMatchObject({
      startsAt: new Date("2030-06-02T00:30:00Z"),
      isAccepted: true,
    });
  });

  test("cannot be accepted by the party who suggested it", async () => {
    await expect(server.runCommand(loan.borrower, "acceptHandoffTime", input)).rejects.toThrow(
      "no suggested time",
    );
  });

  test("cannot be accepted after it was replaced", async () => {
    await server.runCommand(loan.borrower, "proposeHandoffTime", { ...input, time: "19:00" });

    await expect(server.runCommand(loan.lender, "acceptHandoffTime", input)).rejects.toThrow(
      "has changed",
    );
  });

  test.each([
    ["in the past", { time: "09:00" }, "has passed"],
    ["after the pickup deadline", { date: "2030-06-03" }, "doesn't fit"],
  ])("cannot be %s", async (_name, overrides, message) => {
    await expect(
      server.runCommand(loan.lender, "proposeHandoffTime", { ...input, ...overrides }),
    ).rejects.toThrow(message);
  });

  test("awaits no answer once it has passed", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-01", 18));

    expect((await readLoan(server, loan.id)).awaitedIds).toEqual([]);
  });

  test("does not carry over to the return", async () => {
    await completeHandoff(server, loan, "pickup");

    expect((await readLoan(server, loan.id)).meeting).toBeNull();
  });
});

describe("pickup directions", () => {
  test.each([
    ["requested", ""],
    ["declined", ""],
    ["approved", "Side gate"],
    ["active", "Side gate"],
    ["returned", ""],
  ])("on a loan that is %s read %p", async (state, expected) => {
    const lender = await createMember(server);
    const tool = await createTool(server, lender, { pickupDirections: "Side gate" });

    const loan = await createLoan(server, { state, lender, tool });

    expect((await readLoan(server, loan.id)).pickupDirections).toBe(expected);
  });
});

describe("an edit of the tool's parts", () => {
  async function saveParts({ id: loanId, lender, tool }, parts) {
    await server.runCommand(lender, "saveTool", { ...tool, toolId: tool.id, parts });
    return readLoan(server, loanId);
  }

  test.each(["requested", "approved"])("reaches a loan that is %s", async (state) => {
    const loan = await seedLoan(server, { state });

    expect((await saveParts(loan, ["Battery"])).toolParts).toEqual(["Battery"]);
  });

  test("does not reach a loan whose pickup is recorded", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    await recordHandoff(server, loan, loan.lender, "pickup");

    expect((await saveParts(loan, ["Battery"])).toolParts).toEqual([]);
  });
});

describe("an extension", () => {
  let loan;
  beforeEach(async () => {
    loan = await seedLoan(server, { state: "active", endDate: "2030-06-03" });
  });

  function requestExtension(endDate) {
    return server.runCommand(loan.borrower, "requestExtension", { loanId: loan.id, endDate });
  }

  function answerExtension(command, endDate) {
    return server.runCommand(loan.lender, command, { loanId: loan.id, endDate });
  }

  function createNextLoan(state) {
    const { lender, tool } = loan;
    return createLoan(server, { state, lender, tool, startDate: "2030-06-06" });
  }

  test("cannot be requested once the return is recorded", async () => {
    await recordHandoff(server, loan, loan.lender, "return");

    await expect(requestExtension("2030-06-06")).rejects.toThrow("already been recorded");
  });

  test("is withdrawn when the return is recorded", async () => {
    await requestExtension("2030-06-06");

    await recordHandoff(server, loan, loan.lender, "return");

    expect((await readLoan(server, loan.id)).requestedEndDate).toBeNull();
  });

  test("moves the end date and the booking once approved", async () => {
    await requestExtension("2030-06-06");

    await answerExtension("approveExtension", "2030-06-06");

    expect((await readLoan(server, loan.id)).endDate).toBe("2030-06-06");
    const { bookings } = await server.readDocument(`tools/${loan.tool.id}`);
    expect(bookings).toMatchObject([{ endDate: "2030-06-06" }]);
  });

  test("clears the return time once approved", async () => {
    const input = { loanId: loan.id, stage: "return", date: "2030-06-03", time: "17:30" };
    await server.runCommand(loan.borrower, "proposeHandoffTime", input);
    await server.runCommand(loan.lender, "acceptHandoffTime", input);
    await requestExtension("2030-06-06");

    await answerExtension("approveExtension", "2030-06-06");

    expect((await readLoan(server, loan.id)).meeting).toBeNull();
  });

  test("keeps the end date when declined", async () => {
    await requestExtension("2030-06-06");

    await answerExtension("declineExtension", "2030-06-06");

    expect(await readLoan(server, loan.id)).toMatchObject({
      endDate: "2030-06-03",
      requestedEndDate: null,
    });
  });

  test.each([
    ["2030-06-16", "at most 14 days"],
    ["2030-06-03", "later end date"],
  ])("to %s is rejected", async (endDate, message) => {
    await expect(requestExtension(endDate)).rejects.toThrow(message);
  });

  test("is checked for overlap when requested", async () => {
    await createNextLoan("approved");

    await expect(requestExtension("2030-06-06")).rejects.toThrow("Not available for these dates");
  });

  test("is checked for overlap again when approved", async () => {
    await requestExtension("2030-06-06");
    await createNextLoan("approved");

    await expect(answerExtension("approveExtension", "2030-06-06")).rejects.toThrow(
      "Not available",
    );
  });

  test("declines the requests for the added days", async () => {
    const request = await createNextLoan("requested");
    await requestExtension("2030-06-06");

    await answerExtension("approveExtension", "2030-06-06");

    expect((await readLoan(server, request.id)).state).toBe("declined");
  });

  test("cannot be approved after the borrower changed its date", async () => {
    await requestExtension("2030-06-04");
    await requestExtension("2030-06-10");

    await expect(answerExtension("approveExtension", "2030-06-04")).rejects.toThrow("has changed");
  });
});
