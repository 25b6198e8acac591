import { isLoanOverdue } from "@domain/loans/deadlines";

import { completeHandoff, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { uploadPhoto } from "../../support/photos";
import { createSeeder, seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";
import { getPortlandTime } from "./helpers";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

function confirmPickup(loan, member, photoUrls, overrides = {}) {
  const input = { loanId: loan.id, stage: "pickup", photoUrls, ...overrides };
  return server.runCommand(member, "confirmHandoff", input);
}

function readTool(loan) {
  return server.readDocument(`tools/${loan.tool.id}`);
}

describe("a pickup", () => {
  const seedLoanWithParts = createSeeder(async (server) => {
    const lender = await createMember(server);
    const tool = await createTool(server, lender, { parts: ["Battery", "Charger"] });
    return createLoan(server, { state: "approved", lender, tool });
  });

  let loan;
  beforeEach(async () => {
    loan = await seedLoanWithParts(server);
  });

  test("waits for the other party after one party records it", async () => {
    await recordHandoff(server, loan, loan.lender, "pickup");

    expect(await readLoan(server, loan.id)).toMatchObject({
      state: "approved",
      pickupConfirmedBy: [loan.lender.uid],
      awaitedIds: [loan.borrower.uid],
    });
  });

  test("is not completed by a second confirmation of the recorder", async () => {
    const photoUrls = await recordHandoff(server, loan, loan.lender, "pickup");

    await confirmPickup(loan, loan.lender, photoUrls);

    expect((await readLoan(server, loan.id)).state).toBe("approved");
  });

  test("puts the tool on loan once both have confirmed", async () => {
    await completeHandoff(server, loan, "pickup");

    expect((await readLoan(server, loan.id)).state).toBe("active");
    expect((await readTool(loan)).status).toBe("onLoan");
  });

  test("makes the parties each other's neighbors", async () => {
    await completeHandoff(server, loan, "pickup");

    expect(await server.readCollection(`users/${loan.lender.uid}/neighbors`)).toMatchObject([
      { id: loan.borrower.uid, displayName: loan.borrower.displayName, loanCount: 1 },
    ]);
    expect(await server.readCollection(`users/${loan.borrower.uid}/neighbors`)).toMatchObject([
      { id: loan.lender.uid },
    ]);
  });

  test("needs a photo", async () => {
    await expect(
      recordHandoff(server, loan, loan.lender, "pickup", { photoUrls: [] }),
    ).rejects.toThrow("at least 1 photo");
  });

  test("rejects a photo that was not taken for the loan", async () => {
    await expect(
      recordHandoff(server, loan, loan.lender, "pickup", { photoUrls: loan.tool.photoUrls }),
    ).rejects.toMatchObject({ field: "photoUrls" });
  });

  test("loses its confirmation when the other party takes new photos", async () => {
    await recordHandoff(server, loan, loan.lender, "pickup");

    await recordHandoff(server, loan, loan.borrower, "pickup");

    expect((await readLoan(server, loan.id)).pickupConfirmedBy).toEqual([loan.borrower.uid]);
  });

  test("rejects a confirmation of photos that were replaced", async () => {
    const stalePhotoUrls = await recordHandoff(server, loan, loan.lender, "pickup");
    await recordHandoff(server, loan, loan.lender, "pickup");

    await expect(confirmPickup(loan, loan.borrower, stalePhotoUrls)).rejects.toThrow(
      "have changed",
    );
  });

  test("cannot be recorded again once complete", async () => {
    await completeHandoff(server, loan, "pickup");

    await expect(recordHandoff(server, loan, loan.lender, "pickup")).rejects.toThrow("picked up");
  });

  test("stores only missing parts that the tool lists", async () => {
    await recordHandoff(server, loan, loan.lender, "pickup", { missingParts: ["Charger", "Gold"] });

    expect((await readLoan(server, loan.id)).pickupRecord.missingParts).toEqual(["Charger"]);
  });

  test("completes when confirmed with a problem, and keeps both parties' photos", async () => {
    const photoUrls = await recordHandoff(server, loan, loan.lender, "pickup");
    const problem = {
      note: "The case is cracked.",
      photoUrls: [await uploadPhoto(server, loan.borrower, { loanId: loan.id })],
      missingParts: ["Battery"],
    };

    await confirmPickup(loan, loan.borrower, photoUrls, { problem });

    expect(await readLoan(server, loan.id)).toMatchObject({
      state: "active",
      pickupPhotos: photoUrls,
      pickupRecord: { objection: { ...problem, authorId: loan.borrower.uid } },
    });
  });

  test("can be cancelled only by stating that the tool did not change hands", async () => {
    const photoUrls = await recordHandoff(server, loan, loan.lender, "pickup");
    const input = { loanId: loan.id };

    await expect(server.runCommand(loan.borrower, "cancelLoan", input)).rejects.toThrow(
      "didn't change hands",
    );
    await server.runCommand(loan.borrower, "cancelLoan", { ...input, isToolWithLender: true });

    expect(await readLoan(server, loan.id)).toMatchObject({
      state: "cancelled",
      pickupPhotos: photoUrls,
    });
  });

  test("followed by a return leaves a paused tool paused", async () => {
    await server.runCommand(loan.lender, "setToolPaused", { toolId: loan.tool.id, paused: true });

    await completeHandoff(server, loan, "pickup");
    await completeHandoff(server, loan, "return");

    expect((await readTool(loan)).status).toBe("paused");
  });

  test("followed by a return works after the tool is deleted", async () => {
    await server.runCommand(loan.lender, "deleteTool", { toolId: loan.tool.id });

    await completeHandoff(server, loan, "pickup");
    await completeHandoff(server, loan, "return");

    expect((await readLoan(server, loan.id)).state).toBe("returned");
    expect(await readTool(loan)).toBeNull();
  });

  test("is rejected while a deleted tool is out on another loan", async () => {
    const { lender, tool } = loan;
    const startDate = "2030-06-04";
    const nextLoan = await createLoan(server, { state: "approved", lender, tool, startDate });
    await server.runCommand(lender, "deleteTool", { toolId: tool.id });
    await completeHandoff(server, loan, "pickup");
    server.setNow(getPortlandTime(startDate));

    await expect(completeHandoff(server, nextLoan, "pickup")).rejects.toThrow("not back");
  });
});

describe("an early pickup", () => {
  test("moves the start date", async () => {
    const loan = await seedLoan(server, { state: "approved", startDate: "2030-06-05" });

    await completeHandoff(server, loan, "pickup");

    const dates = { startDate: "2030-06-01", endDate: "2030-06-07" };
    expect(await readLoan(server, loan.id)).toMatchObject(dates);
    expect((await readTool(loan)).bookings).toMatchObject([dates]);
  });

  test("declines the requests for the added days", async () => {
    const loan = await seedLoan(server, { state: "approved", startDate: "2030-06-05" });
    const request = await createLoan(server, { lender: loan.lender, tool: loan.tool });

    await completeHandoff(server, loan, "pickup");

    expect((await readLoan(server, request.id)).state).toBe("declined");
  });

  test("is rejected when the added days are booked", async () => {
    const loan = await seedLoan(server, { state: "approved", startDate: "2030-06-05" });
    await createLoan(server, { state: "approved", lender: loan.lender, tool: loan.tool });

    await expect(completeHandoff(server, loan, "pickup")).rejects.toThrow("Not available");
  });

  test("is rejected when the loan would exceed 14 days", async () => {
    const dates = { startDate: "2030-06-02", endDate: "2030-06-16" };
    const loan = await createLoan(server, { state: "approved", ...dates });

    await expect(completeHandoff(server, loan, "pickup")).rejects.toThrow("at most 14 days");
  });
});

test("a one-day loan picked up the next day is active and overdue at once", async () => {
  const dates = { startDate: "2030-06-05", endDate: "2030-06-05" };
  const loan = await createLoan(server, { state: "approved", ...dates });
  server.setNow(getPortlandTime("2030-06-06"));

  await completeHandoff(server, loan, "pickup");

  expect(isLoanOverdue(await readLoan(server, loan.id), server.getNow())).toBe(true);
});

describe("a return", () => {
  let loan;
  beforeEach(async () => {
    loan = await seedLoan(server, { state: "active" });
  });

  function readBorrower() {
    return server.readDocument(`users/${loan.borrower.uid}`);
  }

  test("makes the tool available and frees the remaining dates", async () => {
    await completeHandoff(server, loan, "return");

    expect(await readTool(loan)).toMatchObject({ status: "available", bookings: [] });
  });

  test("alerts a member who saved the tool", async () => {
    const member = await createMember(server);
    await server.runCommand(member, "addSavedTool", { toolId: loan.tool.id });

    await completeHandoff(server, loan, "return");
    await server.runJobs();

    expect(await server.readCollection(`users/${member.uid}/notices`)).toMatchObject([
      { link: `/tools/${loan.tool.id}` },
    ]);
  });

  test("counts the loan for both parties", async () => {
    await completeHandoff(server, loan, "return");

    expect(await server.readDocument(`users/${loan.lender.uid}`)).toMatchObject({ lentCount: 1 });
    expect(await readBorrower()).toMatchObject({ borrowedCount: 1, onTimeReturnCount: 1 });
  });

  test("is late after the end date", async () => {
    server.setNow(getPortlandTime("2030-06-04", 0));

    await completeHandoff(server, loan, "return");

    expect(await readBorrower()).toMatchObject({ borrowedCount: 1, onTimeReturnCount: 0 });
  });

  test("is on time when only the lender's confirmation is late", async () => {
    const photoUrls = await recordHandoff(server, loan, loan.borrower, "return");
    server.setNow(getPortlandTime("2030-06-06"));

    const input = { loanId: loan.id, stage: "return", photoUrls };
    await server.runCommand(loan.lender, "confirmHandoff", input);

    expect((await readBorrower()).onTimeReturnCount).toBe(1);
  });
});
