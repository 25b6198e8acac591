import { LIMITS } from "@domain/limits";

import { createBorrower, createLoan, readLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createSeeder, seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";
import { getPortlandTime, readLoanNotices } from "./helpers";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

describe("requestLoan", () => {
  const seedParties = createSeeder(async (server) => {
    const [lender, borrower] = await Promise.all([createMember(server), createBorrower(server)]);
    return { lender, borrower, tool: await createTool(server, lender) };
  });

  let lender, borrower, tool;
  beforeEach(async () => {
    ({ lender, borrower, tool } = await seedParties(server));
  });

  function requestDates(startDate, endDate, member = borrower) {
    return server.runCommand(member, "requestLoan", { toolId: tool.id, startDate, endDate });
  }

  test("stores the request with copies of the tool and both names", async () => {
    const { loanId } = await requestDates("2030-06-03", "2030-06-05");

    expect(await readLoan(server, loanId)).toMatchObject({
      state: "requested",
      toolName: tool.name,
      toolPhotoUrl: tool.photoUrls[0],
      timeZone: "America/Los_Angeles",
      lenderName: lender.displayName,
      borrowerName: borrower.displayName,
      awaitedIds: [lender.uid],
    });
  });

  test("notifies the lender with the requested calendar dates", async () => {
    const { loanId } = await requestDates("2030-08-30", "2030-08-31");

    expect(await readLoanNotices(server, lender, { id: loanId })).toMatchObject([
      { title: `${borrower.displayName} asked to borrow`, body: "Cordless Drill, August 30–31" },
    ]);
  });

  test("accepts 14 days", async () => {
    await expect(requestDates("2030-06-01", "2030-06-15")).resolves.toHaveProperty("loanId");
  });

  test.each([
    ["15 days", "2030-06-01", "2030-06-16", "at most 14 days"],
    ["an end before the start", "2030-06-05", "2030-06-04", "can't be before the start"],
    ["a start more than a year ahead", "2031-06-02", "2031-06-03", "within a year"],
    ["a date that does not exist", "2030-06-31", "2030-07-01", "Choose a date"],
  ])("rejects %s", async (_name, startDate, endDate, message) => {
    await expect(requestDates(startDate, endDate)).rejects.toThrow(message);
  });

  test("takes today from the tool's time zone", async () => {
    server.setNow(getPortlandTime("2030-06-04", 18, 30));

    await expect(requestDates("2030-06-03", "2030-06-05")).rejects.toThrow("has passed");
    await expect(requestDates("2030-06-04", "2030-06-05")).resolves.toHaveProperty("loanId");
  });

  test("rejects the tool's owner", async () => {
    await expect(requestDates("2030-06-03", "2030-06-05", lender)).rejects.toThrow("your own tool");
  });

  test("rejects a member without a listed tool", async () => {
    const member = await createMember(server);

    await expect(requestDates("2030-06-03", "2030-06-05", member)).rejects.toThrow("to unlock");
  });

  test("rejects a paused tool", async () => {
    await server.runCommand(lender, "setToolPaused", { toolId: tool.id, paused: true });

    await expect(requestDates("2030-06-03", "2030-06-05")).rejects.toThrow("no longer available");
  });

  test("rejects dates that share only an end day with an approved loan", async () => {
    await createLoan(server, { state: "approved", lender, tool, endDate: "2030-06-03" });

    await expect(requestDates("2030-06-03", "2030-06-05")).rejects.toThrow(
      "Not available for these dates",
    );
  });

  test("rejects dates that the owner blocked", async () => {
    const dates = { startDate: "2030-06-04", endDate: "2030-06-04" };
    await server.runCommand(lender, "blockToolDates", { toolId: tool.id, ...dates });

    await expect(requestDates("2030-06-03", "2030-06-05")).rejects.toThrow("Not available");
  });

  test("accepts later dates while the tool is on loan", async () => {
    await createLoan(server, { state: "active", lender, tool, endDate: "2030-06-03" });

    await expect(requestDates("2030-06-10", "2030-06-11")).resolves.toHaveProperty("loanId");
  });

  test("lets a member borrow while their only tool is on loan", async () => {
    await createLoan(server, { state: "active", lender, tool });
    const ladder = await createTool(server, borrower, { name: "Ladder" });
    const input = { toolId: ladder.id, startDate: "2030-06-02", endDate: "2030-06-02" };

    await expect(server.runCommand(lender, "requestLoan", input)).resolves.toHaveProperty("loanId");
  });

  test("returns the existing loan for the same tool and dates", async () => {
    const first = await requestDates("2030-06-03", "2030-06-05");

    expect(await requestDates("2030-06-03", "2030-06-05")).toEqual(first);
    expect(await server.readCollection("loans")).toHaveLength(1);
  });

  test("rejects dates that overlap the member's own open request", async () => {
    await requestDates("2030-06-03", "2030-06-05");

    await expect(requestDates("2030-06-04", "2030-06-06")).rejects.toThrow("for June 3–5");
  });

  test("rejects a tool whose waiting requests are at the limit", async () => {
    const batch = server.db.batch();
    for (let index = 0; index < LIMITS.openRequestsPerToolMaxCount; index += 1) {
      batch.create(server.db.doc(`loans/waiting${index}`), { toolId: tool.id, state: "requested" });
    }
    await batch.commit();

    await expect(requestDates("2030-06-03", "2030-06-05")).rejects.toThrow("too many requests");
  });
});

describe("approveLoan", () => {
  test("books the dates on the tool without naming the borrower", async () => {
    const loan = await seedLoan(server, { state: "approved" });

    const { bookings } = await server.readDocument(`tools/${loan.tool.id}`);
    expect(bookings).toMatchObject([{ startDate: "2030-06-01", endDate: "2030-06-03" }]);
    expect(JSON.stringify(bookings)).not.toContain(loan.borrower.uid);
  });

  test("notifies the borrower", async () => {
    const loan = await seedLoan(server, { state: "approved" });

    expect(await readLoanNotices(server, loan.borrower, loan)).toMatchObject([
      { category: "loans", title: `${loan.lender.displayName} approved the request` },
    ]);
  });

  test("declines only the requests that it overlaps", async () => {
    const { id, lender, tool } = await seedLoan(server);
    const overlapping = await createLoan(server, { lender, tool, startDate: "2030-06-03" });
    const later = await createLoan(server, { lender, tool, startDate: "2030-06-04" });

    await server.runCommand(lender, "approveLoan", { loanId: id });

    expect((await readLoan(server, overlapping.id)).state).toBe("declined");
    expect((await readLoan(server, later.id)).state).toBe("requested");
  });

  test("rejects the borrower", async () => {
    const { id, borrower } = await seedLoan(server);

    await expect(server.runCommand(borrower, "approveLoan", { loanId: id })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("reports the loan as missing to a stranger", async () => {
    const [{ id }, stranger] = await Promise.all([seedLoan(server), createMember(server)]);

    await expect(server.runCommand(stranger, "approveLoan", { loanId: id })).rejects.toMatchObject({
      code: "not-found",
    });
  });
});

// It has a server of its own, so that the other tests run while it waits for locks.
test.concurrent(
  "one of twenty overlapping requests that are approved at once is approved",
  async () => {
    const server = createTestServer();
    const { id, lender, tool } = await seedLoan(server);
    const loanIds = [id];
    while (loanIds.length < 20) {
      const borrower = await createMember(server);
      await server.db.doc(`users/${borrower.uid}`).update({ toolCount: 1 });
      loanIds.push((await createLoan(server, { lender, tool, borrower })).id);
    }

    const results = await Promise.allSettled(
      loanIds.map((loanId) => server.runCommand(lender, "approveLoan", { loanId })),
    );
    const loans = await server.readCollection("loans");
    await server.close();

    const messages = results.flatMap(({ reason }) => reason?.message ?? []);
    expect(messages).toEqual(
      Array(19).fill(expect.stringMatching("Not available for these dates")),
    );
    expect(loans.filter(({ state }) => state === "approved")).toHaveLength(1);
    expect(loans.filter(({ state }) => state === "declined")).toHaveLength(19);
  },
  180_000,
);

describe("declineLoan", () => {
  test("passes the reason on to the borrower", async () => {
    const loan = await seedLoan(server);

    await server.runCommand(loan.lender, "declineLoan", { loanId: loan.id, reason: "I need it." });

    const [notice] = await readLoanNotices(server, loan.borrower, loan);
    expect(notice.body).toContain("I need it.");
  });
});

describe("cancelLoan", () => {
  test("frees the dates of an approved loan", async () => {
    const loan = await seedLoan(server, { state: "approved" });

    await server.runCommand(loan.borrower, "cancelLoan", { loanId: loan.id });

    expect((await server.readDocument(`tools/${loan.tool.id}`)).bookings).toEqual([]);
  });
});
