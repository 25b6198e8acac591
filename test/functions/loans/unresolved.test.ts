import { runTransaction } from "@functions/core/transaction";
import { findDeletionHold } from "@functions/loans/memberLifecycle";

import { completeHandoff, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createSeeder } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { countNotices, getPortlandTime, readLoanNotices, runScheduleAt } from "./helpers";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

function closeUnresolved(loan, member) {
  return server.runCommand(member, "closeLoanUnresolved", { loanId: loan.id, reason: "No reply." });
}

test.each([
  ["approved", "pickup"],
  ["active", "return"],
])("a borrower ends an %s loan 14 days after recording its %s", async (state, stage) => {
  const loan = await createLoan(server, { state });
  await recordHandoff(server, loan, loan.borrower, stage);

  server.advanceTime({ days: 13 });
  await expect(closeUnresolved(loan, loan.borrower)).rejects.toThrow("after waiting 14 days");
  server.advanceTime({ days: 1 });
  await closeUnresolved(loan, loan.borrower);

  expect(await readLoan(server, loan.id)).toMatchObject({ state: "closed", outcome: "unresolved" });
});

describe("when a lender ends a loan that is 14 days overdue", () => {
  const seedLoans = createSeeder(async (server) => {
    const loan = await createLoan(server, { state: "active", endDate: "2030-06-03" });
    const { lender, tool } = loan;
    return [loan, await createLoan(server, { lender, tool, startDate: "2030-07-01" })];
  });

  let loan, laterLoan;
  beforeEach(async () => {
    [loan, laterLoan] = await seedLoans(server);
    server.setNow(getPortlandTime("2030-06-17"));
    await closeUnresolved(loan, loan.lender);
  });

  test("the tool is paused and its dates are free", async () => {
    expect(await server.readDocument(`tools/${loan.tool.id}`)).toMatchObject({
      status: "paused",
      isListed: false,
      bookings: [],
    });
  });

  test("a report is stored", async () => {
    expect(await server.readCollection("reports")).toMatchObject([
      {
        reporterId: loan.lender.uid,
        targetId: loan.borrower.uid,
        reason: expect.stringContaining("No reply."),
      },
    ]);
  });

  test("later borrowers are told", async () => {
    expect(await readLoanNotices(server, laterLoan.borrower, laterLoan)).toMatchObject([
      { body: expect.stringContaining("ended unresolved") },
    ]);
  });

  test("resuming the tool clears the later borrowers' warning", async () => {
    await server.runCommand(loan.lender, "setToolPaused", { toolId: loan.tool.id, paused: false });

    expect((await readLoan(server, laterLoan.id)).isToolDelayed).toBe(false);
  });

  test("reminders stop", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-18"));

    expect(await countNotices(server, loan.borrower, loan, "A loan is overdue")).toBe(0);
  });

  test("it does not count as returned on time", async () => {
    expect(await server.readDocument(`users/${loan.borrower.uid}`)).toMatchObject({
      borrowedCount: 1,
      onTimeReturnCount: 0,
    });
  });

  test("a party can rate for 14 days", async () => {
    const input = { loanId: loan.id, stars: 1 };
    server.advanceTime({ days: 13 });
    await expect(server.runCommand(loan.lender, "rateLoan", input)).resolves.toEqual({});

    server.advanceTime({ days: 1 });
    await expect(server.runCommand(loan.borrower, "rateLoan", input)).rejects.toThrow("has passed");
  });

  test("it no longer holds account deletion", async () => {
    const hold = await runTransaction(server, (context) =>
      findDeletionHold(context, loan.lender.uid),
    );

    expect(hold).toBeNull();
  });
});

test("a warned request stays declined when a late loan's extension takes its dates", async () => {
  const loan = await createLoan(server, { state: "active" });
  const { lender, tool } = loan;
  const lateLoan = await createLoan(server, {
    state: "approved",
    lender,
    tool,
    startDate: "2030-06-17",
  });
  const request = await createLoan(server, { lender, tool, startDate: "2030-06-22" });
  server.setNow(getPortlandTime("2030-06-17"));
  await closeUnresolved(loan, lender);
  await completeHandoff(server, lateLoan, "pickup");
  server.setNow(getPortlandTime("2030-06-20"));
  const input = { loanId: lateLoan.id, endDate: "2030-06-22" };
  await server.runCommand(lateLoan.borrower, "requestExtension", input);

  await server.runCommand(lender, "approveExtension", input);

  expect((await readLoan(server, request.id)).state).toBe("declined");
});
