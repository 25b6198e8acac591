import { deleteOwnPhoto } from "@functions/media/deletePhotos";

import { readLoan, recordHandoff } from "../../support/loans";
import { seedLoan } from "../../support/seeders";
import { createTestServer } from "../../support/server";

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

describe("a lender's record of a problem, after the borrower records the same handoff,", () => {
  const problem = { note: "The case is cracked.", hasProblem: true };
  let loan, photoUrls;
  beforeEach(async () => {
    loan = await seedLoan(server, { state: "active" });
    photoUrls = await recordHandoff(server, loan, loan.lender, "return", problem);
    await recordHandoff(server, loan, loan.borrower, "return");
  });

  async function readReplacedRecord() {
    return (await readLoan(server, loan.id)).returnRecord.replacedRecord;
  }

  function deleteLenderPhoto() {
    return deleteOwnPhoto(server, loan.lender.uid, photoUrls[0]);
  }

  test("stays on the loan", async () => {
    expect(await readReplacedRecord()).toMatchObject({
      ...problem,
      authorId: loan.lender.uid,
      photoUrls,
    });
  });

  test("stays with its photo when the borrower records again", async () => {
    await recordHandoff(server, loan, loan.borrower, "return");

    expect(await readReplacedRecord()).toMatchObject({ photoUrls });
    await expect(deleteLenderPhoto()).rejects.toThrow("loan's record");
  });

  test("releases its photo when the lender records again", async () => {
    await recordHandoff(server, loan, loan.lender, "return");

    expect(await readReplacedRecord()).toMatchObject({ authorId: loan.borrower.uid });
    await expect(deleteLenderPhoto()).resolves.toBeUndefined();
  });
});
