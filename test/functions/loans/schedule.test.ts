import { addHours } from "date-fns/addHours";

import { completeHandoff, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createSeeder, seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { countNotices, getPortlandTime, runScheduleAt } from "./helpers";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

/** The number of notices titled `title` that the lender and the borrower have. */
function countPartyNotices(loan, title) {
  return Promise.all(
    [loan.lender, loan.borrower].map((party) => countNotices(server, party, loan, title)),
  );
}

describe("the pickup deadline", () => {
  const startTime = getPortlandTime("2030-06-01", 0);

  test("allows a pickup at 47 hours", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    server.setNow(addHours(startTime, 47));

    await completeHandoff(server, loan, "pickup");

    expect((await readLoan(server, loan.id)).state).toBe("active");
  });

  test("rejects a pickup at 49 hours although the schedule never ran", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    server.setNow(addHours(startTime, 49));

    await expect(completeHandoff(server, loan, "pickup")).rejects.toThrow(
      "wasn't picked up in time",
    );
  });

  test("frees the dates although the schedule never ran", async () => {
    const { lender, tool } = await seedLoan(server, { state: "approved" });
    server.setNow(addHours(startTime, 49));

    const nextLoan = await createLoan(server, { state: "approved", lender, tool });

    expect((await readLoan(server, nextLoan.id)).state).toBe("approved");
  });

  test("cancels an approved loan once, however often the schedule runs", async () => {
    const loan = await seedLoan(server, { state: "approved" });

    await runScheduleAt(server, addHours(startTime, 48));
    await server.runScheduledTasks();

    expect((await readLoan(server, loan.id)).state).toBe("cancelled");
    expect((await server.readDocument(`tools/${loan.tool.id}`)).bookings).toEqual([]);
    const title = "Cancelled: the tool wasn't picked up in time";
    expect(await countPartyNotices(loan, title)).toEqual([1, 1]);
  });

  test("cancels an unanswered request", async () => {
    const loan = await seedLoan(server);

    await runScheduleAt(server, addHours(startTime, 48));

    expect((await readLoan(server, loan.id)).state).toBe("cancelled");
  });

  test("is suspended by pickup photos", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    await recordHandoff(server, loan, loan.lender, "pickup");

    await runScheduleAt(server, addHours(startTime, 100));

    expect((await readLoan(server, loan.id)).state).toBe("approved");
  });

  test("is applied to other loans when one loan fails", async () => {
    const loan = await seedLoan(server);
    await server.db.doc("loans/damaged").set({ nextCheckAt: new Date(0) });

    await expect(runScheduleAt(server, addHours(startTime, 48))).rejects.toThrow("loans/damaged");

    expect((await readLoan(server, loan.id)).state).toBe("cancelled");
  });
});

describe("a returned loan", () => {
  test.each([
    [14 * 24 - 1, "returned"],
    [14 * 24, "closed"],
  ])("after %i hours is %s", async (hourCount, expectedState) => {
    const loan = await seedLoan(server, { state: "returned" });

    await runScheduleAt(server, addHours(server.getNow(), hourCount));

    expect((await readLoan(server, loan.id)).state).toBe(expectedState);
  });

  test("leaves the schedule once closed", async () => {
    const loan = await seedLoan(server, { state: "closed" });

    expect((await server.readDocument(`loans/${loan.id}`)).nextCheckAt).toBeNull();
  });
});

describe("overdue reminders", () => {
  let loan;
  beforeEach(async () => {
    loan = await seedLoan(server, { state: "active", endDate: "2030-06-03" });
  });

  test("wait for the local morning", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-05", 7, 45));

    expect(await countPartyNotices(loan, "A loan is overdue")).toEqual([0, 0]);
  });

  test("reach each party once a day", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-04", 8));
    await runScheduleAt(server, getPortlandTime("2030-06-04", 23));
    await runScheduleAt(server, getPortlandTime("2030-06-05", 8));

    expect(await countPartyNotices(loan, "A loan is overdue")).toEqual([2, 2]);
  });

  test("are sent once by two concurrent runs", async () => {
    server.setNow(getPortlandTime("2030-06-04", 8));

    await Promise.all([server.runScheduledTasks(), server.runScheduledTasks()]);

    expect(await countPartyNotices(loan, "A loan is overdue")).toEqual([1, 1]);
  });

  test("stop after the return", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-04", 8));
    await completeHandoff(server, loan, "return");

    await runScheduleAt(server, getPortlandTime("2030-06-05", 8));

    expect(await countPartyNotices(loan, "A loan is overdue")).toEqual([1, 1]);
  });
});

