import { runTransaction } from "@functions/core/transaction";
import { cancelBlockedLoansJob } from "@functions/loans/cancelMemberLoans";
import {
  findDeletionHold,
  removeLoanMemberData,
  syncLoanMemberCopies,
} from "@functions/loans/memberLifecycle";

import { completeHandoff, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { countNotices } from "./helpers";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

async function readState(loan) {
  return (await readLoan(server, loan.id)).state;
}

describe("findDeletionHold", () => {
  function findHold({ uid }) {
    return runTransaction(server, (context) => findDeletionHold(context, uid));
  }

  test("finds an active loan", async () => {
    const loan = await seedLoan(server, { state: "active" });

    expect(await findHold(loan.lender)).toMatchObject({ id: loan.id });
  });

  test("finds an approved loan only once it has pickup photos", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    expect(await findHold(loan.borrower)).toBeNull();

    await recordHandoff(server, loan, loan.lender, "pickup");
    expect(await findHold(loan.borrower)).toMatchObject({ id: loan.id });
  });
});

test("a new name reaches loans, reviews and neighbors", async () => {
  const { id, lender, borrower } = await seedLoan(server, { state: "closed" });
  await server.db.doc(`users/${lender.uid}`).update({ displayName: "Maya" });

  await syncLoanMemberCopies(server, lender.uid);

  expect((await readLoan(server, id)).lenderName).toBe("Maya");
  expect((await server.readDocument(`reviews/${id}_${lender.uid}`)).authorName).toBe("Maya");
  const neighbor = await server.readDocument(`users/${borrower.uid}/neighbors/${lender.uid}`);
  expect(neighbor.displayName).toBe("Maya");
});

describe("a deleted member", () => {
  function markDeleted({ uid }) {
    return server.db.doc(`users/${uid}`).update({ status: "deleted" });
  }

  test("has an approved loan cancelled, with a notice to the other party only", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    await markDeleted(loan.borrower);

    await removeLoanMemberData(server, loan.borrower.uid);

    expect(await readState(loan)).toBe("cancelled");
    expect(await countNotices(server, loan.lender, loan, "The request was cancelled")).toBe(1);
    expect(await countNotices(server, loan.borrower, loan, "The request was cancelled")).toBe(0);
  });

  test("leaves other members' neighbor lists", async () => {
    const { lender, borrower } = await seedLoan(server, { state: "returned" });

    await removeLoanMemberData(server, borrower.uid);

    expect(await server.readCollection(`users/${lender.uid}/neighbors`)).toEqual([]);
  });

  test("cannot be handed a tool before the clean-up has run", async () => {
    const loan = await seedLoan(server, { state: "approved" });
    await markDeleted(loan.borrower);

    await expect(recordHandoff(server, loan, loan.lender, "pickup")).rejects.toThrow(
      "isn't available",
    );
  });
});

describe("a block", () => {
  async function blockMember(blocker, blocked) {
    await server.db
      .doc(`users/${blocker.uid}/private/account`)
      .update({ blockedIds: [blocked.uid] });
    await cancelBlockedLoansJob.run(server, { blockerId: blocker.uid, blockedId: blocked.uid });
  }

  test("cancels the pair's requests in both directions and no other", async () => {
    const incoming = await seedLoan(server);
    const { lender, borrower } = incoming;
    const outgoing = await createLoan(server, {
      state: "approved",
      lender: borrower,
      borrower: lender,
    });
    const unrelated = await createLoan(server, { lender });

    await blockMember(lender, borrower);

    const states = await Promise.all([incoming, outgoing, unrelated].map(readState));
    expect(states).toEqual(["cancelled", "cancelled", "requested"]);
  });

  test("cancels nothing when its job runs after the unblock", async () => {
    const { lender, borrower, tool } = await seedLoan(server, { state: "declined" });
    await server.runCommand(lender, "blockMember", { memberId: borrower.uid });
    await server.runCommand(lender, "unblockMember", { memberId: borrower.uid });
    const loan = await createLoan(server, { lender, borrower, tool });

    await server.runJobs();

    expect(await readState(loan)).toBe("requested");
  });

  test("lets an active loan be finished", async () => {
    const loan = await seedLoan(server, { state: "active" });
    await blockMember(loan.lender, loan.borrower);

    await completeHandoff(server, loan, "return");

    expect(await readState(loan)).toBe("returned");
  });
});
