import { range } from "es-toolkit";

import { getAccountPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";

import { createDirectThread } from "../../support/chat";
import { completeHandoff, createLoan, readLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { sendSos } from "../../support/sos";

const UNAVAILABLE_MESSAGE = "This neighbor isn't available.";

const server = createTestServer();
let ana, ben;

beforeEach(async () => {
  [ana, ben] = await Promise.all([createMember(server), createMember(server)]);
});
afterAll(() => server.close());

async function blockMember(member, memberId) {
  await server.runCommand(member, "blockMember", { memberId });
  await server.runJobs();
}

it("stores a repeated block once", async () => {
  await blockMember(ana, ben.uid);
  await blockMember(ana, ben.uid);
  expect((await server.readDocument(getAccountPath(ana.uid))).blockedIds).toEqual([ben.uid]);
});

it("rejects the caller's own id", async () => {
  await expect(blockMember(ana, ana.uid)).rejects.toThrow("You can't block yourself.");
});

it("rejects an unknown id", async () => {
  await expect(blockMember(ana, "unknown")).rejects.toMatchObject({ code: "not-found" });
});

it("rejects a block past the limit", async () => {
  const blockedIds = range(LIMITS.blockedMemberMaxCount).map(String);
  await server.db.doc(getAccountPath(ana.uid)).update({ blockedIds });
  await expect(blockMember(ana, ben.uid)).rejects.toThrow("You can block up to 200 members.");
});

it("stops new threads in both directions", async () => {
  await blockMember(ana, ben.uid);
  await expect(createDirectThread(server, ana, ben)).rejects.toThrow(UNAVAILABLE_MESSAGE);
  await expect(createDirectThread(server, ben, ana)).rejects.toThrow(UNAVAILABLE_MESSAGE);
});

it("stops borrow requests in both directions", async () => {
  await blockMember(ana, ben.uid);
  for (const parties of [
    { lender: ana, borrower: ben },
    { lender: ben, borrower: ana },
  ]) {
    await expect(createLoan(server, parties)).rejects.toThrow(UNAVAILABLE_MESSAGE);
  }
});

it("removes each member's open SOS from the other's notices", async () => {
  const readNotices = () =>
    Promise.all([ana, ben].map(({ uid }) => server.readCollection(`users/${uid}/notices`)));
  await sendSos(server, ana);
  await sendSos(server, ben);
  await server.runJobs();
  expect((await readNotices()).flat()).toHaveLength(2);

  await blockMember(ana, ben.uid);
  expect((await readNotices()).flat()).toEqual([]);
});

it.each(["requested", "approved"])("cancels a loan that is %s", async (state) => {
  const loan = await createLoan(server, { state, lender: ana, borrower: ben });
  await blockMember(ana, ben.uid);
  expect(await readLoan(server, loan.id)).toMatchObject({ state: "cancelled" });
});

it("lets an active loan be finished", async () => {
  const loan = await createLoan(server, { state: "active", lender: ana, borrower: ben });
  await blockMember(ana, ben.uid);
  await completeHandoff(server, loan, "return");
  expect(await readLoan(server, loan.id)).toMatchObject({ state: "returned" });
});

it("restores contact after an unblock", async () => {
  await blockMember(ana, ben.uid);
  await server.runCommand(ana, "unblockMember", { memberId: ben.uid });
  await expect(createDirectThread(server, ben, ana)).resolves.toHaveProperty("conversationId");
});

it("does not let the blocked member lift the block", async () => {
  await blockMember(ana, ben.uid);
  await server.runCommand(ben, "unblockMember", { memberId: ana.uid });
  await expect(createDirectThread(server, ben, ana)).rejects.toThrow(UNAVAILABLE_MESSAGE);
});