describe("both parties are reminded", () => {
  test("on the morning of the start date", async () => {
    const loan = await seedLoan(server, { state: "approved", startDate: "2030-06-05" });

    await runScheduleAt(server, getPortlandTime("2030-06-05", 8));

    expect(await countPartyNotices(loan, "Pickup is today")).toEqual([1, 1]);
  });

  test("an hour before an agreed pickup time", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    const input = { loanId: loan.id, stage: "pickup", date: "2030-06-01", time: "17:00" };
    await server.runCommand(loan.borrower, "proposeHandoffTime", input);
    await server.runCommand(loan.lender, "acceptHandoffTime", input);

    await runScheduleAt(server, getPortlandTime("2030-06-01", 16));

    expect(await countPartyNotices(loan, "Pickup is coming up")).toEqual([1, 1]);
  });

  test("on the day before the end date", async () => {
    const loan = await seedLoan(server, { state: "active", endDate: "2030-06-03" });

    await runScheduleAt(server, getPortlandTime("2030-06-02", 8));

    expect(await countPartyNotices(loan, "Due back tomorrow")).toEqual([1, 1]);
  });
});

test("a missing confirmation is asked for after 24 and 48 hours only", async () => {
  const loan = await seedLoan(server, { state: "approved" });
  await recordHandoff(server, loan, loan.lender, "pickup");
  const recordedAt = server.getNow();

  const counts = [];
  for (const hourCount of [23, 24, 47, 48, 96]) {
    await runScheduleAt(server, addHours(recordedAt, hourCount));
    counts.push(await countNotices(server, loan.borrower, loan, "Please confirm the pickup"));
  }

  expect(counts).toEqual([0, 1, 1, 2, 2]);
});

describe("the next borrower of a late tool", () => {
  const WARNING_TITLE = "The tool is not back from an earlier loan";
  const seedLoans = createSeeder(async (server) => {
    const loan = await seedLoan(server, { state: "active", endDate: "2030-06-03" });
    const { lender, tool } = loan;
    const startDate = "2030-06-05";
    return [loan, await createLoan(server, { state: "approved", lender, tool, startDate })];
  });

  let loan, nextLoan;
  beforeEach(async () => {
    [loan, nextLoan] = await seedLoans(server);
  });

  test("is warned as soon as it is late, and once", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-04", 0));
    expect(await countNotices(server, nextLoan.borrower, nextLoan, WARNING_TITLE)).toBe(1);

    await runScheduleAt(server, getPortlandTime("2030-06-05", 8));
    expect(await countNotices(server, nextLoan.borrower, nextLoan, WARNING_TITLE)).toBe(1);
  });

  test("gets no reminder to pick it up", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-04", 0));
    await runScheduleAt(server, getPortlandTime("2030-06-05", 8));

    expect(await countPartyNotices(nextLoan, "Pickup is today")).toEqual([0, 0]);
  });

  test("cannot pick it up", async () => {
    server.setNow(getPortlandTime("2030-06-05"));

    await expect(completeHandoff(server, nextLoan, "pickup")).rejects.toThrow("not back");
  });

  test("hears when it is back", async () => {
    await runScheduleAt(server, getPortlandTime("2030-06-04"));

    await completeHandoff(server, loan, "return");

    expect((await readLoan(server, nextLoan.id)).isToolDelayed).toBe(false);
    const title = "The tool is no longer late";
    expect(await countNotices(server, nextLoan.borrower, nextLoan, title)).toBe(1);
  });
});
