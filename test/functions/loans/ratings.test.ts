import { createLoan, readLoan } from "../../support/loans";
import { seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";

let server, loan;
beforeEach(async () => {
  server = createTestServer();
  loan = await seedLoan(server, { state: "returned" });
});
afterEach(() => server.close());

function rateLoan(member, stars, text) {
  return server.runCommand(member, "rateLoan", { loanId: loan.id, stars, text });
}

test("a rating stores a review of the other party", async () => {
  await rateLoan(loan.borrower, 4, "  Easy pickup. ");

  expect(await server.readCollection("reviews")).toMatchObject([
    {
      authorId: loan.borrower.uid,
      subjectId: loan.lender.uid,
      role: "lender",
      stars: 4,
      text: "Easy pickup.",
    },
  ]);
});

test("the second rating closes the loan", async () => {
  await rateLoan(loan.borrower, 4);
  expect((await readLoan(server, loan.id)).state).toBe("returned");

  await rateLoan(loan.lender, 4);
  expect((await readLoan(server, loan.id)).state).toBe("closed");
});

test("the average is the sum of all stars divided by their count", async () => {
  await createLoan(server, { state: "closed", lender: loan.lender });

  await rateLoan(loan.borrower, 2);

  expect(await server.readDocument(`users/${loan.lender.uid}`)).toMatchObject({
    ratingAvg: 3.5,
    ratingCount: 2,
    starCounts: [0, 1, 0, 0, 1],
  });
});

test("a rating reaches the subject's tools", async () => {
  await rateLoan(loan.borrower, 4);

  await server.runJobs();

  expect(await server.readDocument(`tools/${loan.tool.id}`)).toMatchObject({
    ownerRatingAvg: 4,
    ownerRatingCount: 1,
  });
});

test("a party rates once", async () => {
  await rateLoan(loan.borrower, 4);

  await expect(rateLoan(loan.borrower, 1)).rejects.toThrow("already rated");
});

test("rating ends after 14 days although the schedule never ran", async () => {
  server.advanceTime({ days: 14 });

  await expect(rateLoan(loan.borrower, 4)).rejects.toThrow("has passed");
});

test.each([0, 6, 4.5, "4"])("%p stars are rejected", async (stars) => {
  await expect(rateLoan(loan.borrower, stars)).rejects.toThrow("Choose 1 to 5 stars.");
});
